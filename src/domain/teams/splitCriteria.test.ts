import {
  buildGroup,
  buildHistoryEntry,
  buildMember,
  buildMembers,
  buildRoster,
} from '../../../test/builders';
import { getSplitCriteria, updateSplitOptions } from './splitCriteria';

const PRO_SPLIT = { usesProRules: true, historyEntryId: 'unconfirmed' };

const roster = buildRoster([...buildMembers(4), buildMember('Ito', { present: false })], {
  groups: [buildGroup('apart', ['P1', 'P2']), buildGroup('together', ['P3', 'P4'])],
  splitOptions: { avoidRecent: true, spreadTagIds: ['gk'] },
  history: ['P1', 'P2', 'P3', 'P4'].map((name, index) => buildHistoryEntry(`entry-${index}`, [[name]])),
});

test('absent members are left out', () => {
  expect(getSplitCriteria(roster, PRO_SPLIT).members.map(({ id }) => id)).toEqual(['P1', 'P2', 'P3', 'P4']);
});

test('saved groups and tags apply with pro', () => {
  expect(getSplitCriteria(roster, PRO_SPLIT)).toMatchObject({
    apartGroups: [['P1', 'P2']],
    togetherGroups: [['P3', 'P4']],
    spreadTagIds: ['gk'],
  });
});

test('saved rules are ignored without pro', () => {
  expect(getSplitCriteria(roster, { ...PRO_SPLIT, usesProRules: false })).toMatchObject({
    apartGroups: [],
    togetherGroups: [],
    spreadTagIds: [],
    recentSplits: [],
  });
});

test('only the newest three splits are recent', () => {
  expect(getSplitCriteria(roster, PRO_SPLIT).recentSplits).toEqual([[['P1']], [['P2']], [['P3']]]);
});

test('a confirmed split is not its own recent split', () => {
  expect(getSplitCriteria(roster, { ...PRO_SPLIT, historyEntryId: 'entry-0' }).recentSplits).toEqual([
    [['P2']],
    [['P3']],
    [['P4']],
  ]);
});

test('no split is recent while avoidRecent is off', () => {
  expect(
    getSplitCriteria(updateSplitOptions(roster, { avoidRecent: false }), PRO_SPLIT).recentSplits,
  ).toEqual([]);
});
