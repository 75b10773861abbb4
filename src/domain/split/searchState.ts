import { getMinCost } from './lowerBound';
import type { Block, Partition, RuleCounter, Team } from './partition';
import { shuffleItems, type Random } from './random';

/** The search state of a together, apart or tag rule. */
export type Constraint = {
  counter: RuleCounter;
  /** The block of each member of the rule. */
  blockStates: BlockState[];
  /** The constraint counts as violated only above this cost. */
  minCost: number;
  weight: number;
};

export type BlockState = {
  block: Block;
  team: Team;
  /** How many of its members each constraint has. */
  memberships: { constraint: Constraint; memberCount: number }[];
  /** The recent teams that held its members, each as a member count by `Block.index`. */
  recentTeams: Map<number, number>[];
  /** The last iteration in which the block may not move. */
  tabuUntil: number;
  /** The first iteration in which the block may be sampled again. */
  nextSampleIteration: number;
  /** An upper bound on the weighted constraint cost that moving the block can remove. */
  maxSaving: number;
};

export type SearchState = {
  partition: Partition;
  random: Random;
  iteration: number;
  /** In a fixed random order. */
  blockStates: BlockState[];
  stateByBlockIndex: BlockState[];
  constraints: Constraint[];
  /** `[team.index][block.index]` is the weighted cost of the block's repeated pairs with that team. */
  repeatCosts: Int32Array[];
  skillWeight: number;
};

function groupStatesByCounter(blockStates: BlockState[]): Map<RuleCounter, BlockState[]> {
  const statesByCounter = new Map<RuleCounter, BlockState[]>();
  for (const blockState of blockStates) {
    for (const counter of blockState.block.counters) {
      const states = statesByCounter.get(counter) ?? [];
      states.push(blockState);
      statesByCounter.set(counter, states);
    }
  }
  return statesByCounter;
}

function countByBlockIndex(blockStates: BlockState[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { block } of blockStates) counts.set(block.index, (counts.get(block.index) ?? 0) + 1);
  return counts;
}

/** All weights and `repeatCosts` start at 0. */
export function createSearchState(partition: Partition, random: Random): SearchState {
  const blockStates = partition.teams.flatMap((team) =>
    team.blocks.map((block): BlockState => ({
      block,
      team,
      memberships: [],
      recentTeams: [],
      tabuUntil: -1,
      nextSampleIteration: 0,
      maxSaving: 0,
    })),
  );
  const totalMemberCount = partition.blockByMemberId.size;
  const stateByBlockIndex = new Array<BlockState>(totalMemberCount);
  for (const blockState of blockStates) stateByBlockIndex[blockState.block.index] = blockState;

  const constraints: Constraint[] = [];
  for (const [counter, states] of groupStatesByCounter(blockStates)) {
    const counts = countByBlockIndex(states);
    // A rule that is met inside one block, as a merged group is, is met in every partition.
    if (counts.size === 1 && counter.cost === 0) continue;
    if (counter.rule.kind === 'repeat') {
      for (const blockIndex of counts.keys()) stateByBlockIndex[blockIndex].recentTeams.push(counts);
    } else {
      const minCost = getMinCost(partition, counter.rule, [...counts.values()]);
      const constraint = { counter, blockStates: states, minCost, weight: 0 };
      constraints.push(constraint);
      counts.forEach((memberCount, blockIndex) =>
        stateByBlockIndex[blockIndex].memberships.push({ constraint, memberCount }),
      );
    }
  }

  return {
    partition,
    random,
    iteration: 0,
    blockStates: shuffleItems(blockStates, random),
    stateByBlockIndex,
    constraints,
    repeatCosts: partition.teams.map(() => new Int32Array(totalMemberCount)),
    skillWeight: 0,
  };
}
