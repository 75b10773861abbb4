import { getMoveDelta, getRunDelta, moveCounts } from './constraintDelta';
import type { Team } from './partition';
import type { BlockState, SearchState } from './searchState';
import { addRepeatCosts, type Swap } from './swap';

/** A member is in at most about this many runs, so a large block is about as quick to try as a small one. */
const MAX_RUN_OVERLAP = 2;
/** In a large roster, the best of this many candidates is good enough unless it raises the cost. */
const SUFFICIENT_CANDIDATE_COUNT = 100;

/**
 * Tries `moved` against each run of adjacent blocks of `target` that keeps sizes within one.
 *
 * Skill costs half the sum of squared team totals, because max − min is flat for most swaps.
 * When the source gains `skillShift` from the target, that changes by shift × (shift + difference).
 */
function findBestSwapWithTeam(
  state: SearchState,
  moved: BlockState,
  target: Team,
  sourceRepeatCosts: Int32Array,
  maxCostDelta: number,
): Swap | undefined {
  const { iteration, skillWeight, stateByBlockIndex } = state;
  const { block, team: source } = moved;
  const { blocks } = target;
  const targetRepeatCosts = state.repeatCosts[target.index];
  const minSize = block.memberIds.length - (source.size > target.size ? 1 : 0);
  const maxSize = block.memberIds.length + (source.size < target.size ? 1 : 0);
  const skillDifference = source.skillTotal - target.skillTotal;
  const ownRepeatDelta = targetRepeatCosts[block.index] - sourceRepeatCosts[block.index];
  const ownConstraintDelta = getMoveDelta(moved, source.index, target.index);
  let best: Swap | undefined;
  let bestCostDelta = maxCostDelta;

  if (minSize === 0) {
    const skillDelta = skillWeight * block.skillTotal * (block.skillTotal - skillDifference);
    const costDelta = skillDelta + ownRepeatDelta + ownConstraintDelta;
    if (costDelta < bestCostDelta) {
      best = { block, target, returnedBlocks: [], costDelta };
      bestCostDelta = costDelta;
    }
  }

  moveCounts(moved, source.index, target.index);
  const stride = Math.ceil(block.memberIds.length / MAX_RUN_OVERLAP);
  for (let firstIndex = 0; firstIndex < blocks.length; firstIndex += stride) {
    let size = 0;
    let skillShift = -block.skillTotal;
    let repeatDelta = ownRepeatDelta;
    let maxSaving = moved.maxSaving;
    for (let lastIndex = firstIndex; size < maxSize && lastIndex < blocks.length; lastIndex++) {
      const { index, memberIds, skillTotal } = blocks[lastIndex];
      const returned = stateByBlockIndex[index];
      size += memberIds.length;
      if (size > maxSize || returned.tabuUntil >= iteration) break;
      skillShift += skillTotal;
      // Counts pairs inside the run as separated. The error affects the ranking of swaps, not the score.
      repeatDelta += sourceRepeatCosts[index] - targetRepeatCosts[index];
      maxSaving += returned.maxSaving;
      if (size < minSize) continue;

      const skillAndRepeatDelta = skillWeight * skillShift * (skillShift + skillDifference) + repeatDelta;
      if (skillAndRepeatDelta - maxSaving >= bestCostDelta) continue;
      // Exchanging two whole teams changes nothing.
      if (size === target.size && source.blocks.length === 1) continue;

      const constraintDelta = ownConstraintDelta + getRunDelta(state, target, source, firstIndex, lastIndex);
      const costDelta = skillAndRepeatDelta + constraintDelta;
      if (costDelta < bestCostDelta) {
        best = { block, target, returnedBlocks: blocks.slice(firstIndex, lastIndex + 1), costDelta };
        bestCostDelta = costDelta;
      }
    }
  }

  moveCounts(moved, target.index, source.index);
  return best;
}

/** The lowest-cost swap found for `moved`, if its cost delta is below `maxCostDelta`. */
export function findBestSwap(state: SearchState, moved: BlockState, maxCostDelta: number): Swap | undefined {
  const { teams } = state.partition;
  // Exchanged blocks do not meet, but `repeatCosts` counts their pairs once in each team.
  const sourceRepeatCosts = state.repeatCosts[moved.team.index].slice();
  addRepeatCosts(sourceRepeatCosts, moved, -2);

  const sufficientTeamCount = (teams.length * SUFFICIENT_CANDIDATE_COUNT) / state.blockStates.length;
  let best: Swap | undefined;
  // The first of equal candidates wins, so the scan starts at a random team.
  const startIndex = state.random.drawInteger(teams.length);
  for (let offset = 0; offset < teams.length; offset++) {
    if (offset > sufficientTeamCount && best && best.costDelta <= 0) break;
    const target = teams[(startIndex + offset) % teams.length];
    if (target === moved.team) continue;
    best =
      findBestSwapWithTeam(state, moved, target, sourceRepeatCosts, best?.costDelta ?? maxCostDelta) ?? best;
  }
  return best;
}
