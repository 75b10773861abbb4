import { fireEvent, screen } from '@testing-library/react-native';

import { buildHistoryEntry, buildMembers, buildRoster } from '../builders';
import { advanceTime, restartApp } from '../renderApp';
import { buildRatedRoster, EVEN_TEAMS, NEXT_BEST_TEAMS, renderResult, renderRoster } from '../scenarios';
import { getAlertTexts, getButton, getHeadingTexts, getHistoryTeams, getImageTexts } from '../screenQueries';
import { enterText, finishImageLayout, pressButton, pressButtons, pressCheckbox } from '../userActions';

describe('Confirm', () => {
  test('reports the save', async () => {
    await renderResult(buildRatedRoster());

    await pressButton('Confirm');

    expect(getAlertTexts()).toEqual(['Saved to history']);
  });

  test('becomes a disabled "Confirmed"', async () => {
    await renderResult(buildRatedRoster());

    await pressButton('Confirm');

    expect(getButton('Confirmed')).toBeDisabled();
  });

  test.each([
    ['saves once when pressed twice', ['Confirm', 'Confirmed'], ['Abe, Ito', 'Mori, Sato']],
    ['updates its entry after a swap', ['Confirm', 'Ito', 'Sato', 'Confirm'], ['Abe, Sato', 'Ito, Mori']],
    [
      'starts a new entry after a Redo',
      ['Confirm', 'Redo', 'Confirm'],
      ['Abe, Ito', 'Abe, Sato', 'Ito, Mori', 'Mori, Sato'],
    ],
    ['is not implied by sharing', ['Share text'], []],
  ])('%s', async (_title, buttonNames, expectedTeams) => {
    await renderResult(buildRatedRoster());

    await pressButtons(...buttonNames);

    await pressButtons('Back', 'History');
    expect(getHistoryTeams()).toEqual(expectedTeams);
  });

  test('is needed again for a swap to be saved', async () => {
    await renderResult(buildRatedRoster());

    await pressButtons('Confirm', 'Ito', 'Sato');

    await pressButtons('Back', 'Discard', 'History');
    expect(getHistoryTeams()).toEqual(['Abe, Ito', 'Mori, Sato']);
  });

  test('updates its entry after a departure', async () => {
    await renderResult(buildRatedRoster());
    await pressButtons('Confirm', 'Who is here');
    await pressCheckbox('Ito');

    await pressButtons('Done', 'Confirm');

    await pressButtons('Back', 'History');
    expect(getHistoryTeams()).toEqual(['Abe', 'Mori, Sato']);
  });

  test('still holds after a Redo is undone', async () => {
    await renderResult(buildRatedRoster());

    await pressButtons('Confirm', 'Redo', 'Undo');

    expect(getButton('Confirmed')).toBeDisabled();
  });

  test('still holds after a Redo that finds no other split', async () => {
    await renderResult(buildRoster(buildMembers(2)));

    await pressButtons('Confirm', 'Redo');

    expect(getButton('Confirmed')).toBeDisabled();
  });

  test('survives a restart', async () => {
    const services = await renderResult(buildRatedRoster());
    await pressButton('Confirm');

    await restartApp(services);

    await pressButtons('Futsal', 'History');
    expect(getHistoryTeams()).toEqual(['Abe, Ito', 'Mori, Sato']);
  });
});

describe('History', () => {
  const newerEntry = buildHistoryEntry('newer', EVEN_TEAMS, new Date(2027, 0, 5, 18, 30).toISOString());
  const olderEntry = buildHistoryEntry('older', NEXT_BEST_TEAMS, new Date(2026, 11, 29, 9).toISOString());

  async function renderHistory(history) {
    const services = await renderRoster(buildRatedRoster({ history }));
    await pressButton('History');
    return services;
  }

  test('dates each split, the newest first', async () => {
    await renderResult(buildRatedRoster({ history: [newerEntry, olderEntry] }));

    await pressButtons('Confirm', 'Back', 'History');

    expect(getHeadingTexts()).toEqual([
      'History',
      'Today, 19:05',
      'Tue 5 Jan, 18:30',
      'Tue 29 Dec 2026, 09:00',
    ]);
  });

  test('keeps the name that a renamed member had', async () => {
    await renderResult(buildRatedRoster());
    await pressButtons('Confirm', 'Back', 'Edit Sato');
    await enterText('Name', 'Sato K');

    await pressButtons('Save', 'History');

    expect(getHistoryTeams()).toEqual(['Abe, Ito', 'Mori, Sato']);
  });

  test('deletes only the chosen split', async () => {
    await renderHistory([newerEntry, olderEntry]);
    await fireEvent.press(screen.getAllByRole('button', { name: 'Delete split' })[1]);
    await advanceTime();

    await pressButton('Delete');

    expect(getHeadingTexts()).toEqual(['History', 'Tue 5 Jan, 18:30']);
  });

  test('keeps a split whose deletion is cancelled', async () => {
    await renderHistory([newerEntry]);

    await pressButtons('Delete split', 'Cancel');

    expect(getHeadingTexts()).toEqual(['History', 'Tue 5 Jan, 18:30']);
  });

  test('shows the empty state after the last split is deleted', async () => {
    await renderHistory([newerEntry]);

    await pressButtons('Delete split', 'Delete');

    expect(getHeadingTexts()).toEqual(['History', 'No splits yet']);
  });

  test('shares a split again as text', async () => {
    const { sharing } = await renderHistory([newerEntry]);

    await pressButton('Share text');

    expect(sharing.shareText).toHaveBeenCalledWith('【Team A】Abe, Ito\n【Team B】Mori, Sato');
  });

  test('shares a split again as an image', async () => {
    const { sharing } = await renderHistory([newerEntry]);

    await pressButton('Share image');
    await finishImageLayout();

    expect(sharing.shareImage).toHaveBeenCalledTimes(1);
  });

  test('draws the image with the date and teams of the split', async () => {
    await renderHistory([newerEntry]);

    await pressButton('Share image');

    expect(getImageTexts().join('|')).toContain(
      'Futsal|Tue 5 Jan 2027 · 4 people|Team A|2 people|Abe|Ito|Team B|2 people|Mori|Sato',
    );
  });
});
