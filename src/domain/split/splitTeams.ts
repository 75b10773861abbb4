import type { Candidate } from './candidate';
import { draftTeams } from './draftTeams';
import { evaluateTeams } from './evaluateTeams';
import { createEmptyPartition, createPartition, getMemberIds, getScore, type Partition } from './partition';
import { createRandom, type Random, shuffleItems } from './random';
import { createPreviousPartition } from './redo';
import { compareFairness } from './score';
import { MAX_EXHAUSTIVE_MEMBER_COUNT, searchAllPartitions } from './searchAllPartitions';
import { searchPartition } from './searchPartition';
import type { SplitRequest, SplitResult } from './types';

function isLessFair(candidate: Candidate, previous: Partition | undefined): boolean {
  return previous !== undefined && compareFairness(candidate.score, getScore(previous)) > 0;
}

function findBestCandidate(
  request: SplitRequest,
  random: Random,
  previous: Partition | undefined,
): Candidate | undefined {
  const { members, teamCount, previousTeams = [] } = request;
  const draft = createEmptyPartition(request, teamCount);
  draftTeams(draft, random);
  // Only a Redo can find nothing. Its second search starts where every required rule is already met.
  const best =
    searchPartition(draft, random, previous) ??
    searchPartition(createPartition(request, previousTeams), random, previous);

  // These are the outcomes in which the search can miss a better partition, so a small roster verifies them.
  const isUncertain = !best || best.score.together > 0 || isLessFair(best, previous);
  if (!isUncertain || members.length > MAX_EXHAUSTIVE_MEMBER_COUNT) return best;
  return searchAllPartitions(createEmptyPartition(request, teamCount), random, previous, best);
}

/** Splits `request.members` into teams whose sizes differ by at most 1. See docs/splitting.md. */
export function splitTeams(request: SplitRequest): SplitResult {
  const { members, teamCount, seed, previousTeams = [] } = request;
  if (!Number.isInteger(teamCount) || teamCount < 1 || teamCount > members.length) {
    throw new RangeError(`teamCount must be an integer from 1 to ${members.length}, received ${teamCount}`);
  }

  const random = createRandom(seed);
  const previous = createPreviousPartition(request);
  const best = findBestCandidate(request, random, previous);

  // Team order is shuffled so that no letter is favoured with the top member or the extra member.
  const teams = best ? shuffleItems(best.blocksByTeam, random).map(getMemberIds) : previousTeams;
  const result = { ...evaluateTeams(request, teams), seed };
  if (!best) {
    result.warnings.push({ kind: 'redoUnchanged' });
  } else if (isLessFair(best, previous)) {
    result.warnings.push({ kind: 'redoLessEven' });
  }
  return result;
}
