import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildMembers, buildRoster } from '../builders';
import { advanceTime, restartApp } from '../renderApp';
import { buildRatedRoster, renderRoster } from '../scenarios';
import {
  getAlertTexts,
  getButton,
  getButtonHint,
  getCheckbox,
  getCheckboxLabels,
  getRadio,
} from '../screenQueries';
import { enterText, pressButton, pressButtons, pressCheckbox, pressRadio } from '../userActions';

describe('adding a member', () => {
  test('defaults to skill 3 and present', async () => {
    await renderRoster(buildRoster());
    await pressButton('Add');
    await enterText('Name', 'Sato');

    await pressButton('Save');

    expect(getCheckbox('Sato is here')).toBeChecked();
    expect(getButtonHint('Edit Sato')).toBe('Skill 3');
  });

  test.each([
    ['trims the name and collapses its spaces', '  森川\u3000 葵 ', '森川 葵'],
    ['counts length in code points', '𠮷'.repeat(30), '𠮷'.repeat(30)],
    ['accepts a name that differs from another by an accent', 'René', 'René'],
  ])('%s', async (_title, text, expectedName) => {
    await renderRoster(buildRoster([buildMember('Rene')]));
    await pressButton('Add');
    await enterText('Name', text);

    await pressButton('Save');

    expect(getCheckboxLabels()).toEqual(['Rene is here', `${expectedName} is here`]);
  });

  test.each([
    ['a blank', ' ', 'Enter a name.'],
    ['a 31-character', 'あ'.repeat(31), 'Use 30 characters or fewer.'],
    ['a duplicate full-width', 'ＳＡＴＯ', 'That name is already in use.'],
  ])('refuses %s name and keeps the typed text', async (_kind, text, expectedError) => {
    await renderRoster(buildRoster([buildMember('Sato')]));
    await pressButton('Add');
    await enterText('Name', text);

    await pressButton('Save');

    expect(getAlertTexts()).toEqual([expectedError]);
    expect(screen.getByLabelText('Name')).toHaveProp('value', text);
  });

  test('saves from the return key', async () => {
    await renderRoster(buildRoster());
    await pressButton('Add');
    await enterText('Name', 'Sato');

    await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTime();

    expect(getCheckboxLabels()).toEqual(['Sato is here']);
  });
});

describe('editing a member', () => {
  test('starts from the saved name and skill', async () => {
    await renderRoster(buildRatedRoster());

    await pressButton('Edit Mori');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mori');
    expect(getRadio('Skill: 4')).toBeChecked();
  });

  test('a new name and skill survive a restart', async () => {
    const services = await renderRoster(buildRatedRoster());
    await pressButton('Edit Sato');
    await enterText('Name', 'Sato K');
    await pressRadio('Skill: 5');
    await pressButton('Save');

    await restartApp(services);

    await pressButton('Futsal');
    expect(getButtonHint('Edit Sato K')).toBe('Skill 5');
  });

  test('leaves an absent member absent', async () => {
    await renderRoster(buildRatedRoster());

    await pressButtons('Edit Ueda', 'Save');

    expect(getCheckbox('Ueda is here')).not.toBeChecked();
  });

  test('a confirmed Delete removes only that member', async () => {
    await renderRoster(buildRoster(buildMembers(3)));

    await pressButtons('Edit P2', 'Delete', 'Delete');

    expect(getCheckboxLabels()).toEqual(['P1 is here', 'P3 is here']);
  });

  test('a cancelled Delete keeps the member', async () => {
    await renderRoster(buildRoster([buildMember('Sato')]));

    await pressButtons('Edit Sato', 'Delete', 'Cancel', 'Close');

    expect(getCheckboxLabels()).toEqual(['Sato is here']);
  });
});

describe('attendance', () => {
  test('marking a member absent lowers the counter', async () => {
    await renderRoster(buildRatedRoster());

    await pressCheckbox('Ito is here');

    expect(screen.getByText('Present: 3 / 5')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const services = await renderRoster(buildRatedRoster());
    await pressCheckbox('Ito is here');

    await restartApp(services);

    await pressButton('Futsal');
    expect(getCheckboxLabels({ checked: false })).toEqual(['Ito is here', 'Ueda is here']);
  });

  test('"All present" marks everyone present', async () => {
    await renderRoster(buildRatedRoster());

    await pressButton('All present');

    expect(screen.getByText('Present: 5 / 5')).toBeOnTheScreen();
  });

  test('"Clear all" marks everyone absent and deletes nobody', async () => {
    await renderRoster(buildRatedRoster());

    await pressButton('Clear all');

    expect(screen.getByText('Present: 0 / 5')).toBeOnTheScreen();
  });

  test('a second present member enables "Split teams" and removes the reason', async () => {
    await renderRoster(buildRoster([buildMember('Sato'), buildMember('Ito', { present: false })]));

    await pressCheckbox('Ito is here');

    expect(getButton('Split teams')).toBeEnabled();
    expect(screen.queryByText('Tick at least 2 people to split.')).not.toBeOnTheScreen();
  });
});
