import { screen } from '@testing-library/react-native';

import { buildMembers, buildRoster, PURCHASED_PRO } from '../builders';
import { renderApp } from '../renderApp';
import { queryButton } from '../screenQueries';
import {
  enterText,
  openResult,
  openSplitSettings,
  pressButton,
  pressButtons,
  pressCheckbox,
} from '../userActions';
import {
  buildFullDatabase,
  buildGroups,
  buildRosterOfSize,
  buildTags,
  FUTSAL,
  FUTSAL_KEY,
} from './sampleData';

test('member 1,001 is refused', async () => {
  const { storage } = await renderApp({ rosters: [buildRoster(buildMembers(1000))] });
  await pressButtons('Futsal', 'Add');
  await enterText('Name', 'Sato');

  await pressButton('Save');

  expect(screen.getByText('A roster holds up to 1,000 members. Nothing was changed.')).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('tag 51 is refused', async () => {
  const { storage } = await renderApp({ rosters: [{ ...FUTSAL, tags: buildTags(50) }] });
  await pressButtons('Settings', 'Manage tags', 'New tag in Futsal');
  await enterText('Tag name', 'GK');

  await pressButton('Save');

  expect(screen.getByText(/^A roster holds up to 50 tags/)).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('group 101 is refused', async () => {
  const { storage } = await renderApp({
    rosters: [{ ...FUTSAL, groups: buildGroups(100) }],
    entitlement: PURCHASED_PRO,
  });
  await openSplitSettings();
  await pressButtons('Keep apart', 'New group');
  await pressCheckbox('P3');
  await pressCheckbox('P4');

  await pressButton('Save');

  expect(screen.getByText(/^A roster holds up to 100 groups/)).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a paste of 100,001 characters is refused', async () => {
  await renderApp({ rosters: [FUTSAL] });
  await pressButtons('Futsal', 'Paste names');

  await enterText('List of names', 'Sato\n'.padEnd(100_001, 'x'));

  expect(screen.getByText(/^That is more than 100,000 characters/)).toBeOnTheScreen();
  expect(queryButton('Add 1')).not.toBeOnTheScreen();
});

describe('a member that takes the roster past 1.8 MB', () => {
  async function saveExcessMember() {
    const services = await renderApp({ rosters: [buildRosterOfSize(1_800_000)] });
    await pressButtons('Futsal', 'Add');
    await enterText('Name', 'Sato');
    await pressButton('Save');
    return services;
  }

  test('is refused', async () => {
    const { storage } = await saveExcessMember();

    expect(screen.getByText(/^A roster holds up to 1.8 MB/)).toBeOnTheScreen();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('stays in the form', async () => {
    await saveExcessMember();

    await pressButton('OK');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sato');
  });
});

test('a roster that takes the database past 64 MB is refused', async () => {
  const { storage } = await renderApp({ rosters: buildFullDatabase() });
  await pressButton('New roster');
  await enterText('Roster name', 'Chess');

  await pressButton('Create');

  expect(screen.getByText(/^The app holds up to 64 MB/)).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalled();
});

describe('Confirm with a full history', () => {
  async function confirmWithFullHistory() {
    const { storage } = await renderApp({ rosters: [buildRosterOfSize(1_500_000)] });
    await openResult();
    await pressButton('Confirm');
    return storage;
  }

  const readHistoryIds = (storage) =>
    JSON.parse(storage.textByKey.get(FUTSAL_KEY)).history.map(({ id }) => id);

  test('offers to delete the oldest split', async () => {
    await confirmWithFullHistory();

    expect(screen.getByText(/the oldest split in this roster’s history has to be deleted/)).toBeOnTheScreen();
  });

  test('keeps the history when the offer is declined', async () => {
    const storage = await confirmWithFullHistory();

    await pressButton('Cancel');

    expect(readHistoryIds(storage)).toEqual(['newest', 'oldest']);
  });

  test('replaces the oldest split when the offer is accepted', async () => {
    const storage = await confirmWithFullHistory();

    await pressButton('Delete and save');

    expect(readHistoryIds(storage)).toEqual(['id-1', 'newest']);
  });
});
