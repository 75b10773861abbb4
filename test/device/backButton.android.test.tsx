import { screen } from '@testing-library/react-native';

import { mockBackButton } from '../deviceEvents';
import { buildRatedRoster, renderEditedMember, renderPastePreview, renderRoster } from '../scenarios';
import { getButton, getHeading, getHeadingTexts } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';

describe('Android Back', () => {
  test.each([
    ['closes a sheet', ['Split teams'], 'Futsal'],
    ['closes only the upper of two sheets', ['Edit Sato', 'New tag'], 'Edit member'],
    ['cancels a dialog and leaves its sheet open', ['Edit Sato', 'Delete'], 'Edit member'],
    ['cancels a dialog and stays on its screen', ['Back', 'Settings', 'Delete all data'], 'Settings'],
    ['returns from Result to the roster', ['Split teams', 'Split'], 'Futsal'],
  ])('%s', async (_title, buttonNames, expectedHeading) => {
    const pressBack = mockBackButton();
    await renderRoster(buildRatedRoster());
    await pressButtons(...buttonNames);

    await pressBack();

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    const pressBack = mockBackButton();
    await renderEditedMember();

    await pressBack();

    expect(getHeadingTexts()).toEqual(['Discard changes?']);
  });

  test('cancels the discard dialog', async () => {
    const pressBack = mockBackButton();
    await renderEditedMember();
    await pressButton('Close');

    await pressBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sato K');
  });

  test('returns from a name correction to the pasted list', async () => {
    const pressBack = mockBackButton();
    await renderPastePreview('Sato');
    await pressButton('Correct Sato');

    await pressBack();

    expect(getHeadingTexts()).toEqual(['Paste names']);
  });

  test('leaves Rate mode and stays in the roster', async () => {
    const pressBack = mockBackButton();
    await renderRoster(buildRatedRoster());
    await pressButton('Rate');

    await pressBack();

    expect(getButton('Split teams')).toBeOnTheScreen();
  });

  test('closes the search and stays in the roster', async () => {
    const pressBack = mockBackButton();
    await renderRoster(buildRatedRoster());
    await pressButton('Search');

    await pressBack();

    expect(getHeadingTexts()).toEqual(['Futsal']);
  });
});
