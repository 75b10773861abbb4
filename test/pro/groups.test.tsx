import { screen } from '@testing-library/react-native';

import { buildGroup, buildMembers, buildRoster } from '../builders';
import { restartApp } from '../renderApp';
import { renderSplitSettings, WITH_PRO } from '../scenarios';
import {
  getAlertTexts,
  getButton,
  getButtonHint,
  getCheckboxLabels,
  getHeadingTexts,
} from '../screenQueries';
import { openSplitSettings, pressButton, pressButtons, pressCheckbox } from '../userActions';

function renderProSettings(groups = [], members = buildMembers(6)) {
  return renderSplitSettings(buildRoster(members, { groups }), WITH_PRO);
}

describe('the group list', () => {
  test('explains groups when there are none of its kind', async () => {
    await renderProSettings([buildGroup('together', ['P1', 'P2'])]);

    await pressButton('Keep apart');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  test('is summarized in Split settings', async () => {
    await renderProSettings([
      buildGroup('apart', ['P1', 'P2']),
      buildGroup('together', ['P3', 'P4']),
      buildGroup('together', ['P5', 'P6']),
    ]);

    expect(['Keep apart', 'Keep together'].map(getButtonHint)).toEqual(['P1 and P2', '2 groups']);
  });
});

describe('the group editor', () => {
  test.each(['Keep apart', 'Keep together'])(
    'saves a "%s" group that survives a restart',
    async (kindLabel) => {
      const services = await renderProSettings();
      await pressButtons(kindLabel, 'New group');
      await pressCheckbox('P4');
      await pressCheckbox('P2');

      await pressButton('Save');

      await restartApp(services);
      await openSplitSettings();
      expect(getButtonHint(kindLabel)).toBe('P2 and P4');
    },
  );

  test('cannot save one member', async () => {
    await renderProSettings();
    await pressButtons('Keep apart', 'New group');

    await pressCheckbox('P1');

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('Pick 2 to 10 people · 1 picked')).toBeOnTheScreen();
  });

  test('takes a 10th member and refuses an 11th', async () => {
    const memberIds = buildMembers(9).map((member) => member.id);
    await renderProSettings([buildGroup('apart', memberIds)], buildMembers(11));
    await pressButtons('Keep apart', /^P1, P2/);
    await pressCheckbox('P10');

    await pressCheckbox('P11');

    expect(getCheckboxLabels({ checked: false })).toEqual(['P11']);
    expect(getAlertTexts()).toEqual(['A group holds at most 10 people.']);
  });

  test('replaces the members of an existing group', async () => {
    await renderProSettings([buildGroup('apart', ['P1', 'P2'])]);
    await pressButtons('Keep apart', 'P1, P2');
    await pressCheckbox('P3');

    await pressButtons('Save', 'Done');

    expect(getButtonHint('Keep apart')).toBe('P1, P2, P3');
  });

  test('deletes a group after confirmation', async () => {
    await renderProSettings([buildGroup('apart', ['P1', 'P2'])]);

    await pressButtons('Keep apart', 'P1, P2', 'Delete', 'Delete');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  test('asks before it discards picked members', async () => {
    await renderProSettings();
    await pressButtons('Keep apart', 'New group');
    await pressCheckbox('P1');

    await pressButton('Close');

    expect(getHeadingTexts()).toEqual(['Discard changes?']);
  });

  test('flags a pair that is both together and apart', async () => {
    await renderProSettings([buildGroup('together', ['P1', 'P2'])]);
    await pressButtons('Keep apart', 'New group');
    await pressCheckbox('P1');

    await pressCheckbox('P2');

    expect(getAlertTexts()).toEqual(['P1, P2: kept both together and apart. Together wins.']);
  });
});

describe('an oversized together group', () => {
  const groups = [buildGroup('together', ['P1', 'P2', 'P3', 'P4'])];

  test('can come from groups that overlap', async () => {
    await renderProSettings([
      buildGroup('together', ['P1', 'P2']),
      buildGroup('together', ['P2', 'P3', 'P4']),
    ]);

    expect(getAlertTexts()).toEqual([
      'P1, P2, P3, P4 are kept together, but a team holds at most 3. Make the teams larger or the group smaller.',
    ]);
  });

  test('does not count absent members', async () => {
    const members = buildMembers(7).map((member) => ({ ...member, present: member.name !== 'P4' }));

    await renderProSettings(groups, members);

    expect(getButton('Split')).toBeEnabled();
  });

  test('can be made smaller through "Edit groups"', async () => {
    await renderProSettings(groups);
    await pressButtons('Edit groups', 'P1, P2, P3, P4');
    await pressCheckbox('P4');

    await pressButtons('Save', 'Done');

    expect(getButton('Split')).toBeEnabled();
  });
});
