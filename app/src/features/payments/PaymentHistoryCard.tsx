import type { Payment, PaymentState } from '@sumbi/core/payments/payment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { showErrorToast } from '../../services/toast';
import { usePayments } from './paymentQueries';

const STATE_TONES: Record<PaymentState, Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  refunded: 'neutral',
};

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('payments');
  const { formatDate, formatMoney } = useFormatters();
  return (
    <View testID="payment-row" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong">{t(`history.${payment.planId ?? 'donation'}`)}</Text>
        <Text variant="caption">
          {formatMoney(payment.amountMinor, payment.currency)} · {formatDate(payment.createdAt)}
        </Text>
      </View>
      <Badge tone={STATE_TONES[payment.state]} label={t(`states.${payment.state}`)} />
    </View>
  );
}

export function PaymentHistoryCard(): ReactElement {
  const { t } = useTranslation('payments');
  const query = usePayments();
  return (
    <Card title={t('history.title')}>
      <QueryContent query={query}>
        {(payments) =>
          payments.length === 0 ? (
            <Text color="muted">{t('history.empty')}</Text>
          ) : (
            payments.map((payment) => <PaymentRow key={payment.id} payment={payment} />)
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('history.showEarlier')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
