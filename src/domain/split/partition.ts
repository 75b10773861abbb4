import { range, sumBy } from 'es-toolkit';

import { buildRules, getRuleScore, type Rule } from './rules';
import type { Score } from './score';
import { getGap } from './teamLists';
import type { SplitCriteria } from './types';

/** A rule's state in one partition. */
export type RuleCounter = {
  rule: Rule;
  countByTeam: Uint16Array;
  /** The sum of `rule.costByCount` over the teams. The rule is met at 0. */
  cost: number;
};

/** Members that move as one: a merged together group, or a single member. */
export type Block = {
  /** The roster index of the first member, which is unique among the assigned blocks. */
  index: number;
  memberIds: string[];
  skillTotal: number;
  /** One entry for each rule of each member, so a counter can repeat. */
  counters: RuleCounter[];
};

export type Team = { index: number; blocks: Block[]; size: number; skillTotal: number };

/** A mutable assignment of blocks to teams. `addBlock` and `removeBlock` keep its costs current. */
export type Partition = {
  teams: Team[];
  /** The counters of the together, apart and tag rules, in that order. */
  constraints: RuleCounter[];
  scoreByKind: Record<Rule['kind'], number>;
  /** A single-member block for each present member, in roster order. */
  blockByMemberId: Map<string, Block>;
};

function addCost({ scoreByKind }: Partition, counter: RuleCounter, costDelta: number): void {
  const { rule, cost } = counter;
  counter.cost += costDelta;
  scoreByKind[rule.kind] += getRuleScore(rule, counter.cost) - getRuleScore(rule, cost);
}

export function createEmptyPartition(criteria: SplitCriteria, teamCount: number): Partition {
  const partition: Partition = {
    teams: range(teamCount).map((index) => ({ index, blocks: [], size: 0, skillTotal: 0 })),
    constraints: [],
    scoreByKind: { together: 0, apart: 0, tag: 0, repeat: 0 },
    blockByMemberId: new Map(
      criteria.members.map(({ id, skill }, index) => [
        id,
        { index, memberIds: [id], skillTotal: skill, counters: [] },
      ]),
    ),
  };
  for (const rule of buildRules(criteria, teamCount)) {
    const counter = { rule, countByTeam: new Uint16Array(teamCount), cost: 0 };
    addCost(partition, counter, rule.costByCount[0] * teamCount);
    if (rule.kind !== 'repeat') partition.constraints.push(counter);
    for (const block of getMemberBlocks(partition, rule.memberIds)) block.counters.push(counter);
  }
  return partition;
}

/** Assigns each present member of `teams` as a block of one. */
export function createPartition(criteria: SplitCriteria, teams: string[][]): Partition {
  const partition = createEmptyPartition(criteria, teams.length);
  for (const team of partition.teams) {
    for (const block of getMemberBlocks(partition, teams[team.index])) addBlock(partition, team, block);
  }
  return partition;
}

/** The single-member blocks of the present members among `memberIds`. */
export function getMemberBlocks(partition: Partition, memberIds: string[]): Block[] {
  return memberIds.map((id) => partition.blockByMemberId.get(id)).filter((block) => block !== undefined);
}

export function mergeBlocks(blocks: Block[]): Block {
  return {
    index: blocks[0].index,
    memberIds: getMemberIds(blocks),
    skillTotal: sumBy(blocks, (block) => block.skillTotal),
    counters: blocks.flatMap((block) => block.counters),
  };
}

function updateTotals(partition: Partition, team: Team, block: Block, sign: 1 | -1): void {
  team.size += sign * block.memberIds.length;
  team.skillTotal += sign * block.skillTotal;
  block.counters.forEach((counter) => {
    const { rule, countByTeam } = counter;
    const count = countByTeam[team.index];
    const costDelta = rule.costByCount[count + sign] - rule.costByCount[count];
    countByTeam[team.index] = count + sign;
    if (costDelta !== 0) addCost(partition, counter, costDelta);
  });
}

export function addBlock(partition: Partition, team: Team, block: Block): void {
  team.blocks.push(block);
  updateTotals(partition, team, block, 1);
}

export function removeBlock(partition: Partition, team: Team, block: Block): void {
  team.blocks.splice(team.blocks.lastIndexOf(block), 1);
  updateTotals(partition, team, block, -1);
}

export function getScore({ teams, scoreByKind }: Partition): Score {
  const { together, apart, tag, repeat } = scoreByKind;
  return { together, apart, tag, skillGap: getGap(teams.map((team) => team.skillTotal)), repeat };
}

export function getMemberIds(blocks: Block[]): string[] {
  return blocks.flatMap((block) => block.memberIds);
}

export function getTeamMemberIds(partition: Partition): string[][] {
  return partition.teams.map((team) => getMemberIds(team.blocks));
}
