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

/** The change in weighted constraint cost if `from.blocks[first]` to `from.blocks[last]` moved to `to`. */
export function getRunDelta(state: SearchState, from: Team, to: Team, first: number, last: number): number {
  const blockState = state.stateByBlockIndex[from.blocks[first].index];
  const firstDelta = getMoveDelta(blockState, from.index, to.index);
  if (first === last) return firstDelta;

  moveCounts(blockState, from.index, to.index);
  const restDelta = getRunDelta(state, from, to, first + 1, last);
  moveCounts(blockState, to.index, from.index);
  return firstDelta + restDelta;
}
