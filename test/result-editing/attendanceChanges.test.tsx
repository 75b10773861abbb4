import { screen } from '@testing-library/react-native';

import { buildGroup, buildMember, buildMembersWithSkills, buildRoster } from '../builders';
import { buildRatedRoster, EVEN_TEAMS, renderResult, WITH_PRO } from '../scenarios';
import {
  getAlertTexts,
  getCheckbox,
  getCheckboxLabels,
  getResultTeams,
  getSortedTeams,
  getTeamName,
  queryButton,
} from '../screenQueries';
import { enterText, pressButton, pressButtons, pressCheckbox } from '../userActions';

async function toggleAttendance(...names) {
  await pressButton('Who is here');
  for (const name of names) await pressCheckbox(name);
  await pressButton('Done');
}

async function addNewPerson(name) {
  await pressButtons('Who is here', 'Add a new person');
  await enterText('Name', name);
  await pressButtons('Save', 'Done');
}

const getTeamsWithout = (name) => getResultTeams().map((team) => team.filter((other) => other !== name));

describe('a late arrival', () => {
  test('is listed first', async () => {
    await renderResult(buildRatedRoster());

    await pressButton('Who is here');

    expect(getCheckboxLabels()).toEqual(['Ueda', 'Abe', 'Ito', 'Mori', 'Sato']);
  });

  test('joins a team in 3 taps, and a notice says which', async () => {
    await renderResult(buildRatedRoster());

    await toggleAttendance('Ueda');

    expect(getAlertTexts()).toEqual([`Ueda joins ${getTeamName('Ueda')}.`]);
  });

  test('moves nobody else', async () => {
    await renderResult(buildRatedRoster());
    const firstTeams = getResultTeams();

    await toggleAttendance('Ueda');

    expect(getTeamsWithout('Ueda')).toEqual(firstTeams);
  });

  test('joins the smaller team, even when it is the stronger', async () => {
    await renderResult(
      buildRoster([...buildMembersWithSkills([5, 1, 1]), buildMember('Ueda', { present: false })]),
    );

    await toggleAttendance('Ueda');

    expect(getResultTeams()).toContainEqual(['P1', 'Ueda']);
  });

  test('joins the weaker of two teams of one size', async () => {
    await renderResult(buildRatedRoster());
    await pressButtons('Ito', 'Mori');

    await toggleAttendance('Ueda');

    expect(getResultTeams()).toContainEqual(['Ito', 'Sato', 'Ueda']);
  });

  test.each([
    ['together', ['Abe', 'Ito', 'Ueda']],
    ['apart', ['Mori', 'Sato', 'Ueda']],
  ])('follows a rule to stay %s', async (kind, expectedTeam) => {
    const groups = [buildGroup(kind, ['Abe', 'Ueda'])];
    await renderResult(buildRatedRoster({ groups }), WITH_PRO);

    await toggleAttendance('Ueda');

    expect(getResultTeams()).toContainEqual(expectedTeam);
  });

  test('is part of the next Redo', async () => {
    await renderResult(buildRatedRoster());
    await toggleAttendance('Ueda');

    await pressButton('Redo');

    expect(getResultTeams().flat().sort()).toEqual(['Abe', 'Ito', 'Mori', 'Sato', 'Ueda']);
  });
});

describe('a new person', () => {
  beforeEach(() => renderResult(buildRatedRoster()));

  test('joins a team', async () => {
    await addNewPerson('Kato');

    expect(getAlertTexts()).toEqual([`Kato joins ${getTeamName('Kato')}.`]);
  });

  test('joins the roster', async () => {
    await addNewPerson('Kato');

    await pressButtons('Confirm', 'Back');
    expect(getCheckbox('Kato is here')).toBeChecked();
  });
});

describe('a departure', () => {
  beforeEach(() => renderResult(buildRatedRoster()));

  test('moves nobody while sizes stay within one', async () => {
    await toggleAttendance('Ito');

    expect(getSortedTeams()).toEqual([['Abe'], ['Mori', 'Sato']]);
  });

  test('moves one person to keep sizes within one, and says who', async () => {
    const vacatedTeamName = getTeamName('Abe');

    await toggleAttendance('Abe', 'Ito');

    const movedName = ['Mori', 'Sato'].find((name) => getTeamName(name) === vacatedTeamName);
    expect(getAlertTexts()).toEqual([`${movedName} moves to ${vacatedTeamName}.`]);
  });

  test('is replaced by an arrival at the same time', async () => {
    await toggleAttendance('Ito', 'Ueda');

    expect(getSortedTeams()).toEqual([
      ['Abe', 'Ueda'],
      ['Mori', 'Sato'],
    ]);
  });

  test('is refused when it would empty a team', async () => {
    await toggleAttendance('Abe', 'Ito', 'Mori');

    expect(getSortedTeams()).toEqual([['Mori'], ['Sato']]);
    expect(screen.getByText(/^Each team needs at least one person/)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  beforeEach(() => renderResult(buildRatedRoster()));

  test.each([
    ['a Redo', () => pressButton('Redo')],
    ['a swap', () => pressButtons('Ito', 'Sato')],
    ['an arrival', () => toggleAttendance('Ueda')],
    ['a new person', () => addNewPerson('Kato')],
    ['a departure', () => toggleAttendance('Ito')],
  ])('reverts %s', async (_change, makeChange) => {
    await makeChange();

    await pressButton('Undo');

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
  });

  test('goes back through a Redo, a swap and an arrival, and then disappears', async () => {
    await pressButtons('Redo', 'Sato', 'Mori');
    await toggleAttendance('Ueda');

    await pressButtons('Undo', 'Undo', 'Undo');

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test("restores the roster's attendance", async () => {
    await toggleAttendance('Ueda', 'Ito');

    await pressButtons('Undo', 'Back');

    expect(getCheckboxLabels({ checked: false })).toEqual(['Ueda is here']);
  });
});
