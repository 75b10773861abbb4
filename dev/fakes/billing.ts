import type { Billing } from '@/services/types';

export const BILLING_MODES = ['nothingPurchased', 'purchased', 'failure'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export function createFakeBilling(getMode: () => BillingMode): Billing {
  return {
    restore: () =>
      getMode() === 'failure'
        ? Promise.reject(new Error('Billing mode is failure'))
        : Promise.resolve({ purchasedPro: getMode() === 'purchased' }),
  };
}
