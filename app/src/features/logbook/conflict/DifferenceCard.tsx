import {
  canKeepBoth,
  type ConflictChoice,
  type ConflictSide,
  type FieldDifference,
} from '@sumbi/core/dives/conflict';
import type { DiveFields } from '@sumbi/core/dives/dive';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { RadioTile } from '../../../components/RadioTile';
import { Text } from '../../../components/Text';
import { FieldValue } from './FieldValue';

interface DifferenceCardProps {
  difference: FieldDifference;
  versions: Record<ConflictSide, DiveFields>;
  choice: ConflictChoice | undefined;
  onChoose(choice: ConflictChoice): void;
}

/** Both values of one field, marked with the side that changed it, as a choice. */
export function DifferenceCard({
  difference: { group, changedBy },
  versions,
  choice,
  onChoose,
}: DifferenceCardProps): ReactElement {
  const { t } = useTranslation('logbook');
  const title = t(`fields.${group}`);

  function renderOption(
    option: ConflictChoice,
    isChanged: boolean,
    value?: ReactNode,
  ): ReactElement {
    return (
      <RadioTile checked={option === choice} onPress={() => onChoose(option)}>
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="label" color="body" className="shrink">
              {t(`conflict.choices.${option}`)}
            </Text>
            {isChanged && <Badge tone="warning" label={t('conflict.changed')} />}
          </View>
          {value}
        </View>
      </RadioTile>
    );
  }

  function renderSide(side: ConflictSide): ReactElement {
    const value = <FieldValue group={group} fields={versions[side]} />;
    return renderOption(side, changedBy === side || changedBy === 'both', value);
  }

  return (
    <Card
      title={title}
      titleAccessory={!choice && <Badge tone="danger" label={t('conflict.chooseOne')} />}
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {renderSide('local')}
        {renderSide('server')}
        {changedBy === 'both' &&
          canKeepBoth(group, versions.local, versions.server) &&
          renderOption('both', false)}
      </View>
    </Card>
  );
}
