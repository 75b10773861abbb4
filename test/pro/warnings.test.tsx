import { buildGroup, buildMember, buildMembers, buildRoster } from '../builders';
import { buildRatedRoster, GK_TAG, renderResult, WITH_PRO } from '../scenarios';
import { getAlertTexts, getImageTexts, getResultTeams, getTeamSizes } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';

const APART_WARNING = 'Some people set to stay apart are on the same team.';

describe('a pair that is both together and apart', () => {
  const roster = buildRatedRoster({
    groups: [buildGroup('together', ['Abe', 'Mori']), buildGroup('apart', ['Abe', 'Mori'])],
  });

  test('stays together', async () => {
    await renderResult(roster, WITH_PRO);

    expect(getResultTeams()).toContainEqual(['Abe', 'Mori']);
  });

  test('gets a warning that names nobody', async () => {
    await renderResult(roster, WITH_PRO);

    expect(getAlertTexts()).toEqual([APART_WARNING]);
  });

  test('is named after "Show who"', async () => {
    await renderResult(roster, WITH_PRO);

    await pressButton('Show who');

    expect(getAlertTexts()).toEqual([`${APART_WARNING}\nAbe, Mori`]);
  });

  test.each(['Hide names', 'Redo'])('is unnamed again after "%s"', async (buttonName) => {
    await renderResult(roster, WITH_PRO);
    await pressButton('Show who');

    await pressButton(buttonName);

    expect(getAlertTexts()).toContain(APART_WARNING);
  });

  test('is not named again by Undo', async () => {
    await renderResult(roster, WITH_PRO);
    await pressButtons('Show who', 'Abe', 'Ito');

    await pressButton('Undo');

    expect(getAlertTexts()).toEqual([APART_WARNING]);
  });

  test('adds no warning to shared text', async () => {
    const { sharing } = await renderResult(roster, WITH_PRO);

    await pressButtons('Show who', 'Share text');

    expect(sharing.shareText.mock.lastCall[0]).toMatch(/^【Team A】\w+, \w+\n【Team B】\w+, \w+$/);
  });

  test('adds no warning to the shared image', async () => {
    await renderResult(roster, WITH_PRO);

    await pressButtons('Show who', 'Share image');

    expect(getImageTexts().join('\n')).not.toMatch(/apart|Abe, Mori/);
  });
});

test('together groups that cannot all be packed get equal sizes and a warning', async () => {
  const groups = [
    buildGroup('together', ['P1', 'P2']),
    buildGroup('together', ['P3', 'P4']),
    buildGroup('together', ['P5', 'P6']),
  ];

  await renderResult(buildRoster(buildMembers(6), { groups }), WITH_PRO);

  expect(getTeamSizes()).toEqual([3, 3]);
  expect(getAlertTexts()).toEqual(['Some people set to stay together are on different teams.']);
});

describe('a manual swap', () => {
  const roster = buildRatedRoster({ groups: [buildGroup('apart', ['Abe', 'Sato'])] });

  test('adds a warning when it breaks a rule', async () => {
    await renderResult(roster, WITH_PRO);

    await pressButtons('Ito', 'Sato');

    expect(getAlertTexts()).toEqual([APART_WARNING]);
  });

  test('removes the warning when it meets the rule again', async () => {
    await renderResult(roster, WITH_PRO);
    await pressButtons('Ito', 'Sato');

    await pressButtons('Sato', 'Mori');

    expect(getAlertTexts()).toEqual([]);
  });

  test('names a tag that it makes uneven', async () => {
    const members = [
      buildMember('Abe', { tagIds: ['gk'] }),
      buildMember('Ito'),
      buildMember('Mori'),
      buildMember('Sato', { tagIds: ['gk'] }),
    ];
    const groups = [buildGroup('apart', ['Abe', 'Mori'])];
    const splitOptions = { avoidRecent: false, spreadTagIds: ['gk'] };
    await renderResult(buildRoster(members, { tags: [GK_TAG], groups, splitOptions }), WITH_PRO);

    await pressButtons('Ito', 'Sato');

    expect(getAlertTexts()).toEqual(['Not spread evenly: GK.']);
  });
});
