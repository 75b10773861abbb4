import { screen } from '@testing-library/react-native';

import * as attendanceBarModule from '@/screens/roster/AttendanceBar';
import * as attendanceRowModule from '@/screens/roster/AttendanceRow';
import * as memberListModule from '@/screens/roster/MemberList';

import { buildMember, buildMembers, buildRoster } from '../builders';
import { GK_TAG, renderRoster } from '../scenarios';
import { getAlertTexts, getButtonHint, getCheckbox, getCheckboxLabels, getRadio } from '../screenQueries';
import { enterText, pressButton, pressButtons, pressCheckbox, pressRadio } from '../userActions';

describe('search', () => {
  const roster = buildRoster([
    ...buildMembers(997),
    ...['Sato', 'José', 'サトウ'].map((name) => buildMember(name)),
  ]);

  async function renderSearch(query) {
    await renderRoster(roster);
    await pressButton('Search');
    await enterText('Search names', query);
  }

  test.each([
    ['part of a name in another case', 'AT', 'Sato is here'],
    ['a name without its accent', 'jose', 'José is here'],
    ['a katakana name by its hiragana', 'さとう', 'サトウ is here'],
  ])('finds %s among 1,000 members', async (_kind, query, expectedLabel) => {
    await renderSearch(query);

    expect(getCheckboxLabels()).toEqual([expectedLabel]);
  });

  test('says when nobody matches', async () => {
    await renderSearch('Zed');

    expect(screen.getByText('Nobody by that name')).toBeOnTheScreen();
  });

  test('counts the whole roster after a match is marked absent', async () => {
    await renderSearch('Sato');

    await pressCheckbox('Sato is here');

    expect(screen.getByText('Present: 999 / 1000')).toBeOnTheScreen();
  });

  test('does not hide a member who has just been added', async () => {
    await renderRoster(buildRoster([buildMember('Sato')]));
    await pressButton('Search');
    await enterText('Search names', 'Kondou');
    await pressButton('Add');
    await enterText('Name', 'Kondo');

    await pressButton('Save');

    expect(getCheckboxLabels()).toContain('Kondo is here');
  });

  test('shows the other members again when it is closed', async () => {
    await renderSearch('Sato');

    await pressButton('Close search');

    expect(getCheckbox('P1 is here')).toBeOnTheScreen();
  });
});

describe('Rate mode', () => {
  const LEADER_TAG = { id: 'leader', label: 'Leader' };
  const getMemberHints = () => ['Edit P1', 'Edit P2', 'Edit P3'].map(getButtonHint);

  async function renderTagMode(tags) {
    await renderRoster(buildRoster(buildMembers(3), { tags }));
    await pressButton('Rate');
    await pressRadio('Tags');
  }

  test('sets skill with one tap for each row', async () => {
    await renderRoster(buildRoster(buildMembers(3)));
    await pressButton('Rate');

    await pressRadio('P1: 5');
    await pressRadio('P3: 1');

    await pressButton('Done');
    expect(getMemberHints()).toEqual(['Skill 5', 'Skill 3', 'Skill 1']);
  });

  test('gives the chosen tag to many members', async () => {
    await renderTagMode([GK_TAG, LEADER_TAG]);
    await pressRadio('Leader');

    await pressCheckbox('P1');
    await pressCheckbox('P3');

    await pressButton('Done');
    expect(getMemberHints()).toEqual(['Skill 3, Leader', 'Skill 3', 'Skill 3, Leader']);
  });

  test('asks for a tag when the roster has none', async () => {
    await renderTagMode([]);

    expect(screen.getByText('Make a tag, such as GK, then tick who has it.')).toBeOnTheScreen();
  });

  test('chooses a tag that has just been created', async () => {
    await renderTagMode([GK_TAG]);
    await pressButton('New tag');
    await enterText('Tag name', 'Leader');

    await pressButton('Save');

    expect(getRadio('Leader')).toBeChecked();
  });

  test('keeps the chosen tag when a new tag is cancelled', async () => {
    await renderTagMode([GK_TAG, LEADER_TAG]);
    await pressRadio('Leader');

    await pressButtons('New tag', 'Close');

    expect(getRadio('Leader')).toBeChecked();
  });
});

describe('"Save, add next"', () => {
  beforeEach(async () => {
    await renderRoster(buildRoster());
    await pressButton('Add');
    await enterText('Name', 'Sato');
    await pressRadio('Skill: 5');
  });

  test('reports the member, and no error for the emptied field', async () => {
    await pressButton('Save, add next');

    expect(getAlertTexts()).toEqual(['Added “Sato”']);
  });

  test('empties the name field', async () => {
    await pressButton('Save, add next');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('starts the next member at skill 3', async () => {
    await pressButton('Save, add next');
    await enterText('Name', 'Ito');

    await pressButton('Save');

    expect(['Edit Sato', 'Edit Ito'].map(getButtonHint)).toEqual(['Skill 5', 'Skill 3']);
  });
});

describe('with 1,000 members', () => {
  test('rows far below the screen are not mounted', async () => {
    await renderRoster(buildRoster(buildMembers(1000)));

    expect(getCheckboxLabels().length).toBeLessThan(100);
  });

  test('an attendance toggle re-renders only its row and the counter', async () => {
    const rowSpy = jest.spyOn(attendanceRowModule, 'AttendanceRow');
    const counterSpy = jest.spyOn(attendanceBarModule, 'AttendanceBar');
    const listSpy = jest.spyOn(memberListModule, 'MemberList');
    await renderRoster(buildRoster(buildMembers(1000)));
    for (const spy of [rowSpy, counterSpy, listSpy]) spy.mockClear();

    await pressCheckbox('P7 is here');

    expect(rowSpy.mock.calls.map(([props]) => props.member.name)).toEqual(['P7']);
    expect(counterSpy).toHaveBeenCalledTimes(1);
    expect(listSpy).not.toHaveBeenCalled();
  });
});
