import { range, uniq } from 'es-toolkit';

import type { SplitCriteria } from './types';

/**
 * A set of members whose cost in a team depends only on how many of them the team holds.
 * Together groups, apart groups, spread tags and recent teams all have this form.
 */
export type Rule = {
  memberIds: string[];
  /** The cost of one team, indexed by its count of `memberIds`. */
  costByCount: number[];
} & ({ kind: 'together' | 'apart' | 'repeat' } | { kind: 'tag'; tagId: string });

function tabulateCosts(memberIds: string[], getCost: (count: number) => number): number[] {
  return range(memberIds.length + 1).map(getCost);
}

/** A team costs 1 when it holds some of the group but not all of it. */
function buildTogetherRule(memberIds: string[]): Rule {
  const costByCount = tabulateCosts(memberIds, (count) => Number(count > 0 && count < memberIds.length));
  return { kind: 'together', memberIds, costByCount };
}

/** A team costs 1 for each pair of `memberIds` in it. */
function buildPairRule(kind: 'apart' | 'repeat', memberIds: string[]): Rule {
  return { kind, memberIds, costByCount: tabulateCosts(memberIds, (count) => (count * count - count) / 2) };
}

/** A team costs the distance from its count to [floor(mean), ceil(mean)]. */
function buildTagRule(tagId: string, memberIds: string[], teamCount: number): Rule {
  const meanCount = memberIds.length / teamCount;
  const costByCount = tabulateCosts(memberIds, (count) =>
    Math.max(0, count - Math.ceil(meanCount), Math.floor(meanCount) - count),
  );
  return { kind: 'tag', memberIds, costByCount, tagId };
}

/** Returns the rules in priority order, without absent members and without rules that always hold. */
export function buildRules(criteria: SplitCriteria, teamCount: number): Rule[] {
  const presentIds = new Set(criteria.members.map((member) => member.id));
  const filterPresentIds = (group: string[]) => uniq(group).filter((id) => presentIds.has(id));
  const getTaggedIds = (tagId: string) =>
    criteria.members.filter((member) => member.tagIds.includes(tagId)).map((member) => member.id);

  return [
    ...criteria.togetherGroups.map((group) => buildTogetherRule(filterPresentIds(group))),
    ...criteria.apartGroups.map((group) => buildPairRule('apart', filterPresentIds(group))),
    ...criteria.spreadTagIds.map((tagId) => buildTagRule(tagId, getTaggedIds(tagId), teamCount)),
    ...criteria.recentSplits.flat().map((team) => buildPairRule('repeat', filterPresentIds(team))),
  ].filter((rule) => rule.memberIds.length > 1);
}

/** What `rule` adds to the score when its teams cost `cost` in all. A together group adds at most 1. */
export function getRuleScore(rule: Rule, cost: number): number {
  return rule.kind === 'together' ? Math.min(cost, 1) : cost;
}
