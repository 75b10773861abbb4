import { screen } from '@testing-library/react-native';
import { sumBy } from 'es-toolkit';

import { buildHistoryEntry, buildMembers, buildMembersWithSkills, buildRoster } from '../builders';
import { renderApp, restartApp } from '../renderApp';
import {
  buildRatedRoster,
  renderPasteSheet,
  renderResult,
  renderRoster,
  renderSplitSettings,
} from '../scenarios';
import {
  getButtonHint,
  getCheckboxLabels,
  getHeading,
  getHeadingTexts,
  getHistoryTeams,
  getResultTeams,
  getSortedTeams,
  getTeamSizes,
} from '../screenQueries';
import {
  enterText,
  openResult,
  pressButton,
  pressButtons,
  pressCheckbox,
  pressSwitch,
  repeatRedo,
  runRosterAction,
} from '../userActions';

test('1. Bulk paste: adds Sato and Ito once each, at skill 3 and present', async () => {
  await renderPasteSheet();
  await enterText('List of names', '・Sato\n2. Ito\n\nSato');

  await pressButton('Add 2');

  expect(getCheckboxLabels({ checked: true })).toEqual(['Sato is here', 'Ito is here']);
  expect(['Edit Sato', 'Edit Ito'].map(getButtonHint)).toEqual(['Skill 3', 'Skill 3']);
});

test('2. Absent members excluded: the result has only the 7 present of 10', async () => {
  await renderRoster(buildRoster(buildMembers(10)));
  for (const name of ['P2', 'P5', 'P10']) await pressCheckbox(`${name} is here`);

  await pressButtons('Split teams', 'Split');

  expect(getResultTeams().flat().sort()).toEqual(['P1', 'P3', 'P4', 'P6', 'P7', 'P8', 'P9']);
});

test('3. Team sizes: 7 people in 3 teams gives 3/2/2', async () => {
  await renderSplitSettings(buildRoster(buildMembers(7)));
  await pressButton('More');

  await pressButton('Split');

  expect(getTeamSizes()).toEqual([3, 2, 2]);
});

test('4. Skill balance: skills 5,5,4,4,3,3,2,2 give two totals of 14', async () => {
  const members = buildMembersWithSkills([5, 5, 4, 4, 3, 3, 2, 2]);
  const getSkillTotal = (team) => sumBy(members, ({ name, skill }) => (team.includes(name) ? skill : 0));

  await renderResult(buildRoster(members));

  expect(getResultTeams().map(getSkillTotal)).toEqual([14, 14]);
});

describe('5. Skill hidden by default', () => {
  test('Result shows no skill on a fresh install', async () => {
    await renderResult(buildRatedRoster());

    expect(screen.queryAllByText(/Skill|^\d+$/)).toEqual([]);
  });

  test('the totals appear once the setting is on', async () => {
    await renderApp({ rosters: [buildRatedRoster()] });
    await pressButton('Settings');
    await pressSwitch('Show skill on result');
    await pressButton('Back');

    await openResult();

    expect(screen.getAllByText('2 people · Skill 6')).toHaveLength(2);
  });
});

describe('6. Redo', () => {
  test('two Redos of 8 members give different teams at least once', async () => {
    await renderResult(buildRoster(buildMembers(8)));
    const firstTeams = getSortedTeams();

    const splits = await repeatRedo(2);

    expect(splits.map((teams) => teams.sort())).not.toEqual([firstTeams, firstTeams]);
  });

  test('creates no History entry', async () => {
    await renderResult(buildRoster(buildMembers(8)));

    await pressButtons('Redo', 'Redo', 'Back', 'History');

    expect(getHeading('No splits yet')).toBeOnTheScreen();
  });

  test('Confirm then creates one History entry', async () => {
    await renderResult(buildRoster(buildMembers(8)));

    await pressButtons('Redo', 'Redo', 'Confirm', 'Back', 'History');

    expect(getHeadingTexts()).toEqual(['History', 'Today, 19:05']);
  });
});

describe('12. Roster isolation', () => {
  const history = [buildHistoryEntry('split', [['P1'], ['P2']])];
  const deletedRoster = buildRoster(buildMembers(2), { history });
  const keptRoster = buildRoster(buildMembers(2), { id: 'class', name: 'Class', history });

  beforeEach(async () => {
    const services = await renderApp({ rosters: [deletedRoster, keptRoster] });
    await runRosterAction('Futsal', 'delete');
    await pressButton('Delete');
    await restartApp(services);
  });

  test('deleting one roster keeps the members of another', async () => {
    await pressButton('Class');

    expect(getCheckboxLabels()).toEqual(['P1 is here', 'P2 is here']);
  });

  test('deleting one roster keeps the history of another', async () => {
    await pressButtons('Class', 'History');

    expect(getHistoryTeams()).toEqual(['P1', 'P2']);
  });
});
