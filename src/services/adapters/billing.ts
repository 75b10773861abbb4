import type { Billing } from '@/services/types';

/** No billing library is integrated, so no purchase is restored. See docs/release.md. */
export const billing: Billing = {
  restore: () => Promise.reject(new Error('Billing.restore: no store billing is configured')),
};
