import { deleteHistoryEntry } from '@/domain/roster/history';
import { createRestorePlan } from '@/domain/roster/restorePlan';
import { pickBackup, serializeBackup } from '@/storage/backup';

import { buildMembers } from '../builders';
import {
  buildFullDatabase,
  buildGroups,
  buildPickedFile,
  buildRosterOfSize,
  buildTags,
  CHESS,
  FUTSAL,
} from './sampleData';
import { getRosterNames, renameRoster, startStore } from './storeHelpers';

describe.each([
  {
    limit: 'memberCount',
    maximum: 1000,
    buildSizedRoster: (count) => ({ ...FUTSAL, members: buildMembers(count) }),
  },
  { limit: 'tagCount', maximum: 50, buildSizedRoster: (count) => ({ ...FUTSAL, tags: buildTags(count) }) },
  {
    limit: 'groupCount',
    maximum: 100,
    buildSizedRoster: (count) => ({ ...FUTSAL, groups: buildGroups(count) }),
  },
  { limit: 'rosterSize', maximum: 1_800_000, buildSizedRoster: buildRosterOfSize },
])('$limit', ({ limit, maximum, buildSizedRoster }) => {
  test(`a roster at ${maximum} is saved and loads again`, async () => {
    const { actions, textByKey } = await startStore();

    actions.saveRosters([buildSizedRoster(maximum)]);
    await actions.flushWrites();

    const { store } = await startStore({ textByKey: Object.fromEntries(textByKey) });
    expect(getRosterNames(store)).toEqual(['Futsal']);
  });

  test(`an edit to ${maximum + 1} is refused and changes nothing`, async () => {
    const { services, store, actions } = await startStore({ rosters: [FUTSAL] });

    const exceededLimit = actions.editRoster('futsal', () => buildSizedRoster(maximum + 1));
    await actions.flushWrites();

    expect(exceededLimit).toBe(limit);
    expect(store.getState().rosters).toEqual([FUTSAL]);
    expect(services.storage.setItem).not.toHaveBeenCalled();
  });
});

test('the roster size counts UTF-8 bytes, not characters', async () => {
  const { store } = await startStore({ rosters: [buildRosterOfSize(1_800_000)] });

  expect(renameRoster(store, 'futsal', 'フットサル')).toBe('rosterSize');
});

test('a restore with one oversized roster adds none', async () => {
  const { store, actions } = await startStore();

  actions.restoreRosters(createRestorePlan([CHESS, buildRosterOfSize(1_800_001)], []));

  expect(getRosterNames(store)).toEqual([]);
});

describe('a database of 64 MB', () => {
  const rosters = buildFullDatabase();

  test('refuses one more byte', async () => {
    const { store } = await startStore({ rosters });

    expect(renameRoster(store, 'roster-0', 'Roster 00')).toBe('databaseSize');
  });

  test('accepts a new roster after a split is deleted', async () => {
    const { actions } = await startStore({ rosters });
    actions.editRoster('roster-0', (roster) => deleteHistoryEntry(roster, 'oldest'));

    expect(actions.saveRosters([CHESS])).toBeNull();
  });

  test('exports a file that restores', async () => {
    const { services, store, actions } = await startStore({ settings: {}, entitlement: {} });
    services.filePicker.pickFile.mockResolvedValue(buildPickedFile(serializeBackup(rosters)));
    const { backup } = await pickBackup(services.filePicker);

    actions.restoreRosters(createRestorePlan(backup.rosters, []));

    expect(getRosterNames(store)).toHaveLength(40);
  });
});

describe('Confirm', () => {
  test.each([
    [1_499_000, []],
    [1_500_000, ['oldest']],
  ])('on a roster of %i bytes offers to delete %j', async (byteCount, expectedIds) => {
    const { actions } = await startStore({ rosters: [buildRosterOfSize(byteCount)] });
    actions.startSplit('futsal');

    expect(actions.findHistoryOverflow('futsal')).toEqual(expectedIds);
  });

  test('deletes no history by default', async () => {
    const { store, actions } = await startStore({ rosters: [buildRosterOfSize(1_500_000)] });
    actions.startSplit('futsal');

    actions.confirmSplit('futsal');

    expect(store.getState().rosters[0].history.map((entry) => entry.id)).toEqual([
      'id-1',
      'newest',
      'oldest',
    ]);
  });
});
