import { range, sumBy } from 'es-toolkit';

import { buildRules, getEmptyCost, type Rule } from './rules';
import type { Score } from './score';
import type { SplitCriteria } from './types';

/** A rule's state in one partition. */
export type RuleCounter = { rule: Rule; countByTeam: Uint16Array; cost: number };

/** Members that move as one: a merged together group, or a single member. */
export type Block = {
  memberIds: string[];
  skillTotal: number;
  /** One entry for each rule of each member, so a counter can repeat. */
  counters: RuleCounter[];
};

export type Team = { index: number; blocks: Block[]; size: number; skillTotal: number };

/** A mutable assignment of blocks to teams. `addBlock` and `removeBlock` keep its costs current. */
export type Partition = {
  teams: Team[];
  counters: RuleCounter[];
  costByKind: Record<Rule['kind'], number>;
  /** A single-member block for each present member, in roster order. */
  blockByMemberId: Map<string, Block>;
};

export function createEmptyPartition(criteria: SplitCriteria, teamCount: number): Partition {
  const blockByMemberId = new Map<string, Block>(
    criteria.members.map(({ id, skill }) => [id, { memberIds: [id], skillTotal: skill, counters: [] }]),
  );
  const counters = buildRules(criteria, teamCount).map((rule) => ({
    rule,
    countByTeam: new Uint16Array(teamCount),
    cost: getEmptyCost(rule, teamCount),
  }));
  const costByKind = { together: 0, apart: 0, tag: 0, repeat: 0 };
  for (const counter of counters) {
    costByKind[counter.rule.kind] += counter.cost;
    for (const id of counter.rule.memberIds) blockByMemberId.get(id)?.counters.push(counter);
  }
  const teams = range(teamCount).map((index) => ({ index, blocks: [], size: 0, skillTotal: 0 }));
  return { teams, counters, costByKind, blockByMemberId };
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
  return memberIds.flatMap((id) => partition.blockByMemberId.get(id) ?? []);
}

export function mergeBlocks(blocks: Block[]): Block {
  return {
    memberIds: blocks.flatMap((block) => block.memberIds),
    skillTotal: sumBy(blocks, (block) => block.skillTotal),
    counters: blocks.flatMap((block) => block.counters),
  };
}

function updateTotals({ costByKind }: Partition, team: Team, block: Block, sign: 1 | -1): void {
  team.size += sign * block.memberIds.length;
  team.skillTotal += sign * block.skillTotal;
  for (const counter of block.counters) {
    const { rule, countByTeam } = counter;
    const count = countByTeam[team.index];
    const costDelta = rule.costByCount[count + sign] - rule.costByCount[count];
    countByTeam[team.index] = count + sign;
    counter.cost += costDelta;
    costByKind[rule.kind] += costDelta;
  }
}

export function addBlock(partition: Partition, team: Team, block: Block): void {
  team.blocks.push(block);
  updateTotals(partition, team, block, 1);
}

export function removeBlock(partition: Partition, team: Team, block: Block): void {
  team.blocks.splice(team.blocks.lastIndexOf(block), 1);
  updateTotals(partition, team, block, -1);
}

export function getScore({ teams, costByKind }: Partition): Score {
  const totals = teams.map((team) => team.skillTotal);
  return { ...costByKind, skillGap: Math.max(...totals) - Math.min(...totals) };
}

export function getTeamMemberIds(partition: Partition): string[][] {
  return partition.teams.map((team) => team.blocks.flatMap((block) => block.memberIds));
}
