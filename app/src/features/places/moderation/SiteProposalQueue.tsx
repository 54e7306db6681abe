import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { PagedList } from '../../../components/layout/PagedList';
import { PillFilter } from '../../../components/PillFilter';
import { openPlace } from '../placeRoutes';
import { PlaceRow } from '../PlaceRow';
import { useSiteProposals, useUnverifiedSites } from './moderationQueries';
import { ProposalCard } from './ProposalCard';

const QUEUE_LISTS = ['proposals', 'unverified'] as const;

function ProposalList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('places');
  const query = useSiteProposals();
  return (
    <PagedList
      query={query}
      header={header}
      getKey={(proposal) => proposal.id}
      // The key resets the card's mutation state when its row is recycled.
      renderItem={(proposal) => <ProposalCard key={proposal.id} proposal={proposal} />}
      emptyState={{
        icon: 'map-marker-check-outline',
        title: t('queue.emptyTitle'),
        hint: t('queue.emptyHint'),
      }}
    />
  );
}

function UnverifiedSiteList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('places');
  const query = useUnverifiedSites();
  return (
    <PagedList
      query={query}
      header={header}
      getKey={(site) => site.id}
      renderItem={(site) => (
        <Card flush>
          <PlaceRow place={site} onPress={openPlace} />
        </Card>
      )}
      emptyState={{ icon: 'check-decagram-outline', title: t('queue.allVerified') }}
    />
  );
}

/** The moderators' lists of open proposals and of sites to confirm. It fills its parent and scrolls. */
export function SiteProposalQueue(): ReactElement {
  const { t } = useTranslation('places');
  const [selectedList, setSelectedList] = useState<(typeof QUEUE_LISTS)[number]>('proposals');
  const header = (
    <PillFilter
      label={t('kinds.site')}
      options={QUEUE_LISTS.map((value) => ({ value, label: t(`queue.lists.${value}`) }))}
      value={selectedList}
      onChange={setSelectedList}
    />
  );
  return selectedList === 'proposals' ? (
    <ProposalList header={header} />
  ) : (
    <UnverifiedSiteList header={header} />
  );
}
