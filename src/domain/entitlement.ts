export type Entitlement = { proUntil: string | null; purchasedPro: boolean };

export const DEFAULT_ENTITLEMENT: Entitlement = { proUntil: null, purchasedPro: false };

const AD_REWARD_DURATION_MS = 24 * 60 * 60 * 1000;

/** Returns the time until `proUntil`, or 0 when it is unset or past. */
export function getRemainingRewardMs({ proUntil }: Entitlement, nowMs: number): number {
  return proUntil === null ? 0 : Math.max(0, Date.parse(proUntil) - nowMs);
}

export function isProActive(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.purchasedPro || getRemainingRewardMs(entitlement, nowMs) > 0;
}

export function grantAdReward(entitlement: Entitlement, nowMs: number): Entitlement {
  return { ...entitlement, proUntil: new Date(nowMs + AD_REWARD_DURATION_MS).toISOString() };
}

/** Limits `proUntil` to one reward after `nowMs`, which it exceeds when the clock has gone backwards. */
export function capProUntil(entitlement: Entitlement, nowMs: number): Entitlement {
  const exceedsCap = getRemainingRewardMs(entitlement, nowMs) > AD_REWARD_DURATION_MS;
  return exceedsCap ? grantAdReward(entitlement, nowMs) : entitlement;
}
