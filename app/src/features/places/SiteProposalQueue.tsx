import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Pill } from '../../components/Pill';
import { useSiteProposals, useUnverifiedSites } from './moderation/moderationQueries';
import { ProposalCard } from './moderation/ProposalCard';
import { openPlace } from './placeKinds';
import { PlaceRow } from './PlaceRow';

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
    <View role="radiogroup" aria-label={t('kinds.site')} className="flex-row flex-wrap gap-x-2">
      {QUEUE_LISTS.map((list) => (
        <Pill
          key={list}
          role="radio"
          label={t(`queue.lists.${list}`)}
          selected={list === selectedList}
          onPress={() => setSelectedList(list)}
        />
      ))}
    </View>
  );
  return selectedList === 'proposals' ? (
    <ProposalList header={header} />
  ) : (
    <UnverifiedSiteList header={header} />
  );
}
