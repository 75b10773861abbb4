import { addBlock, removeBlock, type Block, type Team } from './partition';
import { shuffleItems } from './random';
import type { BlockState, SearchState } from './searchState';
import { REPEAT_WEIGHT } from './weights';

/** `block` moves to `target`, and `returnedBlocks`, if any, move from there to the team that it left. */
export type Swap = {
  block: Block;
  target: Team;
  returnedBlocks: Block[];
  /** The change in weighted cost. */
  costDelta: number;
};

/** Adds `factor` times the cost of the repeated pairs that `blockState` forms with each other block. */
export function addRepeatCosts(costByBlock: Int32Array, blockState: BlockState, factor: number): void {
  const ownIndex = blockState.block.index;
  blockState.recentTeams.forEach((recentTeam) => {
    const costPerMember = factor * REPEAT_WEIGHT * (recentTeam.get(ownIndex) ?? 0);
    recentTeam.forEach((memberCount, index) => {
      if (index !== ownIndex) costByBlock[index] += costPerMember * memberCount;
    });
  });
}

export function initializeRepeatCosts({ blockStates, repeatCosts }: SearchState): void {
  for (const blockState of blockStates) addRepeatCosts(repeatCosts[blockState.team.index], blockState, 1);
}

function moveBlock(state: SearchState, block: Block, target: Team): void {
  const blockState = state.stateByBlockIndex[block.index];
  removeBlock(state.partition, blockState.team, block);
  addRepeatCosts(state.repeatCosts[blockState.team.index], blockState, -1);
  addBlock(state.partition, target, block);
  addRepeatCosts(state.repeatCosts[target.index], blockState, 1);
  blockState.team = target;
}

export function applySwap(state: SearchState, { block, target, returnedBlocks }: Swap): void {
  const source = state.stateByBlockIndex[block.index].team;
  moveBlock(state, block, target);
  returnedBlocks.forEach((returnedBlock) => moveBlock(state, returnedBlock, source));
  // 1 iteration stops the swap being undone at once, and sometimes taking 2 breaks cycles.
  const tabuUntil = state.iteration + 1 + state.random.drawInteger(2);
  [block, ...returnedBlocks].forEach(({ index }) => (state.stateByBlockIndex[index].tabuUntil = tabuUntil));
  // Candidates return adjacent blocks only, so a new order offers new combinations.
  source.blocks = shuffleItems(source.blocks, state.random);
  target.blocks = shuffleItems(target.blocks, state.random);
}

export function restoreTeams(state: SearchState, blocksByTeam: Block[][]): void {
  for (const team of state.partition.teams) {
    for (const block of blocksByTeam[team.index]) {
      if (state.stateByBlockIndex[block.index].team !== team) moveBlock(state, block, team);
    }
  }
}
