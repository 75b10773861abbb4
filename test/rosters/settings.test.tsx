import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

import { buildMembers, buildRoster } from '../builders';
import { renderApp, restartApp } from '../renderApp';
import { buildRatedRoster, renderSplitSettings } from '../scenarios';
import { getButton, getHeading, getRadio, getTeamSizes } from '../screenQueries';
import { enterText, openSplitSettings, pressButton, pressButtons, pressRadio } from '../userActions';

async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

describe('the theme', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  test('follows a dark system by default', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');

    await renderSettings();

    expect(getHeading('Settings')).toHaveStyle({ color: DARK_COLORS.onSurface });
  });

  test('Light overrides a dark system', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await renderSettings();

    await pressRadio('Light');

    expect(getHeading('Settings')).toHaveStyle({ color: LIGHT_COLORS.onSurface });
  });

  test('Dark applies to the system UI too', async () => {
    const { device } = await renderSettings();

    await pressRadio('Dark');

    expect(device.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('survives a restart', async () => {
    const services = await renderSettings();
    await pressRadio('Dark');

    await restartApp(services);

    expect(getHeading('Fair teams in seconds')).toHaveStyle({ color: DARK_COLORS.onSurface });
  });
});

describe('the default split mode', () => {
  test('applies to a new roster', async () => {
    await renderSettings();
    await pressRadio('People per team');
    await pressButtons('Back', 'Create your first roster');
    await enterText('Roster name', 'Class');
    await pressButtons('Create', 'Paste names');
    await enterText('List of names', 'Sato, Ito');

    await pressButtons('Add 2', 'Split teams');

    expect(getRadio('People per team')).toBeChecked();
  });

  test('does not change an existing roster', async () => {
    await renderSettings({ rosters: [buildRatedRoster()] });
    await pressRadio('People per team');

    await pressButtons('Back', 'Futsal', 'Split teams');

    expect(getRadio('Number of teams')).toBeChecked();
  });
});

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
