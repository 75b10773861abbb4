import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

import { TEAM_COLORS } from '@/theme/colors';

import { buildMembers, buildRoster } from '../builders';
import { restartApp } from '../renderApp';
import { buildRatedRoster, renderResult } from '../scenarios';
import { getAlertTexts, getButton, getImageTexts, getImageView } from '../screenQueries';
import { enterText, openResult, pressButton, pressButtons, pressRadio } from '../userActions';

const HEX_BY_COLOR_NAME = Object.fromEntries(TEAM_COLORS.map(({ name, hex }) => [name, hex]));

async function saveTeamStyle(headerName, teamName, colorName) {
  await pressButton(headerName);
  await enterText('Team name', teamName);
  await pressRadio(colorName);
  await pressButton('Save');
}

async function renderGreenTigers(roster = buildRatedRoster()) {
  const services = await renderResult(roster);
  await saveTeamStyle(/^Team A,/, 'Tigers', 'Green');
  return services;
}

/** Returns the team colours that the views in `container` have as their background or SVG fill. */
function getColorNames(container) {
  return container
    .queryAll(() => true)
    .flatMap(({ props }) => {
      const color = props.fill?.payload ?? processColor(StyleSheet.flatten(props.style)?.backgroundColor);
      return TEAM_COLORS.filter(({ hex }) => processColor(hex) === color).map(({ name }) => name);
    });
}

describe('a team name and colour', () => {
  test("show in the card's header", async () => {
    await renderGreenTigers();

    expect(getButton('Tigers, 2 people')).toHaveStyle({ backgroundColor: HEX_BY_COLOR_NAME.green });
  });

  test('are remembered for the roster after a restart', async () => {
    const services = await renderGreenTigers();

    await restartApp(services);

    await openResult();
    expect(getButton('Tigers, 2 people')).toHaveStyle({ backgroundColor: HEX_BY_COLOR_NAME.green });
  });

  test('show in the image', async () => {
    await renderGreenTigers();

    await pressButton('Share image');

    expect(getImageTexts()).toContain('Tigers');
    expect(getColorNames(getImageView())).toEqual(['green', 'blue']);
  });

  test('stay in History as they were at Confirm', async () => {
    await renderGreenTigers();
    await pressButton('Confirm');

    await saveTeamStyle(/^Tigers,/, 'Lions', 'Pink');

    await pressButtons('Back', 'History');
    expect(getColorNames(screen.getByLabelText(/^Tigers: /))).toEqual(['green']);
  });

  test('update a confirmed entry on the next Confirm', async () => {
    await renderGreenTigers();
    await pressButton('Confirm');
    await saveTeamStyle(/^Tigers,/, 'Lions', 'Pink');

    await pressButtons('Confirm', 'Back', 'History');

    expect(getColorNames(screen.getByLabelText(/^(Lions|Tigers): /))).toEqual(['pink']);
  });
});

describe('a team name', () => {
  test('shows in shared text', async () => {
    const { sharing } = await renderGreenTigers();

    await pressButton('Share text');

    expect(sharing.shareText.mock.lastCall[0]).toMatch(/^【Tigers】.+\n【Team B】.+$/);
  });

  test('returns to its letter when it is emptied', async () => {
    await renderGreenTigers();

    await saveTeamStyle(/^Tigers,/, '', 'Green');

    expect(getButton('Team A, 2 people')).toBeOnTheScreen();
  });

  test("cannot be another team's", async () => {
    await renderGreenTigers();

    await saveTeamStyle(/^Team B,/, 'tigers', 'Blue');

    expect(getAlertTexts()).toEqual(['That name is already in use.']);
  });

  test('stays unique when it is reused in a split with fewer teams', async () => {
    const teamStyles = [null, null, 'Tigers'].map((name, colorIndex) => ({ name, colorIndex }));
    await renderGreenTigers(buildRatedRoster({ teamStyles }));

    await pressButtons('Back', 'Split teams', 'More', 'Split');

    expect(screen.getAllByText('Tigers')).toHaveLength(1);
  });

  test('continues from Z to AA by default', async () => {
    const { sharing } = await renderResult(
      buildRoster(buildMembers(28), { splitMode: 'perTeam', splitValue: 1 }),
    );

    await pressButton('Share text');

    expect(sharing.shareText.mock.lastCall[0]).toMatch(/【Team Z】.+\n【Team AA】.+\n【Team AB】.+$/);
  });
});

test("taking another team's colour gives that team the previous one", async () => {
  await renderResult(buildRatedRoster());

  await saveTeamStyle(/^Team A,/, '', 'Blue');

  expect(getButton('Team B, 2 people')).toHaveStyle({ backgroundColor: HEX_BY_COLOR_NAME.red });
});
