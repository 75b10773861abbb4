import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/storage/backup';
import { isRosterKey } from '@/storage/keys';

import { buildMembers, buildRoster, PURCHASED_PRO } from '../builders';
import { renderApp } from '../renderApp';
import { WITH_PRO } from '../scenarios';
import { getCheckbox, getRadio, getResultTeams } from '../screenQueries';
import { openResult, pressButton, pressButtons, pressRadio } from '../userActions';
import {
  buildPickedFile,
  CHESS,
  CORRUPT_TEXT,
  FUTSAL,
  FUTSAL_KEY,
  ROSTER_WITH_INVALID_REFERENCES,
  STORAGE_ERROR,
} from './sampleData';

const UNREADABLE_NOTE = /Rosters that could not be read are left out/;

async function openBackupScreen(options) {
  const services = await renderApp(options);
  await pressButtons('Settings', 'Backup and restore');
  return services;
}

async function pickFile(file, options) {
  const services = await openBackupScreen(options);
  services.filePicker.pickFile.mockResolvedValue(file);
  await pressButton('Restore from a file');
  return services;
}

const previewBackup = (rosters, options) => pickFile(buildPickedFile(serializeBackup(rosters)), options);

function readMemberCountByRosterName({ textByKey }) {
  const rosters = [...textByKey.keys()].filter(isRosterKey).map((key) => JSON.parse(textByKey.get(key)));
  return Object.fromEntries(rosters.map(({ name, members }) => [name, members.length]));
}

describe('export', () => {
  test('says first that the file includes skill ratings', async () => {
    const { sharing } = await openBackupScreen({ rosters: [FUTSAL] });

    await pressButton('Export a backup');

    expect(screen.getByText(/includes everyone’s skill ratings/)).not.toHaveTextContent(UNREADABLE_NOTE);
    expect(sharing.shareJson).not.toHaveBeenCalled();
  });

  test('says first that an unreadable roster is left out', async () => {
    await openBackupScreen({ rosters: [CHESS], textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

    await pressButton('Export a backup');

    expect(screen.getByText(UNREADABLE_NOTE)).toBeOnTheScreen();
  });

  test('names the file by date', async () => {
    const { sharing } = await openBackupScreen({ rosters: [FUTSAL, CHESS], entitlement: PURCHASED_PRO });

    await pressButtons('Export a backup', 'Export');

    const [[fileName]] = sharing.shareJson.mock.calls;
    expect(fileName).toBe('evensides-backup-2027-01-12.json');
  });

  test('shares every roster and no entitlement', async () => {
    const { sharing } = await openBackupScreen({ rosters: [FUTSAL, CHESS], entitlement: PURCHASED_PRO });

    await pressButtons('Export a backup', 'Export');

    const [[, json]] = sharing.shareJson.mock.calls;
    expect(JSON.parse(json)).toEqual({
      schemaVersion: 1,
      format: 'evensides-backup',
      exportedAt: expect.any(String),
      rosters: [FUTSAL, CHESS],
    });
  });
});

describe('restore', () => {
  test('previews the file before any write', async () => {
    const { storage } = await previewBackup([FUTSAL, CHESS], { rosters: [FUTSAL] });

    expect(screen.getByText('2 members · 0 saved splits')).toBeOnTheScreen();
    expect(screen.getByText('Already on this phone as “Futsal”')).toBeOnTheScreen();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test.each([
    ['Keep mine', 'Restore 1 roster', { Futsal: 4, Chess: 2 }],
    ['Replace', 'Restore 2 rosters', { Futsal: 9, Chess: 2 }],
    ['Keep both', 'Restore 2 rosters', { Futsal: 4, 'Futsal (2)': 9, Chess: 2 }],
  ])(
    'adds a missing roster and applies "%s" to an existing one',
    async (choice, buttonName, expectedCounts) => {
      const { storage } = await previewBackup([buildRoster(buildMembers(9)), CHESS], { rosters: [FUTSAL] });
      await pressRadio(choice);

      await pressButton(buttonName);

      expect(readMemberCountByRosterName(storage)).toEqual(expectedCounts);
    },
  );

  test('says when the stored copy of a roster is unreadable', async () => {
    await previewBackup([FUTSAL], { textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

    expect(screen.getByText('The copy on this phone could not be read')).toBeOnTheScreen();
  });

  test('keeps an unreadable roster by default', async () => {
    await previewBackup([FUTSAL], { textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

    expect(getRadio('Keep mine')).toBeChecked();
  });

  test('shows no message when the picker is cancelled', async () => {
    await pickFile(null);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    ['empty', buildPickedFile('\r\n'), /^That file is empty/],
    ['truncated', buildPickedFile(serializeBackup([FUTSAL]).slice(0, -20)), /^That backup is cut off/],
    ['foreign', buildPickedFile('{"habits":[]}'), /^That file is not an EvenSides backup/],
    ['newer', buildPickedFile('{"format":"evensides-backup","schemaVersion":2}'), /from a newer version/],
    [
      'damaged',
      buildPickedFile(serializeBackup([CHESS, { ...FUTSAL, name: '' }])),
      /has damaged roster data/,
    ],
    ['oversized', buildPickedFile(serializeBackup([FUTSAL]), 64_000_001), /^That file is over 64 MB/],
    ['unreadable', { byteCount: 1, readText: () => Promise.reject(STORAGE_ERROR) }, /could not be opened/],
  ])('names the cause and changes nothing when the file is %s', async (_kind, file, expectedMessage) => {
    const { storage } = await pickFile(file);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(storage.textByKey.size).toBe(0);
  });
});

describe('a restored roster whose ids repeat or name no record', () => {
  async function restoreRoster() {
    await previewBackup([ROSTER_WITH_INVALID_REFERENCES], WITH_PRO);
    await pressButtons('Restore 1 roster', 'Back', 'Back');
  }

  test('splits with every pro rule', async () => {
    await restoreRoster();

    await openResult();

    expect(getResultTeams().flat().sort()).toEqual(['P1', 'P2', 'P3', 'P4']);
  });

  test('shows its history', async () => {
    await restoreRoster();

    await pressButtons('Futsal', 'History');

    expect(screen.getByText('P1, P1, missing')).toBeOnTheScreen();
  });

  test('shows the tags of a member', async () => {
    await restoreRoster();

    await pressButtons('Futsal', 'Edit P4');

    expect(getCheckbox('GK')).toBeChecked();
  });
});
