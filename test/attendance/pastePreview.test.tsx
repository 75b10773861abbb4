import { act, within } from '@testing-library/react-native';
import * as clipboard from 'expo-clipboard';

import { buildMember, buildRoster } from '../builders';
import { restartApp } from '../renderApp';
import { renderPastePreview, renderPasteSheet } from '../scenarios';
import { getAlertTexts, getButton, getCheckbox, getCheckboxLabels, getHeadingTexts } from '../screenQueries';
import { enterText, pasteFromClipboard, pressButton, pressButtons, pressCheckbox } from '../userActions';

jest.mock('expo-clipboard', () => ({
  __esModule: true,
  isPasteButtonAvailable: false,
  ClipboardPasteButton: jest.fn(() => null),
}));

const LONG_LINE = 'Please bring both a light and a dark shirt';
const TOO_LONG_MESSAGE = 'That is more than 100,000 characters. Paste a shorter list.';

describe('a skipped line', () => {
  test.each([
    ['Looks like a title', 'Tuesday futsal', 'Tuesday futsal\n\n1. Mira\n2. Jonas'],
    ['Looks like a heading', 'Keepers:', 'Keepers:\n1. Mira\n2. Jonas'],
    ['Listed twice', 'MIRA', 'Mira\nJonas\nMIRA'],
    ['On the waiting list', 'Tariq', '1. Mira\n2. Jonas\n\nWaiting list:\n1. Tariq'],
    ['Marked as not coming', 'Jonas', '1. Mira ✅\n2. Jonas ❌'],
    ['Too long for a name', LONG_LINE, `Mira\n${LONG_LINE}\nJonas`],
  ])('is deselected with the reason "%s"', async (expectedReason, rowName, text) => {
    await renderPastePreview(text);

    expect(getCheckbox(rowName)).not.toBeChecked();
    expect(within(getCheckbox(rowName)).getByText(expectedReason)).toBeOnTheScreen();
  });

  test('is added once it is selected', async () => {
    await renderPastePreview('1. Mira\n\nWaiting list:\n1. Tariq');
    await pressCheckbox('Tariq');

    await pressButton('Add 2');

    expect(getCheckboxLabels()).toEqual(['Mira is here', 'Tariq is here']);
  });

  test('is stored as a valid name when it had tabs', async () => {
    const services = await renderPastePreview('No.\tName\n1\tMira\n2\tJonas');
    await pressCheckbox('No. Name');
    await pressButton('Add 3');

    await restartApp(services);

    await pressButton('Futsal');
    expect(getCheckboxLabels()).toEqual(['Mira is here', 'Jonas is here', 'No. Name is here']);
  });

  test.each([
    ['a duplicate', 'MIRA'],
    ['an overlong name', LONG_LINE],
  ])('asks for a correction when %s is selected', async (_kind, rowName) => {
    await renderPastePreview(`Mira\n${rowName}\nJonas`);

    await pressCheckbox(rowName);

    expect(getHeadingTexts()).toEqual(['Correct name']);
  });
});

test('a deselected name is not added', async () => {
  await renderPastePreview('Sato, Ito、森');
  await pressCheckbox('Ito');

  await pressButton('Add 2');

  expect(getCheckboxLabels()).toEqual(['Sato is here', '森 is here']);
});

test('a row stays deselected when another line is typed above it', async () => {
  await renderPastePreview('Sato\nIto');
  await pressCheckbox('Ito');

  await enterText('List of names', 'Mori\nSato\nIto');

  expect(getCheckboxLabels({ checked: false })).toEqual(['Ito']);
});

describe('a correction', () => {
  test('turns a second Sato into "Sato K"', async () => {
    await renderPastePreview('Sato\nsato');
    await pressButton('Correct sato');
    await enterText('Name', 'Sato K');

    await pressButtons('Save', 'Add 2');

    expect(getCheckboxLabels()).toEqual(['Sato is here', 'Sato K is here']);
  });

  test("turns a member's name into a new person", async () => {
    await renderPastePreview('Sato', buildRoster([buildMember('Sato')]));
    await pressButton('Correct Sato');
    await enterText('Name', 'Sato K');

    await pressButtons('Save', 'Add 1');

    expect(getCheckboxLabels()).toEqual(['Sato is here', 'Sato K is here']);
  });

  test('cannot duplicate another selected row', async () => {
    await renderPastePreview('Sato\nIto');
    await pressButton('Correct Ito');
    await enterText('Name', 'Sato');

    await pressButton('Save');

    expect(getAlertTexts()).toEqual(['That name is already in use.']);
  });
});

describe('"Paste from clipboard"', () => {
  test('does not read the clipboard before it is pressed', async () => {
    const { device } = await renderPasteSheet();

    expect(device.readClipboardText).not.toHaveBeenCalled();
  });

  test('previews the list in one tap', async () => {
    const services = await renderPasteSheet();

    await pasteFromClipboard(services, '①佐藤\n２．伊藤');

    expect(getCheckboxLabels({ checked: true })).toEqual(['佐藤', '伊藤']);
  });

  test.each([
    ['no text', ' \n', 'There is no text on the clipboard. Copy your list first.'],
    ['over 100,000 characters', 'x'.repeat(100_001), TOO_LONG_MESSAGE],
  ])('explains a clipboard with %s', async (_content, text, expectedError) => {
    const services = await renderPasteSheet();

    await pasteFromClipboard(services, text);

    expect(getAlertTexts()).toEqual([expectedError]);
  });
});

describe("the system's paste button on iOS", () => {
  beforeEach(() => {
    jest.replaceProperty(clipboard, 'isPasteButtonAvailable', true);
  });
  afterEach(() => {
    jest.replaceProperty(clipboard, 'isPasteButtonAvailable', false);
  });

  test('previews the list without the clipboard read that asks for permission', async () => {
    const { device } = await renderPasteSheet();
    const [{ onPress }] = jest.mocked(clipboard.ClipboardPasteButton).mock.lastCall;

    await act(() => onPress({ type: 'text', text: 'Sato, Ito' }));

    expect(getCheckboxLabels()).toEqual(['Sato', 'Ito']);
    expect(device.readClipboardText).not.toHaveBeenCalled();
  });
});

describe('the field', () => {
  test('takes 100,000 characters', async () => {
    await renderPastePreview('Sato\n'.padEnd(100_000, 'x'));

    expect(getButton('Add 1')).toBeEnabled();
  });

  test('refuses 100,001 characters', async () => {
    await renderPastePreview('Sato\n'.padEnd(100_001, 'x'));

    expect(getAlertTexts()).toEqual([TOO_LONG_MESSAGE]);
    expect(getButton('Add 0')).toBeDisabled();
  });
});
