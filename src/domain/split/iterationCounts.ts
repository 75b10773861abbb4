import { clamp } from 'es-toolkit';

import type { Partition } from './partition';

/** A count bounds the work, never the clock, so that a seed reproduces its result. */
export const MAX_ITERATION_COUNT = 500;
/** A large roster that refinement has not improved for this long rarely improves again. */
export const MAX_STALLED_ITERATION_COUNT = 100;

/** Enough to mix a small roster, where the draft alone reaches few of the equally even splits. */
const RANDOM_WALK_ITERATION_COUNT = 6;

/** Enough for small teams with a few constraints, such as doubles. */
const MIN_FAIRNESS_ITERATION_COUNT = 110;
/**
 * In a simple roster, one that is small or has no constraints, an organizer can spot a better split
 * by eye. Its iterations are cheap, so it gets more.
 */
const MIN_SIMPLE_ROSTER_ITERATION_COUNT = 270;
const MAX_SIMPLE_ROSTER_SIZE = 10;
/** Leaves the rest of `MAX_ITERATION_COUNT` for refinement. */
const MAX_FAIRNESS_ITERATION_COUNT = 350;
/** Interlocking constraints make a roster hard, far more than its size does. */
const FAIRNESS_ITERATIONS_PER_CONSTRAINT = 12;

/** The skill weight takes about this many iterations to fall until repeated pairs count. */
const BASE_REFINEMENT_ITERATION_COUNT = 45;
/** Repeated pairs fall little once each block has had this many chances to move. */
const REFINEMENT_ITERATIONS_PER_BLOCK = 1.4;

/** The most iterations of each phase of the search. `fairness` includes `randomWalk`. */
export function getIterationCounts({ teams, constraints, blockByMemberId }: Partition, blockCount: number) {
  // With one block in each team, there is no other partition.
  if (blockCount === teams.length) return { randomWalk: 0, fairness: 0, refinement: 0 };
  const isSimpleRoster = constraints.length === 0 || blockByMemberId.size <= MAX_SIMPLE_ROSTER_SIZE;
  return {
    randomWalk: RANDOM_WALK_ITERATION_COUNT,
    fairness: clamp(
      blockCount + FAIRNESS_ITERATIONS_PER_CONSTRAINT * constraints.length,
      isSimpleRoster ? MIN_SIMPLE_ROSTER_ITERATION_COUNT : MIN_FAIRNESS_ITERATION_COUNT,
      MAX_FAIRNESS_ITERATION_COUNT,
    ),
    refinement: BASE_REFINEMENT_ITERATION_COUNT + Math.ceil(REFINEMENT_ITERATIONS_PER_BLOCK * blockCount),
  };
}
