import { MAX_AMOUNT_MINOR } from '@sumbi/core/payments/payment';
import {
  isAcceptableDonation,
  MIN_DONATION_MINOR,
  type PaymentCurrency,
} from '@sumbi/core/payments/prices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { PillGroup } from '../../components/PillGroup';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getMinorUnitScale } from '../../lib/formatters';
import { parseMoney } from '../../lib/parseMoney';
import { usePurchase } from './usePurchase';

/** In whole currency units. */
const SUGGESTED_AMOUNTS: Record<PaymentCurrency, number[]> = {
  KRW: [3000, 5000, 10_000],
  USD: [3, 5, 10],
  JPY: [300, 500, 1000],
  CNY: [20, 30, 60],
  EUR: [3, 5, 10],
};

export function DonateCard({
  currency,
  canPurchase,
}: {
  currency: PaymentCurrency;
  canPurchase: boolean;
}): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { formatMoney } = useFormatters();
  const [amountText, setAmountText] = useState('');
  const purchase = usePurchase();
  const amountMinor = parseMoney(amountText, currency);
  const minimumText = t('common:limits.minValue', {
    min: formatMoney(MIN_DONATION_MINOR[currency], currency),
  });

  function getAmountError(): string | undefined {
    if (amountMinor === null) return undefined;
    if (Number.isNaN(amountMinor)) return t('donate.invalidAmount');
    if (amountMinor > MAX_AMOUNT_MINOR) {
      return t('common:limits.maxValue', { max: formatMoney(MAX_AMOUNT_MINOR, currency) });
    }
    return isAcceptableDonation(amountMinor, currency) ? undefined : minimumText;
  }

  const error = getAmountError();
  const donation = amountMinor === null || error ? null : { planId: null, amountMinor, currency };
  return (
    <Card title={t('donate.title')}>
      <Text>{t('donate.explanation')}</Text>
      <PillGroup
        label={t('donate.suggested')}
        options={SUGGESTED_AMOUNTS[currency].map((amount) => ({
          value: String(amount),
          label: formatMoney(amount * getMinorUnitScale(currency), currency),
        }))}
        value={amountText}
        onChange={setAmountText}
      />
      <TextField
        label={t('donate.amount')}
        suffix={currency}
        inputMode="decimal"
        value={amountText}
        onChangeText={setAmountText}
        hint={minimumText}
        error={error}
      />
      <Button
        variant="secondary"
        icon="hand-heart-outline"
        label={
          donation
            ? t('donate.action', { amount: formatMoney(donation.amountMinor, currency) })
            : t('donate.title')
        }
        disabled={!canPurchase || !donation}
        loading={purchase.isPending}
        onPress={() => donation && purchase.start(donation)}
      />
    </Card>
  );
}
