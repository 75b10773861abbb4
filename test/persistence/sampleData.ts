import { range } from 'es-toolkit';

import { countUtf8Bytes, serializeValue } from '@/storage/serialization';

import { buildGroup, buildHistoryEntry, buildMember, buildMembers, buildRoster } from '../builders';

export const FUTSAL_KEY = 'evensides:roster:futsal';
export const CORRUPT_TEXT = '{"schemaVersion":1,"id":"fut';
export const STORAGE_ERROR = new Error('Storage operation failed');

export const FUTSAL = buildRoster(buildMembers(4));
export const CHESS = buildRoster(buildMembers(2), { id: 'chess', name: 'Chess' });

/** Every list of references has an id that repeats and an id that names no record. */
export const ROSTER_WITH_INVALID_REFERENCES = buildRoster(
  [...buildMembers(3), buildMember('P4', { tagIds: ['gk', 'gk', 'missing'] })],
  {
    tags: [{ id: 'gk', label: 'GK' }],
    groups: [buildGroup('apart', ['P1', 'P1', 'P2', 'missing']), buildGroup('together', ['P3', 'missing'])],
    splitOptions: { avoidRecent: true, spreadTagIds: ['gk', 'gk', 'missing'] },
    history: [buildHistoryEntry('entry', [['P1', 'P1', 'missing'], ['P1', 'P2'], []])],
  },
);

export function buildTags(tagCount: number) {
  return range(tagCount).map((index) => ({ id: `tag-${index}`, label: `Tag ${index}` }));
}

export function buildGroups(groupCount: number) {
  return range(groupCount).map((index) => ({
    ...buildGroup('together', ['P1', 'P2']),
    id: `group-${index}`,
  }));
}

/** Builds a roster whose stored value is exactly `byteCount` bytes, by padding its oldest history entry. */
export function buildRosterOfSize(byteCount: number, overrides = {}) {
  function buildPaddedRoster(padding: string) {
    const teams = [{ name: null, colorIndex: 0, memberIds: [padding], memberNames: ['P1'] }];
    const history = [
      buildHistoryEntry('newest', [['P1'], ['P2']]),
      { ...buildHistoryEntry('oldest', []), teams },
    ];
    return buildRoster(buildMembers(4), { history, ...overrides });
  }
  return buildPaddedRoster('x'.repeat(byteCount - countUtf8Bytes(serializeValue(buildPaddedRoster('')))));
}

/** Builds 40 rosters that take exactly 64 MB. */
export function buildFullDatabase() {
  return range(40).map((index) =>
    buildRosterOfSize(1_600_000, { id: `roster-${index}`, name: `Roster ${index}` }),
  );
}

export function buildPickedFile(text: string, byteCount = countUtf8Bytes(text)) {
  return { byteCount, readText: jest.fn().mockResolvedValue(text) };
}
