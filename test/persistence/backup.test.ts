import { createRestorePlan } from '@/domain/roster/restorePlan';
import { parseBackup, pickBackup, serializeBackup } from '@/storage/backup';

import { buildGroup, buildHistoryEntry, buildMember, buildRoster } from '../builders';
import backupFixture from '../fixtures/v1/backup.json';
import { createTestServices } from '../testServices';
import {
  buildPickedFile,
  CHESS,
  CORRUPT_TEXT,
  FUTSAL,
  FUTSAL_KEY,
  ROSTER_WITH_INVALID_REFERENCES,
  STORAGE_ERROR,
} from './sampleData';
import { getRosterNames, loadStore, startStore } from './storeHelpers';

const backupText = JSON.stringify(backupFixture);
const indentedText = JSON.stringify(backupFixture, null, 2);

describe('a backup file', () => {
  test('restores every field of every roster on a new phone', async () => {
    const { services, actions } = await startStore();
    const { backup } = parseBackup(serializeBackup(backupFixture.rosters));

    actions.restoreRosters(createRestorePlan(backup.rosters, []));
    await actions.flushWrites();

    expect((await loadStore(services)).getState().rosters).toEqual(backupFixture.rosters);
  });

  test.each([
    ['a byte order mark', `\uFEFF${backupText}`],
    ['indentation', indentedText],
    ['CRLF line endings', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ])('parses the same when re-saved with %s', (_change, text) => {
    expect(parseBackup(text).backup?.rosters).toEqual(backupFixture.rosters);
  });

  test('imports no entitlement', () => {
    const text = JSON.stringify({ ...backupFixture, entitlement: { purchasedPro: true } });

    expect(Object.keys(parseBackup(text).backup)).toEqual(['exportedAt', 'rosters']);
  });

  test('loses references that repeat or name no record', () => {
    const [roster] = parseBackup(serializeBackup([ROSTER_WITH_INVALID_REFERENCES])).backup.rosters;

    expect(roster.members[3].tagIds).toEqual(['gk']);
    expect(roster.groups.map((group) => group.memberIds)).toEqual([['P1', 'P2']]);
    expect(roster.splitOptions.spreadTagIds).toEqual(['gk']);
  });

  test.each([
    ['members', buildMember('Sato')],
    ['tags', { id: 'gk', label: 'GK' }],
    ['groups', buildGroup('apart', ['P1', 'P2'])],
    ['history', buildHistoryEntry('entry', [['P1'], ['P2']])],
  ])('is invalid when an id repeats in %s', (field, record) => {
    expect(parseBackup(serializeBackup([{ ...FUTSAL, [field]: [record, record] }])).error).toBe('invalid');
  });

  test('is invalid when a roster id repeats', () => {
    expect(parseBackup(serializeBackup([FUTSAL, FUTSAL])).error).toBe('invalid');
  });

  test('is invalid as a whole when its last roster is damaged', () => {
    const text = serializeBackup([CHESS, buildRoster([buildMember('Sato', { skill: 6 })])]);

    expect(parseBackup(text)).toEqual({ error: 'invalid' });
  });

  test.each([
    ['a download page that names the backup', '<title>evensides-backup-2027-01-12.json</title>'],
    ['UTF-16 text', Buffer.from(`\uFEFF${backupText}`, 'utf16le').toString('utf8')],
    ['JSON null', 'null'],
  ])('is foreign when it holds %s', (_content, text) => {
    expect(parseBackup(text)).toEqual({ error: 'foreign' });
  });

  test('is not read into memory when it is over 64 MB', async () => {
    const { filePicker } = createTestServices();
    const file = buildPickedFile(backupText, 64_000_001);
    filePicker.pickFile.mockResolvedValue(file);

    await pickBackup(filePicker);

    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe('a restore', () => {
  const backupRoster = { ...FUTSAL, name: 'From backup' };

  test.each(['keepExisting', 'keepBoth'])(
    'with %s leaves an unreadable roster byte-identical',
    async (choice) => {
      const { actions, textByKey } = await startStore({ textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

      actions.restoreRosters([{ roster: backupRoster, choice }]);
      await actions.flushWrites();

      expect(textByKey.get(FUTSAL_KEY)).toBe(CORRUPT_TEXT);
    },
  );

  test('with replace makes an unreadable roster readable', async () => {
    const { services, store, actions } = await startStore({ textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

    actions.restoreRosters([{ roster: backupRoster, choice: 'replace' }]);
    await actions.flushWrites();

    expect(store.getState().unreadableData.valueCount).toBe(0);
    expect(getRosterNames(await loadStore(services))).toEqual(['From backup']);
  });

  test('overwrites no stored roster while the keys cannot be listed', async () => {
    const services = createTestServices({ rosters: [FUTSAL] });
    services.storage.getAllKeys.mockRejectedValueOnce(STORAGE_ERROR);
    const { actions } = await loadStore(services);

    actions.restoreRosters(createRestorePlan([backupRoster], []));
    await actions.flushWrites();

    expect(getRosterNames(await loadStore(services))).toEqual(['From backup', 'Futsal']);
  });

  test('overwrites no roster that loaded after the preview', async () => {
    const plan = createRestorePlan([backupRoster], []);
    const { store, actions } = await startStore({ rosters: [FUTSAL] });

    actions.restoreRosters(plan);

    expect(getRosterNames(store)).toEqual(['From backup', 'Futsal']);
  });
});
