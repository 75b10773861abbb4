import type { Team } from './partition';
import type { BlockState, SearchState } from './searchState';

// These are the solver's innermost loops. They use indexes because for-of takes twice as long without a JIT.

/** The change in weighted constraint cost if a block moved from one team to another. */
export function getMoveDelta({ memberships }: BlockState, fromIndex: number, toIndex: number): number {
  let costDelta = 0;
  for (let index = 0; index < memberships.length; index++) {
    const { constraint, memberCount } = memberships[index];
    const { rule, countByTeam } = constraint.counter;
    const { costByCount } = rule;
    const fromCount = countByTeam[fromIndex];
    const toCount = countByTeam[toIndex];
    const costAfter = costByCount[fromCount - memberCount] + costByCount[toCount + memberCount];
    costDelta += constraint.weight * (costAfter - costByCount[fromCount] - costByCount[toCount]);
  }
  return costDelta;
}

/** Moves a block in its constraints' counts only. The caller must undo it, with the indexes exchanged. */
export function moveCounts({ memberships }: BlockState, fromIndex: number, toIndex: number): void {
  for (let index = 0; index < memberships.length; index++) {
    const { constraint, memberCount } = memberships[index];
    const { countByTeam } = constraint.counter;
    countByTeam[fromIndex] -= memberCount;
    countByTeam[toIndex] += memberCount;
  }
}

/** The change in weighted constraint cost if the blocks from `firstIndex` to `lastIndex` moved to `toTeam`. */
export function getRunDelta(
  state: SearchState,
  fromTeam: Team,
  toTeam: Team,
  firstIndex: number,
  lastIndex: number,
): number {
  const blockState = state.stateByBlockIndex[fromTeam.blocks[firstIndex].index];
  const firstDelta = getMoveDelta(blockState, fromTeam.index, toTeam.index);
  if (firstIndex === lastIndex) return firstDelta;

  moveCounts(blockState, fromTeam.index, toTeam.index);
  const restDelta = getRunDelta(state, fromTeam, toTeam, firstIndex + 1, lastIndex);
  moveCounts(blockState, toTeam.index, fromTeam.index);
  return firstDelta + restDelta;
}
