import dayjs from 'dayjs';
import { chunk, range } from 'es-toolkit';

import { createHistoryTeams } from '@/domain/roster/history';
import { setAttendance } from '@/domain/roster/members';
import type { ConstraintGroup, GroupKind, Roster } from '@/domain/roster/types';
import { setTeamStyle } from '@/domain/teams/teamStyles';

import { createSampleRoster, createSampleRosters } from '../../dev/sampleRosters';

const [sampleFutsal, sampleClass, sampleSportsDay] = createSampleRosters();

export const SCENE_TIME = dayjs().hour(19).minute(5).second(0);
export const AD_PRO = { proUntil: SCENE_TIME.add(1, 'day').toISOString(), purchasedPro: false };
export const PURCHASED_PRO = { proUntil: null, purchasedPro: true };

export const CLASS = sampleClass;
export const SPORTS_DAY = sampleSportsDay;
export const SCHOOL: Roster = {
  ...createSampleRoster(
    'school',
    'Whole school',
    range(1000).map((index) => `Pupil ${index + 1}`),
    [],
  ),
  splitMode: 'perTeam',
  splitValue: 2,
};
export const EMPTY = createSampleRoster('empty', 'Volleyball Club', [], []);

export const FUTSAL: Roster = {
  ...setAttendance(sampleFutsal, (id) => id !== 'member-3' && id !== 'member-8'),
  lastUsedAt: SCENE_TIME.toISOString(),
  splitValue: 3,
};

export function createSmallRoster(memberCount: number): Roster {
  const names = sampleFutsal.members.slice(0, memberCount).map((member) => member.name);
  return createSampleRoster('small', sampleFutsal.name, names, []);
}

export function createGroup(kind: GroupKind, memberIndexes: number[]): ConstraintGroup {
  return {
    id: kind + memberIndexes.join(),
    kind,
    memberIds: memberIndexes.map((index) => `member-${index}`),
  };
}

export const FUTSAL_WITH_RULES: Roster = {
  ...FUTSAL,
  groups: [createGroup('apart', [0, 6]), createGroup('together', [7, 9])],
  splitOptions: { avoidRecent: true, spreadTagIds: ['tag-0'] },
};

const LONG_MEMBER_NAMES = [
  'Maximiliana Featherstonehaughs',
  '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末食う',
  'W'.repeat(30),
  'Jo ⚽🔥 Striker',
  'Al',
  'Jean-Baptiste de la Fontainbeu',
  'Christopher Lee',
  'Bo',
];
const MANY_TAG_LABELS = [
  'Goalkeeper only',
  'Left-footed',
  'キャプテン候補',
  'New',
  'U12',
  'Driver',
  'First aid',
];
const longRoster = createSampleRoster(
  'long',
  'Wednesday Evening Walking Club',
  LONG_MEMBER_NAMES,
  MANY_TAG_LABELS,
);
longRoster.members[0].tagIds = longRoster.tags.map((tag) => tag.id);

export const LONG_NAMES = setTeamStyle(longRoster, 0, {
  name: 'The Magnificent Wednesday Owls',
  colorIndex: 4,
});

export function addWeeklyHistory(roster: Roster, teamSizes: number[]): Roster {
  const memberIds = roster.members.slice(0, 12).map((member) => member.id);
  const history = teamSizes.map((teamSize, weekCount) => ({
    id: `entry-${weekCount}`,
    confirmedAt: SCENE_TIME.subtract(weekCount, 'week').toISOString(),
    teams: createHistoryTeams(roster, chunk(memberIds, teamSize)),
  }));
  return { ...roster, history };
}
