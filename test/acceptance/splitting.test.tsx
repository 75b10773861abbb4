import { screen } from '@testing-library/react-native';

import { buildMembers, buildRoster } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, getResultTeams, openSplitSettings, pressButton } from '../userActions';

test('1. Bulk paste', async () => {
  await renderApp({ rosters: [buildRoster()] });
  await pressButton('Futsal');
  await pressButton('Paste names');
  await enterText('List of names', '・Sato\n2. Ito\n\nSato');

  await pressButton('Add 2');

  expect(screen.getByText('Present: 2 / 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit Sato' })).toHaveProp('accessibilityHint', 'Skill 3');
  expect(screen.getByRole('button', { name: 'Edit Ito' })).toHaveProp('accessibilityHint', 'Skill 3');
});

test('3. Team sizes', async () => {
  await renderApp({ rosters: [buildRoster(buildMembers(7))] });
  await openSplitSettings();
  await pressButton('More');

  await pressButton('Split');

  expect(
    getResultTeams()
      .map((team) => team.length)
      .sort(),
  ).toEqual([2, 2, 3]);
});
