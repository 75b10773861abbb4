import { screen } from '@testing-library/react-native';
import { intersection } from 'es-toolkit';

import { buildGroup, buildHistoryEntry, buildMember, buildMembers, buildRoster } from '../builders';
import { advanceTime, renderApp } from '../renderApp';
import {
  AFTER_PRO_EXPIRY,
  buildRatedRoster,
  EVEN_TEAMS,
  EXPIRED_PRO,
  EXPIRING_PRO,
  GK_TAG,
  renderResult,
  renderSplitSettings,
  WITH_PRO,
} from '../scenarios';
import { getAlertTexts, getButton, getResultTeams, getSortedTeams } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';

const APART_GROUPS = [buildGroup('apart', ['Abe', 'Ito'])];

describe('Apart/together', () => {
  test('a together group larger than a team is flagged before splitting', async () => {
    const groups = [buildGroup('together', ['Abe', 'Ito', 'Mori'])];

    await renderSplitSettings(buildRatedRoster({ groups }), WITH_PRO);

    expect(
      screen.getByText(/^Abe, Ito, Mori are kept together, but a team holds at most 2/),
    ).toBeOnTheScreen();
    expect(getButton('Split')).toBeDisabled();
  });

  test('a together group stays on one team at the cost of skill balance', async () => {
    await renderResult(buildRatedRoster({ groups: [buildGroup('together', ['Abe', 'Mori'])] }), WITH_PRO);

    expect(getResultTeams()).toContainEqual(['Abe', 'Mori']);
  });

  test('an apart group with more members than teams gets a best effort and a warning', async () => {
    const groups = [buildGroup('apart', ['Abe', 'Ito', 'Mori'])];

    await renderResult(buildRatedRoster({ groups }), WITH_PRO);

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
    expect(getAlertTexts()).toEqual(['Some people set to stay apart are on the same team.']);
  });
});

describe('Avoid recent', () => {
  const splitOptions = { avoidRecent: true, spreadTagIds: [] };

  test('counts only the last 3 History entries', async () => {
    // Newest first. P4 is P1's most frequent teammate, but not in the last 3 entries.
    const history = ['P2', 'P2', 'P3', 'P4', 'P4', 'P4'].map((teammate, index) => {
      const opponents = ['P2', 'P3', 'P4'].filter((name) => name !== teammate);
      return buildHistoryEntry(`split-${index}`, [['P1', teammate], opponents]);
    });

    await renderResult(buildRoster(buildMembers(4), { history, splitOptions }), WITH_PRO);

    expect(getResultTeams()).toContainEqual(['P1', 'P4']);
  });

  test('weighs less than skill balance', async () => {
    const history = ['third', 'second', 'first'].map((id) => buildHistoryEntry(id, EVEN_TEAMS));

    await renderResult(buildRatedRoster({ history, splitOptions }), WITH_PRO);

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
  });
});

test('Spread tags: 3 GKs in 2 teams differ by one, although skill alone would join them', async () => {
  const keepers = buildMembers(3).map((member) => ({ ...member, tagIds: ['gk'] }));
  const outfielders = [5, 2, 2].map((skill, index) => buildMember(`Outfielder ${index}`, { skill }));
  const splitOptions = { avoidRecent: false, spreadTagIds: ['gk'] };

  await renderResult(buildRoster([...keepers, ...outfielders], { tags: [GK_TAG], splitOptions }), WITH_PRO);

  const keeperCounts = getResultTeams().map((team) => intersection(team, ['P1', 'P2', 'P3']).length);
  expect(keeperCounts.sort()).toEqual([1, 2]);
});

describe('Pro gate', () => {
  test('saved rules are ignored after expiry', async () => {
    await renderResult(buildRatedRoster({ groups: APART_GROUPS }), { entitlement: EXPIRED_PRO });

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
  });

  test('Split settings shows all 4 pro items as locked after expiry', async () => {
    await renderSplitSettings(buildRatedRoster({ groups: APART_GROUPS }), { entitlement: EXPIRED_PRO });

    expect(screen.getAllByHintText('Locked. Opens the pro unlock.')).toHaveLength(4);
  });

  test('a split keeps its rules when pro expires on Result', async () => {
    await renderResult(buildRatedRoster({ groups: APART_GROUPS }), { entitlement: EXPIRING_PRO });
    await advanceTime(5 * 60_000);

    await pressButtons('Sato', 'Ito');

    expect(getAlertTexts()).toEqual(['Some people set to stay apart are on the same team.']);
  });

  test('Redo rechecks the entitlement', async () => {
    await renderResult(buildRatedRoster({ groups: APART_GROUPS }), { entitlement: EXPIRING_PRO });
    jest.setSystemTime(AFTER_PRO_EXPIRY);

    await pressButton('Redo');

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
  });
});

test('Clock: an expiry more than 24 hours ahead is capped at launch', async () => {
  await renderApp({ entitlement: { proUntil: new Date(2027, 5, 1, 8, 30).toISOString() } });

  await pressButton('Pro until 19:05');

  expect(screen.getByText('It is yours until tomorrow, 19:05.')).toBeOnTheScreen();
});
