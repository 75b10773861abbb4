import { screen } from '@testing-library/react-native';

import { buildMember, buildMembers, buildRoster } from '../builders';
import { renderApp } from '../renderApp';
import { buildRatedRoster, renderPastePreview } from '../scenarios';
import { getAlertTexts, getButton, getCheckboxLabels, getResultTeams, getSwitch } from '../screenQueries';
import {
  enterText,
  finishImageLayout,
  pasteFromClipboard,
  pressButton,
  pressButtons,
  pressCheckbox,
  pressSwitch,
} from '../userActions';

const ATTENDANCE_SWITCH = 'Only these people are here today';

const renderSignUp = (text) => renderPastePreview(text, buildRatedRoster());

describe('without the attendance switch', () => {
  test('a pasted member is greyed out and cannot be added again', async () => {
    await renderSignUp('Sato\nKato');

    expect(screen.getByText('Already in the roster')).toBeOnTheScreen();
    expect(getCheckboxLabels()).toEqual(['Kato']);
  });

  test('attendance stays as it was', async () => {
    await renderSignUp('Ueda\nKato');

    await pressButton('Add 1');

    expect(getCheckboxLabels({ checked: false })).toEqual(['Ueda is here']);
  });
});

describe('the attendance switch', () => {
  test('is off again for the next list', async () => {
    await renderSignUp('Sato\nUeda');
    await pressSwitch(ATTENDANCE_SWITCH);
    await pressButtons('Take attendance', 'Paste names');

    await enterText('List of names', 'Kato');

    expect(getSwitch(ATTENDANCE_SWITCH)).not.toBeChecked();
  });

  test.each([
    ['names the members it would mark absent', 'Sato\nIto', 'Will untick: Abe, Mori'],
    ['says when it would mark nobody absent', 'Abe\nIto\nMori\nSato', 'Nobody will be unticked.'],
  ])('%s', async (_title, text, expectedNotice) => {
    await renderSignUp(text);

    await pressSwitch(ATTENDANCE_SWITCH);

    expect(getAlertTexts()).toEqual([expectedNotice]);
  });

  test('names all of a long list after "Show all"', async () => {
    await renderPastePreview('Sato', buildRoster(buildMembers(14)));
    await pressSwitch(ATTENDANCE_SWITCH);

    await pressButton('Show all');

    expect(getAlertTexts()).toEqual([
      'Will untick: P1, P2, P3, P4, P5, P6, P7, P8, P9, P10, P11, P12, P13, P14',
    ]);
  });

  test('marks only the listed members and new names present', async () => {
    await renderSignUp('Sato\nUeda\nKato');
    await pressSwitch(ATTENDANCE_SWITCH);

    await pressButton('Add 1 and take attendance');

    expect(getCheckboxLabels({ checked: true })).toEqual(['Sato is here', 'Ueda is here', 'Kato is here']);
  });

  test.each([
    ['works when no name is new', 'sato\nＵＥＤＡ'],
    ['marks a member absent who is not coming', '1. Sato\n2. Ueda\n3. Ito ❌'],
    ['marks a member absent who is on the waiting list', '1. Sato\n2. Ueda\n\nWaiting list:\n1. Ito'],
    ['counts "Sato (GK)" as the member Sato', 'Sato (GK)\nUeda'],
  ])('%s', async (_title, text) => {
    await renderSignUp(text);
    await pressSwitch(ATTENDANCE_SWITCH);

    await pressButton('Take attendance');

    expect(getCheckboxLabels({ checked: true })).toEqual(['Sato is here', 'Ueda is here']);
  });

  test('lets a listed member be deselected in the preview', async () => {
    await renderSignUp('Abe\nIto\nMori\nSato');
    await pressSwitch(ATTENDANCE_SWITCH);

    await pressCheckbox('Ito');

    expect(getAlertTexts()).toEqual(['Will untick: Ito']);
  });
});

describe('"Sato (GK)"', () => {
  test('is shown as the member Sato', async () => {
    await renderSignUp('Sato (GK)');

    expect(screen.getByText('Same person as Sato')).toBeOnTheScreen();
  });

  test.each([
    ['alone', 'Sato (GK)'],
    ['after Sato', 'Sato\nSato (GK)'],
  ])('listed %s becomes a new member after "Someone else"', async (_position, text) => {
    await renderPastePreview(text, buildRoster([buildMember('Sato')]));

    await pressButtons('Sato (GK) is someone else', 'Add 1');

    expect(getCheckboxLabels()).toEqual(['Sato is here', 'Sato (GK) is here']);
  });
});

test('a regular week takes 9 taps from the home screen to a confirmed, shared image', async () => {
  const services = await renderApp({ rosters: [buildRatedRoster()] });

  await pressButtons('Futsal', 'Paste names');
  await pasteFromClipboard(services, 'Tuesday futsal\n\n1. Abe\n2. Sato (GK)\n3. Ueda\n4. Kato');
  await pressSwitch(ATTENDANCE_SWITCH);
  await pressButtons('Add 1 and take attendance', 'Split teams', 'Split', 'Confirm', 'Share image');
  await finishImageLayout();

  expect(getResultTeams().flat().sort()).toEqual(['Abe', 'Kato', 'Sato', 'Ueda']);
  expect(getButton('Confirmed')).toBeOnTheScreen();
  expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
});

test('a list of only absentees says why it cannot take attendance', async () => {
  await renderSignUp('Out: Sato');

  await pressSwitch(ATTENDANCE_SWITCH);

  expect(getAlertTexts()).toEqual([
    'Nobody in this list is coming. Paste the people who are, or tick them below.',
  ]);
});
