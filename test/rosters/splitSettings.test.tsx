import { screen } from '@testing-library/react-native';

import { buildMembers, buildRoster } from '../builders';
import { restartApp } from '../renderApp';
import { buildRatedRoster, renderSplitSettings } from '../scenarios';
import { getButton, getCheckbox, getTeamSizes } from '../screenQueries';
import { enterText, openSplitSettings, pressButton, pressButtons, pressRadio } from '../userActions';

describe('Split settings', () => {
  test('previews the team sizes', async () => {
    await renderSplitSettings(buildRoster(buildMembers(34), { splitMode: 'perTeam', splitValue: 4 }));

    expect(screen.getByText('7 teams of 4, 2 of 3')).toBeOnTheScreen();
  });

  test('"People per team" starts at 5', async () => {
    await renderSplitSettings(buildRoster(buildMembers(20)));

    await pressRadio('People per team');

    expect(screen.getByText('4 teams of 5')).toBeOnTheScreen();
  });

  test('keeps the number of teams after a look at the other mode', async () => {
    await renderSplitSettings(buildRoster(buildMembers(20), { splitValue: 10 }));

    await pressRadio('People per team');
    await pressRadio('Number of teams');

    expect(screen.getByText('10 teams of 2')).toBeOnTheScreen();
  });

  test('spreads a tag that is created under "Tags to spread"', async () => {
    await renderSplitSettings(buildRatedRoster(), { entitlement: { purchasedPro: true } });
    await pressButtons('Tags to spread', 'New tag');
    await enterText('Tag name', 'GK');

    await pressButton('Save');

    expect(getCheckbox('GK')).toBeChecked();
  });

  test.each([
    ['Fewer', 2, 'teams'],
    ['More', 20, 'teams'],
    ['Fewer', 1, 'perTeam'],
    ['More', 50, 'perTeam'],
  ])('disables %s at %i in the mode "%s"', async (buttonName, splitValue, splitMode) => {
    await renderSplitSettings(buildRatedRoster({ splitMode, splitValue }));

    expect(getButton(buttonName)).toBeDisabled();
  });

  test('"Make 2 teams" fixes a single team in one tap', async () => {
    await renderSplitSettings(buildRoster(buildMembers(7), { splitMode: 'perTeam', splitValue: 5 }));

    await pressButtons('Make 2 teams', 'Split');

    expect(getTeamSizes()).toEqual([4, 3]);
  });

  test('remembers the team count after a restart', async () => {
    const services = await renderSplitSettings(buildRoster(buildMembers(6)));
    await pressButton('More');

    await restartApp(services);

    await openSplitSettings();
    expect(screen.getByText('3 teams of 2')).toBeOnTheScreen();
  });
});
