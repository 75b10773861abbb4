import { orderBy } from 'es-toolkit';

import { SPLIT_VALUE_RANGES } from '@/domain/teams/teamCount';

import type { RecordIdentity, Roster, SplitMode } from './types';

export function createRoster(identity: RecordIdentity, name: string, splitMode: SplitMode): Roster {
  return {
    ...identity,
    name,
    lastUsedAt: identity.createdAt,
    splitMode,
    splitValue: SPLIT_VALUE_RANGES[splitMode].defaultValue,
    showSkill: true,
    members: [],
    tags: [],
    groups: [],
    splitOptions: { avoidRecent: false, spreadTagIds: [] },
    teamStyles: [],
    history: [],
  };
}

export function sortByLastUsed(rosters: Roster[]): Roster[] {
  return orderBy(rosters, ['lastUsedAt', 'name'], ['desc', 'asc']);
}
