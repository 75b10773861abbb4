import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { buildHistoryEntry, buildMember, buildMembers, buildRoster } from '../builders';
import { renderApp, restartApp } from '../renderApp';
import { buildRatedRoster, renderPastePreview, renderRoster } from '../scenarios';
import { getAlertTexts, getButton, getButtonHint, getHeadingTexts, getRadio } from '../screenQueries';
import { pressButton, pressButtons, pressRadio, pressSwitch } from '../userActions';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const IN_JAPANESE = { settings: { language: 'ja' } };

function setDeviceLanguages(languageCodes) {
  jest.mocked(useLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

beforeEach(() => setDeviceLanguages(['en']));

describe('the language', () => {
  test.each([
    ["is the phone's first supported one", ['fr', 'ja', 'en'], '最初の名簿を作成'],
    ['is English when the phone has no supported one', ['fr'], 'Create your first roster'],
  ])('%s', async (_title, languageCodes, expectedLabel) => {
    setDeviceLanguages(languageCodes);

    await renderApp();

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('changes without leaving Settings', async () => {
    await renderApp();
    await pressButtons('Settings', 'Language');

    await pressRadio('日本語');

    expect(getHeadingTexts()).toEqual(['設定', 'チーム分け', '表示', 'データ']);
  });

  test('survives a restart', async () => {
    const services = await renderApp();
    await pressButtons('Settings', 'Language');
    await pressRadio('日本語');

    await restartApp(services);

    expect(getButton('最初の名簿を作成')).toBeOnTheScreen();
  });
});

describe('in Japanese', () => {
  const timestamp = new Date(2027, 0, 5, 18, 30).toISOString();
  const roster = buildRatedRoster({
    lastUsedAt: timestamp,
    history: [buildHistoryEntry('split', [['佐藤', '伊藤'], ['森']], timestamp)],
  });

  test('the roster list shows the member count and date', async () => {
    await renderApp({ rosters: [roster], ...IN_JAPANESE });

    expect(getButtonHint('Futsal')).toBe('5人・最終使用 1月5日');
  });

  test.each([
    ['the roster', [], '出席：4 / 5'],
    ['Split settings', ['チーム分け'], '2人×2チーム'],
    ['Result', ['チーム分け', '分ける'], '4人・2チーム'],
    ['History', ['履歴'], '1月5日(火) 18:30'],
    ['the Unlock sheet', ['戻る', 'Proを使う', '広告を見る'], '明日 19:05まで有効です。'],
  ])('%s is translated', async (_screenName, buttonNames, expectedText) => {
    await renderRoster(roster, IN_JAPANESE);

    await pressButtons(...buttonNames);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shared text has Japanese team names', async () => {
    const { sharing } = await renderRoster(roster, IN_JAPANESE);

    await pressButtons('履歴', 'テキストで共有');

    expect(sharing.shareText).toHaveBeenCalledWith('【チームA】佐藤, 伊藤\n【チームB】森');
  });
});

describe("users' text stays text", () => {
  test.each(['{{count}}', '{{name}}', '$t(common.ok)', '<b>', "O'Neil & $&"])(
    '%s in a dialog title',
    async (name) => {
      await renderRoster(buildRoster([buildMember(name)]));

      await pressButtons(`Edit ${name}`, 'Delete');

      expect(getHeadingTexts()).toEqual([`Delete “${name}”?`]);
    },
  );

  test('$t(common.ok) in a message with two values', async () => {
    await renderRoster(buildRoster([buildMember('$t(common.ok)')]));

    await pressButton('Rate');

    expect(getRadio('$t(common.ok): 3')).toBeChecked();
  });

  test('{{count}} in a message that also has a count', async () => {
    await renderPastePreview('Sato', buildRoster([buildMember('{{count}}'), ...buildMembers(13)]));

    await pressSwitch('Only these people are here today');

    expect(getAlertTexts()).toEqual([
      'Will untick: {{count}}, P1, P2, P3, P4, P5, P6, P7, P8, P9, P10, P11 and 2 more',
    ]);
  });
});
