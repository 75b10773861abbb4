import { fireEvent, screen } from '@testing-library/react-native';

import { buildRatedRoster, GK_TAG, renderEditedMember, renderRoster } from '../scenarios';
import { getButton, getHeadingTexts } from '../screenQueries';
import { enterText, pressButton, pressButtons, pressCheckbox, pressRadio } from '../userActions';

describe('closing a sheet', () => {
  test('shows no dialog when nothing changed', async () => {
    await renderRoster(buildRatedRoster());

    await pressButtons('Edit Sato', 'Close');

    expect(getHeadingTexts()).toEqual(['Futsal']);
  });

  test.each([
    ['a typed name', 'Add', () => enterText('Name', 'Kato')],
    ['a changed skill', 'Edit Sato', () => pressRadio('Skill: 5')],
    ['a changed tag', 'Edit Sato', () => pressCheckbox('GK')],
    ['a pasted list', 'Paste names', () => enterText('List of names', 'Kato')],
  ])('asks before it discards %s', async (_change, buttonName, makeChange) => {
    await renderRoster(buildRatedRoster({ tags: [GK_TAG] }));
    await pressButton(buttonName);
    await makeChange();

    await pressButton('Close');

    expect(getHeadingTexts()).toEqual(['Discard changes?']);
  });

  test('Cancel keeps the typed text', async () => {
    await renderEditedMember();

    await pressButtons('Close', 'Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sato K');
  });

  test('Discard saves nothing', async () => {
    await renderEditedMember();

    await pressButtons('Close', 'Discard');

    expect(getButton('Edit Sato')).toBeOnTheScreen();
  });

  test("VoiceOver's escape gesture asks too", async () => {
    await renderEditedMember();
    const [modalLayer] = screen.container.queryAll(({ props }) => props.onAccessibilityEscape !== undefined);

    await fireEvent(modalLayer, 'accessibilityEscape');

    expect(getHeadingTexts()).toEqual(['Discard changes?']);
  });
});
