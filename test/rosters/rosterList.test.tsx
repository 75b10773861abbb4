import { screen } from '@testing-library/react-native';

import { buildMembers, buildRoster } from '../builders';
import { mockAppState } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { getAlertTexts, getButton, getButtonHint, getHeadingTexts } from '../screenQueries';
import { enterText, pressButton, pressButtons, runRosterAction } from '../userActions';

const buildUsedRoster = (name, lastUsedAt) =>
  buildRoster(buildMembers(2), { id: name, name, lastUsedAt: lastUsedAt.toISOString() });

const getRosterNames = () => screen.queryAllByHintText(/ · Used /).map((row) => row.props.accessibilityLabel);

describe('creating a roster', () => {
  test('opens it with prompts to add or paste', async () => {
    await renderApp();
    await pressButton('Create your first roster');
    await enterText('Roster name', 'Class 5-B');

    await pressButton('Create');

    expect(getHeadingTexts()).toEqual(['Class 5-B', 'Who is playing?']);
    expect(getButton('Add')).toBeEnabled();
    expect(getButton('Paste names')).toBeEnabled();
  });

  test('survives a restart', async () => {
    const services = await renderApp();
    await pressButton('Create your first roster');
    await enterText('Roster name', 'Class 5-B');
    await pressButton('Create');

    await restartApp(services);

    expect(getButtonHint('Class 5-B')).toBe('0 members · Used today');
  });

  test.each([
    ['a blank', '  ', 'Enter a name.'],
    ['a 31-character', 'x'.repeat(31), 'Use 30 characters or fewer.'],
    ['a duplicate', 'FUTSAL', 'That name is already in use.'],
  ])('refuses %s name and keeps the typed text', async (_kind, text, expectedError) => {
    await renderApp({ rosters: [buildRoster()] });
    await pressButton('New roster');
    await enterText('Roster name', text);

    await pressButton('Create');

    expect(getAlertTexts()).toEqual([expectedError]);
    expect(screen.getByLabelText('Roster name')).toHaveProp('value', text);
  });
});

describe('swipe actions', () => {
  test('are offered to screen readers', async () => {
    await renderApp({ rosters: [buildRoster()] });

    expect(getButton('Futsal')).toHaveProp('accessibilityActions', [
      { name: 'rename', label: 'Rename' },
      { name: 'delete', label: 'Delete' },
    ]);
  });

  test('Rename changes the name in the list', async () => {
    await renderApp({ rosters: [buildRoster()] });
    await runRosterAction('Futsal', 'rename');
    await enterText('Roster name', 'Friday Futsal');

    await pressButton('Save');

    expect(getRosterNames()).toEqual(['Friday Futsal']);
  });

  test('a cancelled Delete keeps the roster', async () => {
    await renderApp({ rosters: [buildRoster()] });
    await runRosterAction('Futsal', 'delete');

    await pressButton('Cancel');

    expect(getRosterNames()).toEqual(['Futsal']);
  });

  test('a confirmed Delete reports the deletion', async () => {
    await renderApp({ rosters: [buildRoster()] });
    await runRosterAction('Futsal', 'delete');

    await pressButton('Delete');

    expect(getAlertTexts()).toEqual(['Deleted “Futsal”']);
  });

  test('deleting the last roster leaves the empty state, also after a restart', async () => {
    const services = await renderApp({ rosters: [buildRoster()] });
    await runRosterAction('Futsal', 'delete');
    await pressButton('Delete');

    await restartApp(services);

    expect(getButton('Create your first roster')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  const rosters = [
    buildUsedRoster('Basketball', new Date(2026, 11, 24)),
    buildUsedRoster('Volleyball', new Date(2027, 0, 11)),
    buildUsedRoster('Class', new Date(2027, 0, 4)),
  ];

  test('starts with the roster used last', async () => {
    await renderApp({ rosters });

    expect(getRosterNames()).toEqual(['Volleyball', 'Class', 'Basketball']);
  });

  test('shows each member count and last-used date', async () => {
    await renderApp({ rosters });

    expect(getRosterNames().map(getButtonHint)).toEqual([
      '2 members · Used yesterday',
      '2 members · Used 4 Jan',
      '2 members · Used 24 Dec 2026',
    ]);
  });

  test.each([
    ['an edit', ['Clear all']],
    ['a split', ['Split teams', 'Split', 'Back']],
  ])('moves a roster to the top after %s', async (_action, buttonNames) => {
    await renderApp({ rosters });

    await pressButtons('Basketball', ...buttonNames, 'Back');

    expect(getRosterNames()).toEqual(['Basketball', 'Volleyball', 'Class']);
  });

  test('keeps its order when a roster is only opened', async () => {
    await renderApp({ rosters });

    await pressButtons('Basketball', 'Back');

    expect(getRosterNames()).toEqual(['Volleyball', 'Class', 'Basketball']);
  });

  test('updates "Used today" when the app returns to the foreground on the next day', async () => {
    const suspendAppUntil = mockAppState();
    await renderApp({ rosters: [buildUsedRoster('Class', new Date(2027, 0, 12, 9))] });

    await suspendAppUntil(new Date(2027, 0, 13, 9));

    expect(getButtonHint('Class')).toBe('2 members · Used yesterday');
  });
});
