import { sum, sumBy } from 'es-toolkit';

import type { Partition, RuleCounter } from './partition';
import { getRuleScore, type Rule } from './rules';
import type { Score } from './score';
import { getEvenSizes } from './teamLists';

/**
 * Apart and tag costs are convex, so the most even counts cost least: each block above the mean
 * has a team to itself, and the other members spread evenly over the other teams.
 */
function getMinSpreadCost(costByCount: number[], countByBlock: number[], teamCount: number): number {
  let memberCount = sum(countByBlock);
  let openTeamCount = teamCount;
  let cost = 0;
  for (const countInBlock of countByBlock.sort((left, right) => right - left)) {
    if (countInBlock <= memberCount / openTeamCount) break;
    cost += costByCount[countInBlock];
    memberCount -= countInBlock;
    openTeamCount--;
  }
  return cost + sumBy(getEvenSizes(memberCount, openTeamCount), (count) => costByCount[count]);
}

/** The cost at which `rule` cannot score better. `countByBlock` has its member count in each block. */
export function getMinCost(
  { teams, blockByMemberId }: Partition,
  rule: Rule,
  countByBlock: number[],
): number {
  if (rule.kind === 'together') {
    // A group larger than a team scores 1 whatever its cost.
    return rule.memberIds.length > Math.ceil(blockByMemberId.size / teams.length) ? Infinity : 0;
  }
  return getMinSpreadCost(rule.costByCount, countByBlock, teams.length);
}

/** `sums[count]` is the sum of the first `count` values. */
function getPrefixSums(values: number[]): number[] {
  const sums = [0];
  values.forEach((value, index) => sums.push(sums[index] + value));
  return sums;
}

/**
 * Some team totals at least the mean, and at least any block plus the lowest skills that fill its team.
 * Some other team then totals at most the mean of the rest. The bounds on the lowest total are symmetric.
 */
function getMinSkillGap({ teams, blockByMemberId }: Partition): number {
  if (teams.length === 1) return 0;
  const skills = [...blockByMemberId.values()].map((block) => block.skillTotal);
  const lowestSums = getPrefixSums(skills.sort((left, right) => left - right));
  const highestSums = getPrefixSums(skills.reverse());
  const skillSum = sum(skills);
  const meanSize = skills.length / teams.length;

  let highestTotal = Math.ceil(skillSum / teams.length);
  let lowestTotal = Math.floor(skillSum / teams.length);
  for (const { memberIds, skillTotal } of teams.flatMap((team) => team.blocks)) {
    const minFillCount = Math.max(0, Math.floor(meanSize) - memberIds.length);
    highestTotal = Math.max(highestTotal, skillTotal + lowestSums[minFillCount]);
    lowestTotal = Math.min(lowestTotal, skillTotal + highestSums[Math.ceil(meanSize) - memberIds.length]);
  }

  const getMeanOfOthers = (total: number) => (skillSum - total) / (teams.length - 1);
  return (
    Math.max(highestTotal, Math.ceil(getMeanOfOthers(lowestTotal))) -
    Math.min(lowestTotal, Math.floor(getMeanOfOthers(highestTotal)))
  );
}

/** A score that no partition of the same blocks beats on any component. */
export function getLowerBound(
  partition: Partition,
  constraints: { counter: RuleCounter; minCost: number }[],
): Score {
  const score = { together: 0, apart: 0, tag: 0, skillGap: getMinSkillGap(partition), repeat: 0 };
  for (const { counter, minCost } of constraints)
    score[counter.rule.kind] += getRuleScore(counter.rule, minCost);
  return score;
}
