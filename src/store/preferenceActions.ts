import { capProUntil, type Entitlement, isProActive } from '@/domain/entitlement';
import type { Settings } from '@/domain/settings';

import type { StoreDependencies } from './state';

export type PreferenceActions = ReturnType<typeof createPreferenceActions>;

/** Actions on the two values that belong to no roster: the settings and the entitlement. */
export function createPreferenceActions({ getState, setState, database }: StoreDependencies) {
  function updateSettings(changes: Partial<Settings>): void {
    const settings = { ...getState().settings, ...changes };
    database.saveSettings(settings);
    setState({ settings });
  }

  function updateEntitlement(changes: Partial<Entitlement>): void {
    const entitlement = { ...getState().entitlement, ...changes };
    database.saveEntitlement(entitlement);
    setState({ entitlement, isProActive: isProActive(entitlement, Date.now()) });
  }

  /** Applies the clock to the entitlement: caps `proUntil` and updates `isProActive`. */
  function refreshEntitlement(): void {
    const { entitlement } = getState();
    const cappedEntitlement = capProUntil(entitlement, Date.now());
    if (cappedEntitlement === entitlement) setState({ isProActive: isProActive(entitlement, Date.now()) });
    else updateEntitlement(cappedEntitlement);
  }

  return { updateSettings, updateEntitlement, refreshEntitlement };
}
