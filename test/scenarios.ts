import type { Roster } from '@/domain/roster/types';

import { buildMember, buildRoster, PURCHASED_PRO } from './builders';
import { renderApp } from './renderApp';
import type { ServiceOptions } from './testServices';
import { enterText, pressButton } from './userActions';

export const GK_TAG = { id: 'gk', label: 'GK' };

export const WITH_PRO = { entitlement: PURCHASED_PRO };

/** Expires at 19:10, five minutes after the test clock starts. */
export const EXPIRING_PRO = { proUntil: new Date(2027, 0, 12, 19, 10).toISOString() };
export const AFTER_PRO_EXPIRY = new Date(2027, 0, 12, 19, 11);
export const EXPIRED_PRO = { proUntil: new Date(2027, 0, 11, 19, 10).toISOString() };

/**
 * The only even split is Abe and Ito against Mori and Sato, whatever the seed. The next best is Abe and Sato
 * against Ito and Mori. Ueda is absent.
 */
export function buildRatedRoster(overrides: Partial<Roster> = {}): Roster {
  const members = [
    buildMember('Abe', { skill: 5 }),
    buildMember('Ito', { skill: 1 }),
    buildMember('Mori', { skill: 4 }),
    buildMember('Sato', { skill: 2 }),
    buildMember('Ueda', { present: false }),
  ];
  return buildRoster(members, overrides);
}

export const EVEN_TEAMS = [
  ['Abe', 'Ito'],
  ['Mori', 'Sato'],
];

export const NEXT_BEST_TEAMS = [
  ['Abe', 'Sato'],
  ['Ito', 'Mori'],
];

export async function renderRoster(roster: Roster, options: ServiceOptions = {}) {
  const services = await renderApp({ rosters: [roster], ...options });
  await pressButton(roster.name);
  return services;
}

export async function renderSplitSettings(roster: Roster, options: ServiceOptions = {}) {
  const services = await renderRoster(roster, options);
  await pressButton('Split teams');
  return services;
}

export async function renderResult(roster: Roster, options: ServiceOptions = {}) {
  const services = await renderSplitSettings(roster, options);
  await pressButton('Split');
  return services;
}

export async function renderPasteSheet(roster = buildRoster()) {
  const services = await renderRoster(roster);
  await pressButton('Paste names');
  return services;
}

export async function renderPastePreview(text: string, roster = buildRoster()) {
  const services = await renderPasteSheet(roster);
  await enterText('List of names', text);
  return services;
}

export async function renderEditedMember() {
  await renderRoster(buildRatedRoster());
  await pressButton('Edit Sato');
  await enterText('Name', 'Sato K');
}
