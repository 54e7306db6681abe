import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { DonateCard } from '../../features/payments/DonateCard';
import { MembershipStatusCard } from '../../features/payments/MembershipStatusCard';
import { PaymentHistoryCard } from '../../features/payments/PaymentHistoryCard';
import { useStorefront } from '../../features/payments/paymentQueries';
import { PlansCard } from '../../features/payments/PlansCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../stores/sessionStore';

export default function MembershipScreen(): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const user = useCurrentUser();
  const { plans, donationCurrency, status, refetch } = useStorefront();
  const canPurchase = useIsOnline() && status === 'success';
  return (
    <Screen title={t('common:menu.membership')}>
      <ScrollContent>
        <MembershipStatusCard />
        {status === 'unavailable' && <Notice message={t('errors.purchases_unavailable')} />}
        {status === 'error' && (
          <Notice
            tone="danger"
            message={t('storeError')}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
        )}
        <PlansCard plans={plans} canPurchase={canPurchase} />
        <DonateCard key={donationCurrency} currency={donationCurrency} canPurchase={canPurchase} />
        {user && <PaymentHistoryCard />}
      </ScrollContent>
    </Screen>
  );
}
