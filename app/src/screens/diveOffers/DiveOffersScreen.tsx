import type { DiveOffer } from '@sumbi/core/diveOffers/diveOffer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { DiveOfferCard } from '../../features/diveOffers/DiveOfferCard';
import { useDiveOffers } from '../../features/diveOffers/diveOfferQueries';
import { LogbookScreen } from '../../features/logbook/LogbookScreen';
import type { Logbook } from '../../features/logbook/sync/logbook';
import type { PagedQuery } from '../../hooks/usePagedQuery';

function DiveOfferList({ logbook }: { logbook: Logbook }): ReactElement {
  const { t } = useTranslation('diveOffers');
  const { query, openOffers } = useDiveOffers();
  return (
    <PagedList
      query={{ ...query, data: query.data && openOffers } as PagedQuery<DiveOffer>}
      getKey={(offer) => offer.id}
      renderItem={(offer) => <DiveOfferCard logbook={logbook} offer={offer} />}
      emptyState={{
        icon: 'account-multiple-outline',
        title: t('emptyTitle'),
        hint: t('emptyHint'),
      }}
    />
  );
}

export default function DiveOffersScreen(): ReactElement {
  const { t } = useTranslation('diveOffers');
  return (
    <LogbookScreen title={t('title')}>
      {({ logbook }) => <DiveOfferList logbook={logbook} />}
    </LogbookScreen>
  );
}
