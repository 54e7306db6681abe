import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ErrorState } from '../../../components/states/ErrorState';
import { LoadingState } from '../../../components/states/LoadingState';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { usePreference } from '../../../stores/preferenceStore';
import { DiveObservations } from '../../marineLife/DiveObservations';
import { DiveGate } from '../DiveGate';
import { DivePhotosCard } from '../photos/DivePhotosCard';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { useLogbookState } from '../useLogbook';
import { DiveActions } from './DiveActions';
import { DiveFacts } from './DiveFacts';
import { DiveHeader } from './DiveHeader';
import { DiveNotices } from './DiveNotices';
import { PlaceAndPeople } from './PlaceAndPeople';
import { ProfileChart } from './ProfileChart';
import { useDiveProfile } from './useDiveProfile';

interface DiveDetailProps {
  active: ActiveLogbook;
  id: string;
  onDeleted(): void;
}

function DiveContent({
  active,
  dive,
  onDeleted,
}: DiveDetailProps & { dive: LocalDive }): ReactElement {
  const { t } = useTranslation('logbook');
  const { orderedDives } = useLogbookState();
  const earlierDiveCount = usePreference('earlierDiveCount');
  const { data: profile = null, error, isPending, refetch } = useDiveProfile(active, dive);
  const logIndex = orderedDives.findIndex(({ id }) => id === dive.id);
  const isTextLarge = useIsTextLarge();
  const profileHint = <Text variant="caption">{t('profile.hint')}</Text>;
  return (
    <ScrollContent
      footer={<DiveActions logbook={active.logbook} dive={dive} onDeleted={onDeleted} />}
    >
      <DiveNotices dive={dive} />
      <DiveHeader dive={dive} diveNo={dive.deletedAt ? null : earlierDiveCount + logIndex + 1} />
      {dive.sampleCount > 0 && (
        <Card title={t('profile.title')} titleAccessory={!isTextLarge && profileHint}>
          {isPending && <LoadingState />}
          {error && <ErrorState error={error} onRetry={refetch} />}
          {profile && <ProfileChart profile={profile} />}
          {isTextLarge && profileHint}
        </Card>
      )}
      <DivePhotosCard userId={active.userId} diveId={dive.id} />
      {dive.fields.notes !== '' && (
        <Card title={t('fields.notes')}>
          <Text selectable>{dive.fields.notes}</Text>
        </Card>
      )}
      <DiveFacts
        fields={dive.fields}
        previousFields={orderedDives[logIndex - 1]?.fields}
        profile={profile}
      />
      <PlaceAndPeople fields={dive.fields} />
      {!dive.deletedAt && <DiveObservations diveId={dive.id} />}
    </ScrollContent>
  );
}

/** One dive, as a screen's content or beside the list. */
export function DiveDetail(props: DiveDetailProps): ReactElement {
  return (
    <DiveGate active={props.active} id={props.id}>
      {(dive) => <DiveContent key={dive.id} {...props} dive={dive} />}
    </DiveGate>
  );
}
