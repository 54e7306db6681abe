import type { DiveFactName, DiveFacts } from '@sumbi/core/posts/diveFacts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { showErrorToast } from '../../services/toast';
import { ProfileLine } from '../feed/ProfileLine';
import { useDiveFactItems } from '../feed/useDiveFactItems';
import { DivePickerSheet } from '../logbook/DivePickerSheet';
import type { DraftFieldProps } from './draftFieldProps';
import { useDiveReader } from './useDiveReader';

interface FactChoicesProps {
  facts: DiveFacts;
  omittedFacts: DiveFactName[];
  onChange(omittedFacts: DiveFactName[]): void;
}

function FactChoices({ facts, omittedFacts, onChange }: FactChoicesProps): ReactElement {
  return (
    <View className="gap-2 px-4 pb-3">
      <View className="flex-row flex-wrap gap-x-2">
        {useDiveFactItems(facts).map(({ name, ...pillProps }) => {
          const isShared = !omittedFacts.includes(name);
          return (
            <Pill
              {...pillProps}
              key={name}
              role="checkbox"
              selected={isShared}
              onPress={() =>
                onChange(
                  isShared
                    ? [...omittedFacts, name]
                    : omittedFacts.filter((other) => other !== name),
                )
              }
            />
          );
        })}
      </View>
      {facts.profileDepthsM && !omittedFacts.includes('profileDepthsM') && (
        <ProfileLine depthsM={facts.profileDepthsM} />
      )}
    </View>
  );
}

/** Attaches a logged dive and lets the author choose which of its facts to share. */
export function DraftDiveCard({ draft, onChange }: DraftFieldProps): ReactElement {
  const { t } = useTranslation('compose');
  const readDive = useDiveReader();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Card flush className="py-1.5">
      {draft.diveFacts ? (
        <>
          <ListRow
            icon="notebook-outline"
            title={t('dive.title')}
            subtitle={t('dive.privacyHint')}
            trailing={
              <IconButton
                icon="close"
                color="muted"
                label={t('dive.remove')}
                onPress={() => onChange({ diveFacts: null })}
              />
            }
          />
          <FactChoices
            facts={draft.diveFacts}
            omittedFacts={draft.omittedFacts}
            onChange={(omittedFacts) => onChange({ omittedFacts })}
          />
        </>
      ) : (
        <ListRow
          icon="notebook-outline"
          title={t('dive.add')}
          subtitle={t('dive.addHint')}
          onPress={() => setIsPicking(true)}
        />
      )}
      <DivePickerSheet
        visible={isPicking}
        onSelect={(dive) => readDive(dive.id).then(onChange, showErrorToast)}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}
