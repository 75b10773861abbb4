import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { parseBackup, serializeBackup } from '@/storage/backup';
import { serializeValue } from '@/storage/serialization';

import { mockAppState } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { getButton, queryButton } from '../screenQueries';
import { openResult, pressButton, pressButtons } from '../userActions';
import { CHESS, CORRUPT_TEXT, FUTSAL, FUTSAL_KEY, STORAGE_ERROR } from './sampleData';

const UNREADABLE_NOTICE = 'Some saved data could not be read. It has been left as it is.';

describe('unreadable data', () => {
  const textByKey = { [FUTSAL_KEY]: CORRUPT_TEXT };

  test.each([
    ['the empty state', [], 'Create your first roster'],
    ['the other rosters', [CHESS], 'Chess'],
  ])('has a notice beside %s', async (_content, rosters, buttonName) => {
    await renderApp({ rosters, textByKey });

    expect(screen.getByText(UNREADABLE_NOTICE)).toBeOnTheScreen();
    expect(getButton(buttonName)).toBeOnTheScreen();
  });

  test('is listed after a Retry that succeeds', async () => {
    const { storage } = await renderApp({ textByKey });
    storage.textByKey.set(FUTSAL_KEY, serializeValue(FUTSAL));

    await pressButton('Retry');

    expect(getButton('Futsal')).toBeOnTheScreen();
    expect(screen.queryByText(UNREADABLE_NOTICE)).not.toBeOnTheScreen();
  });

  test('is reported again after a Retry that fails', async () => {
    await renderApp({ textByKey });

    await pressButton('Retry');

    expect(screen.getByText(/^It still cannot be read/)).toBeOnTheScreen();
  });

  test('stays when Discard is cancelled', async () => {
    const { storage } = await renderApp({ textByKey });

    await pressButtons('Discard', 'Cancel');

    expect(storage.textByKey.get(FUTSAL_KEY)).toBe(CORRUPT_TEXT);
  });

  test('is removed when Discard is confirmed', async () => {
    const { storage } = await renderApp({ textByKey });

    await pressButtons('Discard', 'Discard');

    expect(storage.textByKey.has(FUTSAL_KEY)).toBe(false);
    expect(screen.queryByText(UNREADABLE_NOTICE)).not.toBeOnTheScreen();
  });

  test('cannot be discarded when the keys could not be listed', async () => {
    const services = await renderApp({ rosters: [FUTSAL] });
    services.storage.getAllKeys.mockRejectedValue(STORAGE_ERROR);

    await restartApp(services);

    expect(screen.getByText(UNREADABLE_NOTICE)).toBeOnTheScreen();
    expect(queryButton('Discard')).not.toBeOnTheScreen();
  });
});

describe('the snapshot', () => {
  const snapshotText = serializeBackup([FUTSAL, CHESS]);

  test('is written when the app goes to the background after a change', async () => {
    const suspendAppUntil = mockAppState();
    const { snapshotFile } = await renderApp({ rosters: [CHESS] });
    await pressButtons('Chess', 'Clear all');

    await suspendAppUntil(new Date());

    const [roster] = parseBackup(await snapshotFile.readText()).backup.rosters;
    expect(roster.members.map((member) => member.present)).toEqual([false, false]);
  });

  test('is offered with its contents when storage is empty', async () => {
    await renderApp({ snapshotText });

    expect(screen.getByText('Bring your rosters back?')).toBeOnTheScreen();
    expect(screen.getByText('4 members · 0 saved splits')).toBeOnTheScreen();
  });

  test('restores rosters that survive a restart', async () => {
    const services = await renderApp({ snapshotText });

    await pressButton('Restore 2 rosters');
    await restartApp(services);

    expect(screen.getAllByRole('button', { name: /^(Futsal|Chess)$/ })).toHaveLength(2);
  });

  test('is not offered again after a confirmed Do not restore', async () => {
    const services = await renderApp({ snapshotText });

    await pressButtons('Do not restore', 'Delete');
    await restartApp(services);

    expect(getButton('Create your first roster')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  /** Opens a Result screen that throws as it mounts. Returns the storage, and its contents at the throw. */
  async function openFailingScreen() {
    const { storage, device } = await renderApp({ rosters: [FUTSAL] });
    let textByKeyAtError;
    device.acquireWakeLock.mockImplementation(() => {
      textByKeyAtError = new Map(storage.textByKey);
      throw new Error('acquireWakeLock failed');
    });
    // React logs each error that a boundary catches.
    const logError = jest.mocked(console.error).mockImplementationOnce(noop);
    await openResult();
    logError.mockClear();
    return { storage, textByKeyAtError };
  }

  test('replaces a screen that throws', async () => {
    await openFailingScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('returns to the rosters', async () => {
    await openFailingScreen();

    await pressButton('Back to rosters');

    expect(getButton('Futsal')).toBeOnTheScreen();
  });

  test('leaves the stored data unchanged', async () => {
    const { storage, textByKeyAtError } = await openFailingScreen();

    await pressButton('Back to rosters');

    expect(storage.textByKey).toEqual(textByKeyAtError);
  });
});
