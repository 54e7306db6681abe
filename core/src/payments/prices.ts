import type { Locale } from '../contract/fields';

export const PAYMENT_CURRENCIES = ['KRW', 'USD', 'JPY', 'CNY', 'EUR'] as const;
export type PaymentCurrency = (typeof PAYMENT_CURRENCIES)[number];

export const LOCALE_CURRENCIES: Record<Locale, PaymentCurrency> = {
  ko: 'KRW',
  en: 'USD',
  ja: 'JPY',
  zh: 'CNY',
};

export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

interface Plan {
  dayCount: number;
  /** In minor units. The price that a store reports takes precedence. */
  listPrices: Record<PaymentCurrency, number>;
}

export const PLANS: Record<PlanId, Plan> = {
  yearly: {
    dayCount: 365,
    listPrices: { KRW: 39_000, USD: 2999, JPY: 4500, CNY: 19_800, EUR: 2999 },
  },
  monthly: { dayCount: 30, listPrices: { KRW: 3900, USD: 299, JPY: 450, CNY: 2000, EUR: 299 } },
};

export interface PlanPrice {
  planId: PlanId;
  amountMinor: number;
  currency: string;
}

export function getListPrices(currency: PaymentCurrency): PlanPrice[] {
  return PLAN_IDS.map((planId) => ({
    planId,
    currency,
    amountMinor: PLANS[planId].listPrices[currency],
  }));
}

/** 1,000 KRW and its configured equivalents, in minor units. */
export const MIN_DONATION_MINOR: Record<PaymentCurrency, number> = {
  KRW: 1000,
  USD: 75,
  JPY: 110,
  CNY: 500,
  EUR: 70,
};

/** Returns false below the minimum, and for a currency that has none configured. */
export function isAcceptableDonation(amountMinor: number, currency: string): boolean {
  return amountMinor >= (MIN_DONATION_MINOR[currency as PaymentCurrency] ?? Infinity);
}
