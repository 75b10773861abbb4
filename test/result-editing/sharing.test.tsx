import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildMember, buildMembers, buildRoster } from '../builders';
import { restartApp } from '../renderApp';
import { buildRatedRoster, renderResult } from '../scenarios';
import {
  getAlertTexts,
  getButton,
  getHeadingTexts,
  getImageTexts,
  getSortedTeams,
  queryButton,
} from '../screenQueries';
import { finishImageLayout, openResult, pressButton } from '../userActions';

const WITH_SKILL = { settings: { showSkillOnResult: true } };
const SKILL_PATTERN = /Skill \d|^\d+$/;
const SHARE_FAILURE = 'Could not share. Please try again.';

const getImageSkillTexts = () => getImageTexts().filter((text) => SKILL_PATTERN.test(text));

describe.each([
  ['by default', buildRatedRoster(), {}],
  ['by the roster while the setting is on', buildRatedRoster({ showSkill: false }), WITH_SKILL],
])('skill hidden %s', (_cause, roster, options) => {
  test('is in no text, accessibility label or hint', async () => {
    await renderResult(roster, options);

    expect(screen.queryAllByText(SKILL_PATTERN)).toEqual([]);
    expect(screen.queryAllByLabelText(SKILL_PATTERN)).toEqual([]);
    expect(screen.queryAllByHintText(SKILL_PATTERN)).toEqual([]);
  });

  test('is not in the image', async () => {
    await renderResult(roster, options);

    await pressButton('Share image');

    expect(getImageSkillTexts()).toEqual([]);
  });
});

describe('visible skill', () => {
  test('is in the accessibility label of each name', async () => {
    await renderResult(buildRatedRoster(), WITH_SKILL);

    expect(getSortedTeams().flat()).toEqual([
      'Abe, Skill 5',
      'Ito, Skill 1',
      'Mori, Skill 4',
      'Sato, Skill 2',
    ]);
  });

  test('is in the image', async () => {
    await renderResult(buildRatedRoster(), WITH_SKILL);

    await pressButton('Share image');

    expect(getImageSkillTexts().sort()).toEqual([
      '1',
      '2',
      '2 people · Skill 6',
      '2 people · Skill 6',
      '4',
      '5',
    ]);
  });

  test('is never in shared text', async () => {
    const { sharing } = await renderResult(buildRatedRoster(), WITH_SKILL);

    await pressButton('Share text');

    expect(sharing.shareText.mock.lastCall[0]).not.toMatch(/\d/);
  });
});

describe('the eye button', () => {
  test('is absent while the setting is off', async () => {
    await renderResult(buildRatedRoster());

    expect(queryButton(/^(Show|Hide) skill$/)).not.toBeOnTheScreen();
  });

  test('hides skill for the roster, also after a restart', async () => {
    const services = await renderResult(buildRatedRoster(), WITH_SKILL);
    await pressButton('Hide skill');

    await restartApp(services);

    await openResult();
    expect(screen.queryAllByText(SKILL_PATTERN)).toEqual([]);
  });

  test('shows hidden skill', async () => {
    await renderResult(buildRatedRoster({ showSkill: false }), WITH_SKILL);

    await pressButton('Show skill');

    expect(screen.getAllByText('2 people · Skill 6')).toHaveLength(2);
  });
});

describe('the share sheet', () => {
  test('opens once on a double tap', async () => {
    const { sharing } = await renderResult(buildRatedRoster());

    await fireEvent.press(getButton('Share text'));
    await pressButton('Share text');

    expect(sharing.shareText).toHaveBeenCalledTimes(1);
  });

  test('does not open before the image has its layout', async () => {
    const { sharing } = await renderResult(buildRatedRoster());

    await pressButton('Share image');

    expect(getButton('Share image')).toBeBusy();
    expect(sharing.shareImage).not.toHaveBeenCalled();
  });

  test('closes without a message, ready to share again', async () => {
    await renderResult(buildRatedRoster());

    await pressButton('Share image');
    await finishImageLayout();

    expect(getAlertTexts()).toEqual([]);
    expect(getButton('Share image')).toBeEnabled();
  });

  test('reports a failure to share text', async () => {
    const { sharing } = await renderResult(buildRatedRoster());
    sharing.shareText.mockRejectedValue(new Error('Share failed'));

    await pressButton('Share text');

    expect(getAlertTexts()).toEqual([SHARE_FAILURE]);
  });

  test('reports a failure to capture the image', async () => {
    const { sharing } = await renderResult(buildRatedRoster());
    sharing.shareImage.mockRejectedValue(new Error('Capture failed'));

    await pressButton('Share image');
    await finishImageLayout();

    expect(getAlertTexts()).toEqual([SHARE_FAILURE]);
  });
});

describe('a large image', () => {
  test('has every name of 30 teams of 4', async () => {
    await renderResult(buildRoster(buildMembers(120), { splitMode: 'perTeam', splitValue: 4 }));

    await pressButton('Share image');

    expect(getImageTexts().filter((text) => /^P\d+$/.test(text))).toHaveLength(120);
  });

  test('is refused for 1,000 long names', async () => {
    const members = range(1000).map((index) => buildMember(String(index).padEnd(30, '森')));
    await renderResult(buildRoster(members, { splitMode: 'perTeam', splitValue: 4 }));

    await pressButton('Share image');

    expect(getHeadingTexts()).toEqual(['Too many for one image']);
  });

  test('is replaced by text when its layout is too tall to capture', async () => {
    const { sharing } = await renderResult(buildRatedRoster());
    await pressButton('Share image');
    await finishImageLayout(5000);

    await pressButton('Share text');

    expect(sharing.shareText).toHaveBeenCalledTimes(1);
    expect(sharing.shareImage).not.toHaveBeenCalled();
  });
});
