import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

import { renderApp, restartApp } from '../renderApp';
import { buildRatedRoster } from '../scenarios';
import { getHeading, getRadio } from '../screenQueries';
import { enterText, pressButton, pressButtons, pressRadio } from '../userActions';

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
