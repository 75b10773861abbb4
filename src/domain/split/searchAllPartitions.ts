import { type Candidate, getBetterCandidate } from './candidate';
import { addBlock, getScore, type Partition, removeBlock } from './partition';
import { type Random, shuffleItems } from './random';

/** Ten members have at most 6,300 partitions, and twelve have 138,600. */
export const MAX_EXHAUSTIVE_MEMBER_COUNT = 10;

/** Visits each way to fill the empty `partition`. Returns the best, or `initialBest` if none beats it. */
export function searchAllPartitions(
  partition: Partition,
  random: Random,
  previous: Partition | undefined,
  initialBest: Candidate | undefined,
): Candidate | undefined {
  // The first of equal partitions wins, so the order of the members is random.
  const blocks = shuffleItems([...partition.blockByMemberId.values()], random);
  const minSize = Math.floor(blocks.length / partition.teams.length);
  let best = initialBest;

  /** `extraCount` is the number of teams that may still grow past `minSize`. */
  function assignBlocks(blockIndex: number, extraCount: number): void {
    if (blockIndex === blocks.length) {
      best = getBetterCandidate(partition, getScore(partition), best, previous) ?? best;
      return;
    }
    for (const team of partition.teams) {
      const remainingExtraCount = team.size === minSize ? extraCount - 1 : extraCount;
      if (team.size > minSize || remainingExtraCount < 0) continue;
      addBlock(partition, team, blocks[blockIndex]);
      assignBlocks(blockIndex + 1, remainingExtraCount);
      removeBlock(partition, team, blocks[blockIndex]);
      // Empty teams are interchangeable, so only the first is tried.
      if (team.size === 0) break;
    }
  }

  assignBlocks(0, blocks.length % partition.teams.length);
  return best;
}
