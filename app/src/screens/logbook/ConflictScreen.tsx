import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { ConflictResolver } from '../../features/logbook/conflict/ConflictResolver';
import { DiveGate } from '../../features/logbook/DiveGate';
import { leaveLogbookScreen, LogbookScreen } from '../../features/logbook/LogbookScreen';

export default function ConflictScreen(): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const resolvedState = (
    <EmptyState
      icon="check"
      tone="success"
      title={t('conflict.none')}
      action={{ label: t('common:actions.done'), onPress: leaveLogbookScreen }}
    />
  );
  return (
    <LogbookScreen title={t('conflict.title')}>
      {(active) => (
        <DiveGate active={active} id={id}>
          {(dive) =>
            dive.serverCopy ? (
              // A newer version from the other device resets the choices.
              <ConflictResolver
                key={dive.serverCopy.updatedAt}
                logbook={active.logbook}
                dive={dive}
                serverCopy={dive.serverCopy}
                onResolved={leaveLogbookScreen}
              />
            ) : (
              resolvedState
            )
          }
        </DiveGate>
      )}
    </LogbookScreen>
  );
}
