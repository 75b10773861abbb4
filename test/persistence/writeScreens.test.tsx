import { screen } from '@testing-library/react-native';

import { PURCHASED_PRO } from '../builders';
import { renderApp, restartApp } from '../renderApp';
import { getButton } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';
import { FUTSAL, FUTSAL_KEY, STORAGE_ERROR } from './sampleData';

const SAVE_FAILURE_NOTICE = /^Your latest changes are not saved yet/;

describe('a failed save', () => {
  async function renderWithFailedSave() {
    const services = await renderApp({ rosters: [FUTSAL] });
    services.storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);
    await pressButtons('Futsal', 'Clear all');
    return services;
  }

  test('is reported', async () => {
    await renderWithFailedSave();

    expect(screen.getByText(SAVE_FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('keeps the change on screen', async () => {
    await renderWithFailedSave();

    expect(screen.getByText('Present: 0 / 4')).toBeOnTheScreen();
  });

  test('stays visible on another screen', async () => {
    await renderWithFailedSave();

    await pressButton('Back');

    expect(screen.getByText(SAVE_FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('stays visible after a Retry that fails', async () => {
    const { storage } = await renderWithFailedSave();
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    await pressButton('Retry');

    expect(screen.getByText(SAVE_FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('is no longer shown after a Retry that succeeds', async () => {
    await renderWithFailedSave();

    await pressButton('Retry');

    expect(screen.queryByText(SAVE_FAILURE_NOTICE)).not.toBeOnTheScreen();
  });

  test('survives a restart after Retry', async () => {
    const services = await renderWithFailedSave();
    await pressButton('Retry');

    await restartApp(services);
    await pressButton('Futsal');

    expect(screen.getByText('Present: 0 / 4')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function openDeleteDialog() {
    const services = await renderApp({ rosters: [FUTSAL], entitlement: PURCHASED_PRO });
    await pressButtons('Settings', 'Delete all data');
    return services;
  }

  test('says first how to get bought pro back', async () => {
    await openDeleteDialog();

    expect(screen.getByText(/“Restore purchase” brings it back/)).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    const { storage } = await openDeleteDialog();

    await pressButton('Cancel');

    expect([...storage.textByKey.keys()]).toEqual([FUTSAL_KEY, 'evensides:entitlement']);
  });

  test('returns to the first-run screen', async () => {
    await openDeleteDialog();

    await pressButton('Delete all');

    expect(getButton('Create your first roster')).toBeOnTheScreen();
  });

  test('removes every key', async () => {
    const { storage } = await openDeleteDialog();

    await pressButton('Delete all');

    expect([...storage.textByKey.keys()]).toEqual([]);
  });

  test('reports a file that could not be deleted', async () => {
    const { sharing } = await openDeleteDialog();
    sharing.deleteFiles.mockRejectedValue(STORAGE_ERROR);

    await pressButton('Delete all');

    expect(screen.getByText('Some data could not be deleted. Please try again.')).toBeOnTheScreen();
  });
});
