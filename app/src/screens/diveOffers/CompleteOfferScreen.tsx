import { getOfferedFields } from '@sumbi/core/diveOffers/diveOffer';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryContent';
import { useDiveOffers } from '../../features/diveOffers/diveOfferQueries';
import { DiveEditor } from '../../features/logbook/editor/DiveEditor';
import { leaveLogbookScreen, LogbookScreen } from '../../features/logbook/LogbookScreen';
import type { ActiveLogbook } from '../../features/logbook/sync/activeLogbook';

function OfferEditor({ active }: { active: ActiveLogbook }): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, openOffers } = useDiveOffers();
  const offer = openOffers.find((candidate) => candidate.id === id);
  if (!query.data) return <QueryFallback query={query} />;
  if (!offer) return <EmptyState icon="account-multiple-outline" title={t('errors.not_found')} />;
  return (
    <DiveEditor
      active={active}
      target={{ isNew: true, id, base: getOfferedFields(offer) }}
      onSaved={leaveLogbookScreen}
    />
  );
}

export default function CompleteOfferScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <LogbookScreen title={t('editor.newTitle')}>
      {(active) => <OfferEditor active={active} />}
    </LogbookScreen>
  );
}
