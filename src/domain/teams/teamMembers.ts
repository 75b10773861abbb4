import { indexRecords } from '@/domain/roster/records';
import type { Member, Roster } from '@/domain/roster/types';

/** Resolves the member ids of each team. Ids of deleted members are omitted. */
export function getTeamMembers(roster: Roster, teams: string[][]): Member[][] {
  const memberById = indexRecords(roster.members);
  return teams.map((memberIds) => memberIds.flatMap((memberId) => memberById.get(memberId) ?? []));
}
