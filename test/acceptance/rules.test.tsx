import { screen } from '@testing-library/react-native';

import { buildGroup, buildMember, buildMembers, buildMembersWithSkills, buildRoster } from '../builders';
import { buildRatedRoster, renderResult, renderRoster, renderSplitSettings, WITH_PRO } from '../scenarios';
import { getAlertTexts, getButton, getButtonHint, getHistoryTeams, getTeamSizes } from '../screenQueries';
import { finishImageLayout, pressButton, pressButtons } from '../userActions';

describe('Team count', () => {
  test.each([
    ['never exceeds the present count', 'teams', 5, 3, [1, 1, 1]],
    ['rounds 12 people at 5 per team down to 2 teams', 'perTeam', 5, 12, [6, 6]],
    ['rounds 10 people at 4 per team up to 3 teams', 'perTeam', 4, 10, [4, 3, 3]],
  ])('%s', async (_title, splitMode, splitValue, memberCount, expectedSizes) => {
    await renderResult(buildRoster(buildMembers(memberCount), { splitMode, splitValue }));

    expect(getTeamSizes()).toEqual(expectedSizes);
  });
});

test('Skill balance: swaps even out a snake draft that gives 10 against 8', async () => {
  const roster = buildRoster(buildMembersWithSkills([5, 4, 3, 3, 2, 1]));

  await renderResult(roster, { settings: { showSkillOnResult: true } });

  expect(screen.getAllByText('3 people · Skill 9')).toHaveLength(2);
});

describe('Minimums', () => {
  test('one present member disables "Split teams" with the reason', async () => {
    await renderRoster(buildRoster([buildMember('Sato'), buildMember('Ito', { present: false })]));

    expect(getButton('Split teams')).toBeDisabled();
    expect(screen.getByText('Tick at least 2 people to split.')).toBeOnTheScreen();
  });

  test('one team disables "Split" with the reason', async () => {
    await renderSplitSettings(buildRoster(buildMembers(7), { splitMode: 'perTeam', splitValue: 5 }));

    expect(getButton('Split')).toBeDisabled();
    expect(getAlertTexts()).toEqual(['That makes only one team.']);
  });
});

describe('Deletes', () => {
  test('a deleted member is removed from its groups', async () => {
    const groups = [buildGroup('apart', ['Abe', 'Ito', 'Mori'])];
    await renderRoster(buildRatedRoster({ groups }), WITH_PRO);

    await pressButtons('Edit Ito', 'Delete', 'Delete');

    await pressButtons('Split teams', 'Keep apart');
    expect(getButtonHint('Abe, Mori')).toBe('2 people');
  });

  test('History keeps the name of a deleted member', async () => {
    await renderResult(buildRatedRoster());
    await pressButtons('Confirm', 'Back');

    await pressButtons('Edit Ito', 'Delete', 'Delete');

    await pressButton('History');
    expect(getHistoryTeams()).toEqual(['Abe, Ito', 'Mori, Sato']);
  });
});

test('Image share: the team cards go to the share sheet as a PNG', async () => {
  const { sharing } = await renderResult(buildRatedRoster());

  await pressButton('Share image');
  await finishImageLayout();

  const [fileName, view] = sharing.shareImage.mock.lastCall;
  expect([fileName, view.props.testID]).toEqual(['evensides-teams.png', 'teams-image']);
});

test('Text share format: one team on each line, its name in 【】', async () => {
  const { sharing } = await renderResult(buildRatedRoster());

  await pressButton('Share text');

  expect(['【Team A】Abe, Ito\n【Team B】Mori, Sato', '【Team A】Mori, Sato\n【Team B】Abe, Ito']).toContain(
    sharing.shareText.mock.lastCall[0],
  );
});

test('Offline: splitting, confirming and sharing use no online service and ask no permission', async () => {
  const { rewardedAds, billing } = await renderResult(buildRatedRoster());

  await pressButtons('Redo', 'Confirm', 'Share text');

  for (const method of [...Object.values(rewardedAds), billing.restore])
    expect(method).not.toHaveBeenCalled();
});
