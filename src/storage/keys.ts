const ROSTER_KEY_PREFIX = 'evensides:roster:';

export const SETTINGS_KEY = 'evensides:settings';
export const ENTITLEMENT_KEY = 'evensides:entitlement';

export const getRosterKey = (rosterId: string): string => ROSTER_KEY_PREFIX + rosterId;

export const isRosterKey = (key: string): boolean => key.startsWith(ROSTER_KEY_PREFIX);

export const getRosterId = (rosterKey: string): string => rosterKey.slice(ROSTER_KEY_PREFIX.length);
