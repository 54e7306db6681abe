import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { useResortDetail } from '../../features/places/placeQueries';
import { ApplicationForm } from '../../features/resorts/ApplicationForm';

function ClaimForm({ resortId }: { resortId: string }): ReactElement {
  return (
    <QueryContent query={useResortDetail(resortId)}>
      {(resort) => <ApplicationForm claimedResort={resort} />}
    </QueryContent>
  );
}

export default function ApplyScreen(): ReactElement {
  const { t } = useTranslation('resorts');
  const { resortId } = useLocalSearchParams<{ resortId?: string }>();
  return (
    <Screen title={t(resortId ? 'apply.claimTitle' : 'apply.listingTitle')}>
      <MemberOnly icon="storefront-outline" hint={t('apply.signInHint')}>
        {() => (resortId ? <ClaimForm resortId={resortId} /> : <ApplicationForm />)}
      </MemberOnly>
    </Screen>
  );
}
