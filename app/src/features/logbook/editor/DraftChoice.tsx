import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../lib/joinFacts';
import { DiveFigures } from '../DiveFigures';
import { useDiveTexts } from '../useDiveTexts';
import type { DiveDraft } from './diveDraft';
import { parseNumberInput } from './numberInput';

interface DraftChoiceProps {
  draft: DiveDraft;
  onResume(): void;
  onDiscard(): void;
}

/** Returns undefined for a measurement that is blank or not a number. */
function parseMeasurement(
  { values, units }: DiveDraft,
  name: 'maxDepthM' | 'bottomMin',
): number | undefined {
  const value = parseNumberInput(name, values[name], units);
  return value === null || Number.isNaN(value) ? undefined : value;
}

/** Shows the draft that a prefilled dive would replace, and asks which of the two to open. */
export function DraftChoice({ draft, onResume, onDiscard }: DraftChoiceProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatTitle, formatStart } = useDiveTexts();
  const { siteId, placeName, notes, addedPhotos } = draft.values;
  const footer = (
    <Columns minColumnWidth={240}>
      <Button icon="pencil-outline" label={t('editor.draftChoice.resume')} onPress={onResume} />
      <Button variant="danger" label={t('editor.draftChoice.discard')} onPress={onDiscard} />
    </Columns>
  );
  return (
    <ScrollContent footer={footer}>
      <View className="gap-2 px-1">
        <Text variant="title" role="heading" aria-level={2}>
          {t('editor.draftChoice.title')}
        </Text>
        <Text>{t('editor.draftChoice.hint')}</Text>
      </View>
      <Card>
        <View>
          <Text variant="heading">{formatTitle({ siteId, placeName })}</Text>
          <Text variant="caption">
            {joinFacts([
              formatStart(draft.values),
              addedPhotos.length > 0 && t('photos.count', { count: addedPhotos.length }),
            ])}
          </Text>
        </View>
        <DiveFigures
          fields={{
            maxDepthM: parseMeasurement(draft, 'maxDepthM'),
            bottomMin: parseMeasurement(draft, 'bottomMin'),
          }}
        />
        {notes ? <Text numberOfLines={3}>{notes}</Text> : null}
      </Card>
    </ScrollContent>
  );
}
