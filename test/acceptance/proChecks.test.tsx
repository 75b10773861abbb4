import { screen } from '@testing-library/react-native';
import { intersection, meanBy, sumBy } from 'es-toolkit';

import {
  buildGroup,
  buildHistoryEntry,
  buildMember,
  buildMembers,
  buildMembersWithSkills,
  buildRoster,
} from '../builders';
import {
  buildRatedRoster,
  EVEN_TEAMS,
  GK_TAG,
  renderResult,
  renderSplitSettings,
  WITH_PRO,
} from '../scenarios';
import { getAlertTexts, getHeading, getResultTeams, getSortedTeams, getSwitch } from '../screenQueries';
import { pressButton, pressButtons, pressCheckbox, pressSwitch, repeatRedo } from '../userActions';

describe('7. Pro lock and unlock', () => {
  beforeEach(() => renderSplitSettings(buildRatedRoster()));

  test('a locked "Avoid recent pairings" opens the Unlock sheet', async () => {
    await pressButton('Avoid recent pairings');

    expect(getHeading('Unlock pro')).toBeOnTheScreen();
  });

  test('after the ad, the header shows an expiry 24 hours later', async () => {
    await pressButtons('Avoid recent pairings', 'Watch ad', 'Continue', 'Close', 'Back');

    await pressButton('Pro until 19:05');

    expect(screen.getByText('It is yours until tomorrow, 19:05.')).toBeOnTheScreen();
  });

  test('after the ad, the switch can be turned on', async () => {
    await pressButtons('Avoid recent pairings', 'Watch ad', 'Continue');

    await pressSwitch('Avoid recent pairings');

    expect(getSwitch('Avoid recent pairings')).toBeChecked();
  });
});

test('8. Apart constraint: 20 Redos never put the pair on one team', async () => {
  const roster = buildRoster(buildMembers(8), { groups: [buildGroup('apart', ['P1', 'P2'])] });
  await renderResult(roster, WITH_PRO);

  const splits = await repeatRedo(20);

  expect(splits.flat().filter((team) => team.includes('P1') && team.includes('P2'))).toEqual([]);
});

test('9. Spread tags: each of 4 teams has exactly one of 4 GKs', async () => {
  // Skill alone would pair P1 with P2, and P3 with P4.
  const keepers = buildMembersWithSkills([5, 1, 4, 2]).map((member) => ({ ...member, tagIds: ['gk'] }));
  const outfielders = ['Abe', 'Ito', 'Mori', 'Sato'].map((name) => buildMember(name));
  const roster = buildRoster([...keepers, ...outfielders], { tags: [GK_TAG], splitValue: 4 });
  await renderSplitSettings(roster, WITH_PRO);
  await pressButton('Tags to spread');
  await pressCheckbox('GK');

  await pressButtons('Done', 'Split');

  const keeperCounts = getResultTeams().map((team) => intersection(team, ['P1', 'P2', 'P3', 'P4']).length);
  expect(keeperCounts).toEqual([1, 1, 1, 1]);
});

test('10. Avoid recent: 20 Redos repeat fewer pairs with the switch on than off', async () => {
  const history = [
    ['P1 P2 P3', 'P4 P5 P6', 'P7 P8 P9'],
    ['P1 P2 P4', 'P3 P5 P7', 'P6 P8 P9'],
    ['P1 P5 P9', 'P2 P3 P8', 'P4 P6 P7'],
  ].map((teams, index) =>
    buildHistoryEntry(
      `split-${index}`,
      teams.map((team) => team.split(' ')),
    ),
  );
  const recentTeams = history.flatMap((entry) => entry.teams.map((team) => team.memberNames));
  const countPairs = (names) => (names.length * (names.length - 1)) / 2;
  const countTeamRepeats = (team) => sumBy(recentTeams, (recent) => countPairs(intersection(team, recent)));
  const countRepeatedPairs = (teams) => sumBy(teams, countTeamRepeats);
  await renderResult(buildRoster(buildMembers(9), { history, splitValue: 3 }), WITH_PRO);
  const meanWithSwitchOff = meanBy(await repeatRedo(20), countRepeatedPairs);
  await pressButtons('Back', 'Split teams');
  await pressSwitch('Avoid recent pairings');
  await pressButton('Split');

  const meanWithSwitchOn = meanBy(await repeatRedo(20), countRepeatedPairs);

  expect(meanWithSwitchOn).toBeLessThan(meanWithSwitchOff);
});

describe('11. Offline ad failure', () => {
  beforeEach(() => renderSplitSettings(buildRatedRoster(), { adMode: 'failToLoad' }));

  test('"Watch ad" shows "Ad unavailable"', async () => {
    await pressButtons('Unlock free for 24 hours', 'Watch ad');

    expect(getAlertTexts()).toEqual(['Ad unavailable, try later']);
  });

  test('the app still splits', async () => {
    await pressButtons('Unlock free for 24 hours', 'Watch ad', 'Close', 'Split');

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
  });
});
