import { clamp, sumBy } from 'es-toolkit';

import { findBestSwap } from './findBestSwap';
import type { BlockState, SearchState } from './searchState';
import type { Swap } from './swap';

/** Candidates in an iteration. With fewer, the cost rises too often; more gain little for their time. */
const CANDIDATE_COUNT = 100;
/** A sample of one block would force its swap, however bad. */
const MIN_SAMPLE_SIZE = 2;

/** Tournament selection: the costliest eligible block among `count` blocks from `startIndex`. */
function selectCostliestBlock(
  state: SearchState,
  startIndex: number,
  count: number,
  meanSkillTotal: number,
): BlockState | undefined {
  const { blockStates, iteration, repeatCosts, skillWeight } = state;
  let costliest: BlockState | undefined;
  let maxCost = -Infinity;
  for (let offset = 0; offset < count; offset++) {
    const blockState = blockStates[(startIndex + offset) % blockStates.length];
    const { block, team, maxSaving, tabuUntil, nextSampleIteration } = blockState;
    if (iteration <= tabuUntil || iteration < nextSampleIteration) continue;
    const deviation = team.skillTotal - meanSkillTotal;
    const cost =
      skillWeight * deviation * deviation +
      (maxSaving + repeatCosts[team.index][block.index]) / block.memberIds.length;
    if (cost > maxCost) {
      costliest = blockState;
      maxCost = cost;
    }
  }
  return costliest;
}

/**
 * Samples blocks, favouring those that carry cost, until one has a swap that lowers the cost.
 * If none has, returns the swap that raises it least, which is how the search leaves a local minimum.
 */
export function selectSwap(state: SearchState): Swap | undefined {
  const { blockStates, partition, random } = state;
  const meanSkillTotal = sumBy(partition.teams, (team) => team.skillTotal) / partition.teams.length;
  // Each sampled block is tried against about every other block.
  const sampleSize = clamp(
    Math.ceil(CANDIDATE_COUNT / blockStates.length),
    MIN_SAMPLE_SIZE,
    blockStates.length,
  );
  // On average, the tournaments of one iteration cover every block once.
  const maxTournamentSize = 2 * Math.floor(blockStates.length / sampleSize) - 1;

  let best: Swap | undefined;
  let startIndex = random.drawInteger(blockStates.length);
  for (let sampleIndex = 0; sampleIndex < sampleSize; sampleIndex++) {
    const tournamentSize = 1 + random.drawInteger(maxTournamentSize);
    const moved = selectCostliestBlock(state, startIndex, tournamentSize, meanSkillTotal);
    startIndex += tournamentSize;
    if (!moved) continue;
    // It skips an iteration, or a block whose cost cannot be removed would win every tournament.
    moved.nextSampleIteration = state.iteration + 2;
    best = findBestSwap(state, moved, best?.costDelta ?? Infinity) ?? best;
    if (best && best.costDelta < 0) break;
  }
  return best;
}
