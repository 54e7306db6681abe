import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiveGate } from '../../features/logbook/DiveGate';
import { DiveEditor } from '../../features/logbook/editor/DiveEditor';
import { leaveLogbookScreen, LogbookScreen } from '../../features/logbook/LogbookScreen';

export default function EditDiveScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LogbookScreen title={t('editor.editTitle')}>
      {(active) => (
        <DiveGate active={active} id={id}>
          {(dive) => (
            <DiveEditor
              active={active}
              target={{ isNew: false, id, base: dive.fields }}
              onSaved={leaveLogbookScreen}
            />
          )}
        </DiveGate>
      )}
    </LogbookScreen>
  );
}
