import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMembersWithSkills, buildRoster } from '../builders';
import { advanceTime } from '../renderApp';
import { buildRatedRoster, NEXT_BEST_TEAMS, renderResult, renderSplitSettings, WITH_PRO } from '../scenarios';
import { getAlertTexts, getButton, getResultTeams, getSortedTeams, getTeamName } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';

describe.each([
  ['Split', renderSplitSettings],
  ['Redo', renderResult],
])('%s', (buttonName, renderScreen) => {
  /** Each run of the solver draws one seed. */
  async function renderWithSeedSpy() {
    const { random } = await renderScreen(buildRatedRoster());
    return random.createSeed.mockClear();
  }

  test('shows its busy state before the run starts', async () => {
    const seedSpy = await renderWithSeedSpy();

    await fireEvent.press(getButton(buttonName));

    expect(getButton(buttonName)).toBeBusy();
    expect(seedSpy).not.toHaveBeenCalled();
  });

  test('runs once on a double tap', async () => {
    const seedSpy = await renderWithSeedSpy();

    await fireEvent.press(getButton(buttonName));
    await pressButton(buttonName);

    expect(seedSpy).toHaveBeenCalledTimes(1);
  });
});

test('Redo ignores a second tap that comes just after a short run', async () => {
  await renderResult(buildRatedRoster());
  await fireEvent.press(getButton('Redo'));
  await advanceTime(150);

  await pressButton('Redo');

  expect(getSortedTeams()).toEqual(NEXT_BEST_TEAMS);
});

describe('the Redo notice', () => {
  test('is absent when another split is as even', async () => {
    await renderResult(buildRoster(buildMembersWithSkills([5, 4, 4, 3, 3, 2, 2, 1])));
    const firstTeams = getSortedTeams();

    await pressButton('Redo');

    expect(getSortedTeams()).not.toEqual(firstTeams);
    expect(getAlertTexts()).toEqual([]);
  });

  test('says when the teams are the next best', async () => {
    await renderResult(buildRatedRoster());

    await pressButton('Redo');

    expect(getSortedTeams()).toEqual(NEXT_BEST_TEAMS);
    expect(getAlertTexts()).toEqual(['No other split as even as the last was found. This is the next best.']);
  });

  test('says when no other split meets the rules', async () => {
    const groups = [buildGroup('together', ['Abe', 'Ito'])];
    await renderResult(buildRatedRoster({ groups }), WITH_PRO);
    const firstTeams = getResultTeams();

    await pressButton('Redo');

    expect(getResultTeams()).toEqual(firstTeams);
    expect(getAlertTexts()).toEqual([
      'No other split fits your team sizes and rules, so the teams stay the same.',
    ]);
  });
});

test('names are in roster order, which does not reveal skill', async () => {
  await renderResult(buildRoster(buildMembersWithSkills([1, 5, 4, 2])));

  expect(getSortedTeams()).toEqual([
    ['P1', 'P2'],
    ['P3', 'P4'],
  ]);
});

describe('a manual swap', () => {
  test('the first tap selects a name', async () => {
    await renderResult(buildRatedRoster());

    await pressButton('Ito');

    expect(getButton('Ito')).toBeSelected();
  });

  test.each([
    ['a second tap on the name', 'Ito'],
    ['Redo', 'Redo'],
    ['a swap', 'Sato'],
  ])('%s clears the selection', async (_action, buttonName) => {
    await renderResult(buildRatedRoster());
    await pressButton('Ito');

    await pressButton(buttonName);

    expect(screen.queryByRole('button', { selected: true })).not.toBeOnTheScreen();
  });

  test('a tap on a teammate moves the selection', async () => {
    await renderResult(buildRatedRoster());

    await pressButtons('Ito', 'Abe');

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Abe');
  });

  test('a tap in another team swaps the two and keeps roster order', async () => {
    await renderResult(buildRatedRoster());

    await pressButtons('Ito', 'Sato');

    expect(getSortedTeams()).toEqual([
      ['Abe', 'Sato'],
      ['Ito', 'Mori'],
    ]);
  });

  test('the totals follow the swap', async () => {
    await renderResult(buildRatedRoster(), { settings: { showSkillOnResult: true } });

    await pressButtons('Ito, Skill 1', 'Mori, Skill 4');

    expect(getButton(`${getTeamName('Abe, Skill 5')}, 2 people · Skill 9`)).toBeOnTheScreen();
    expect(getButton(`${getTeamName('Sato, Skill 2')}, 2 people · Skill 3`)).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  test.each([
    ['is not held before Result', [], 0],
    ['is held on Result', ['Split', 'Redo'], 1],
    ['is released after Result', ['Split', 'Back'], 0],
  ])('%s', async (_title, buttonNames, expectedLockCount) => {
    const { device } = await renderSplitSettings(buildRatedRoster());

    await pressButtons(...buttonNames);

    const releaseMocks = device.acquireWakeLock.mock.results.map((result) => result.value);
    expect(releaseMocks.filter(({ mock }) => mock.calls.length === 0)).toHaveLength(expectedLockCount);
  });
});
