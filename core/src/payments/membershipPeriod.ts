import type { User } from '../accounts/user';
import { DAY_MS } from '../time/calendar';
import { PLANS, type PlanId } from './prices';

export interface PlanPurchase {
  planId: PlanId;
  paidAt: string;
  isRefunded: boolean;
}

/** Derives the membership from `purchases`, oldest first. A plan starts when the one before ends. */
export function deriveMembership(
  purchases: PlanPurchase[],
  now: Date,
): Pick<User, 'membership' | 'membershipUntil'> {
  if (purchases.length === 0) return { membership: 'none', membershipUntil: null };
  let endMs = 0;
  for (const { planId, paidAt, isRefunded } of purchases) {
    if (!isRefunded) endMs = Math.max(endMs, Date.parse(paidAt)) + PLANS[planId].dayCount * DAY_MS;
  }
  return {
    membership: endMs > now.getTime() ? 'active' : 'lapsed',
    membershipUntil: endMs === 0 ? null : new Date(endMs).toISOString(),
  };
}
