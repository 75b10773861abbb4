import type { Block, Partition } from './partition';
import { isValidRedo } from './redo';
import { compareScores, type Score } from './score';

/** A copy of the teams of a partition that a search has visited. */
export type Candidate = { blocksByTeam: Block[][]; score: Score };

/** Copies `partition` if its `score` beats `best` and, with `previous`, it is a valid Redo. */
export function getBetterCandidate(
  partition: Partition,
  score: Score,
  best: Candidate | undefined,
  previous: Partition | undefined,
): Candidate | undefined {
  if (best && compareScores(score, best.score) >= 0) return undefined;
  if (previous && !isValidRedo(partition, previous)) return undefined;
  return { blocksByTeam: partition.teams.map((team) => team.blocks.slice()), score };
}
