import { applyMove, findBestMoves, type Move } from './attendanceMoves';
import { evaluateTeams } from './evaluateTeams';
import { createPartition, getMemberBlocks, getTeamMemberIds } from './partition';
import { indexTeamsByMemberId } from './teamLists';
import type { AttendanceAdjustment, MemberMove, SplitCriteria } from './types';

function getMemberMove({ block, target }: Move): MemberMove {
  return { memberId: block.memberIds[0], teamIndex: target.index };
}

/**
 * Fits `teams` to `criteria.members`, moving as few assigned members as sizes within one allow.
 * Requires `criteria.members.length >= teams.length`.
 */
export function adjustAttendance(criteria: SplitCriteria, teams: string[][]): AttendanceAdjustment {
  const partition = createPartition(criteria, teams);
  const teamIndexById = indexTeamsByMemberId(teams);
  const arrivalIds = criteria.members.map((member) => member.id).filter((id) => !teamIndexById.has(id));
  // Highest skill first, so that the later, smaller skills even out what remains.
  const arrivals = getMemberBlocks(partition, arrivalIds).sort(
    (left, right) => right.skillTotal - left.skillTotal,
  );

  const moves = findBestMoves(partition, arrivals);
  for (const move of moves) applyMove(partition, move);
  return {
    ...evaluateTeams(criteria, getTeamMemberIds(partition)),
    arrivals: moves.slice(0, arrivals.length).map(getMemberMove),
    transfers: moves.slice(arrivals.length).map(getMemberMove),
  };
}
