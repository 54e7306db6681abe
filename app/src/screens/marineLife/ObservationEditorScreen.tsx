import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { LogbookGate } from '../../features/logbook/LogbookGate';
import { useLogbookState } from '../../features/logbook/useLogbook';
import { convertToDraft, createEmptyDraft } from '../../features/marineLife/observationDraft';
import { ObservationForm } from '../../features/marineLife/ObservationForm';
import { useObservation } from '../../features/marineLife/observationQueries';

function NewObservation({ diveId = '' }: { diveId?: string }): ReactElement {
  const [id] = useState(randomUUID);
  const dive = useLogbookState().divesById.get(diveId);
  return (
    <ObservationForm id={id} formKey={`new:${diveId}`} initialDraft={createEmptyDraft(dive)} />
  );
}

function StoredObservation({ id }: { id: string }): ReactElement {
  return (
    <QueryContent query={useObservation(id)}>
      {(observation) => (
        <ObservationForm id={id} formKey={id} initialDraft={convertToDraft(observation)} />
      )}
    </QueryContent>
  );
}

export default function ObservationEditorScreen(): ReactElement {
  const { t } = useTranslation('marineLife');
  const { id, diveId } = useLocalSearchParams<{ id?: string; diveId?: string }>();
  return (
    <Screen title={t(id ? 'edit' : 'add')}>
      <LogbookGate>
        {() => (id ? <StoredObservation id={id} /> : <NewObservation diveId={diveId} />)}
      </LogbookGate>
    </Screen>
  );
}
