import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import type { Payment } from '@sumbi/core/payments/payment';
import {
  getListPrices,
  LOCALE_CURRENCIES,
  PAYMENT_CURRENCIES,
  type PaymentCurrency,
  type PlanPrice,
} from '@sumbi/core/payments/prices';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocale } from '../../hooks/useLocale';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { useAppServices } from '../../services/appServices';
import { PAYMENTS_KEY } from './paymentOutbox';

export interface Storefront {
  /** The store's prices once `status` is `success`, and the list prices until then. */
  plans: PlanPrice[];
  donationCurrency: PaymentCurrency;
  /** `unavailable` means that this build has no billing. */
  status: 'unavailable' | 'pending' | 'error' | 'success';
  refetch(): void;
}

export function useStorefront(): Storefront {
  const { billing } = useAppServices();
  const locale = useLocale();
  const { data, status, refetch } = useQuery({
    queryKey: ['storePlans', locale],
    queryFn: billing ? () => billing.listPlans() : skipToken,
  });
  const storeCurrency = PAYMENT_CURRENCIES.find((currency) => currency === data?.[0]?.currency);
  const donationCurrency = storeCurrency ?? LOCALE_CURRENCIES[locale];
  return {
    plans: data ?? getListPrices(donationCurrency),
    donationCurrency,
    status: billing ? status : 'unavailable',
    refetch,
  };
}

export function usePayments(): PagedQuery<Payment> {
  return usePagedQuery({
    queryKey: PAYMENTS_KEY,
    fetchPage: (cursor) => callApi(paymentEndpoints.listPayments, { query: { cursor } }),
  });
}
