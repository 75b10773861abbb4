import { createPartition, getTeamMemberIds, type Partition, type RuleCounter } from './partition';
import { getGap, indexTeamsByMemberId } from './teamLists';
import type { SplitRequest } from './types';

/**
 * The partition that a Redo must not return. Undefined when `previousTeams` is not a possible
 * result of `request`, since every result then differs from it.
 */
export function createPreviousPartition(request: SplitRequest): Partition | undefined {
  if (request.previousTeams?.length !== request.teamCount) return undefined;
  const previous = createPartition(request, request.previousTeams);
  const sizes = previous.teams.map((team) => team.size);
  const isComplete = getTeamMemberIds(previous).flat().length === request.members.length;
  return isComplete && getGap(sizes) <= 1 ? previous : undefined;
}

/** The constraints of `partition` that `previous`, a partition of the same criteria, meets. */
export function getRequiredCounters(partition: Partition, previous: Partition): RuleCounter[] {
  return partition.constraints.filter((_counter, index) => previous.constraints[index].cost === 0);
}

/** True when `partition` meets every constraint that `previous` meets and is not `previous` relabelled. */
export function isValidRedo(partition: Partition, previous: Partition): boolean {
  if (getRequiredCounters(partition, previous).some((counter) => counter.cost > 0)) return false;
  const previousTeamIndexById = indexTeamsByMemberId(getTeamMemberIds(previous));
  return getTeamMemberIds(partition).some((team) =>
    team.some((id) => previousTeamIndexById.get(id) !== previousTeamIndexById.get(team[0])),
  );
}
