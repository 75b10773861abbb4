import { clamp } from 'es-toolkit';

import type { RuleCounter } from './partition';
import type { Constraint, SearchState } from './searchState';

/** The cost of one repeated pair, and so the scale of the other weights, which stay integers. */
export const REPEAT_WEIGHT = 50;

/** Low enough that repeated pairs decide among swaps that leave the skill gap alone. */
const MIN_SKILL_WEIGHT = 5;
/** High enough that the smallest gain in evenness outweighs the repeated pairs of a typical swap. */
const MAX_SKILL_WEIGHT = 800;
/** Small steps, so that the search stays near its target gap. */
const SKILL_WEIGHT_FACTOR = 1.1;

/** Low enough that the search crosses a briefly violated constraint to reach a better partition. */
const MIN_CONSTRAINT_WEIGHT = 150;
/** Above the skill cost of a swap, so that a long-violated constraint wins over skill. */
const MAX_CONSTRAINT_WEIGHT = 300_000;
/** Each tier's maximum is this multiple of the one below, so one constraint can outweigh many. */
const MAX_WEIGHT_TIER_FACTOR = 64;
/** Fast growth and slow decay: a constraint that is hard to meet keeps its weight between violations. */
const CONSTRAINT_WEIGHT_GROWTH = 1.4;
const CONSTRAINT_WEIGHT_DECAY = 0.97;

/** Adaptive weights follow recent violations. Strict weights follow the priority order alone. */
export type WeightMode = 'adaptive' | 'strict';

export function adaptSkillWeight(state: SearchState, isGapAboveTarget: boolean): void {
  const weight = isGapAboveTarget
    ? Math.ceil(state.skillWeight * SKILL_WEIGHT_FACTOR)
    : Math.floor(state.skillWeight / SKILL_WEIGHT_FACTOR);
  state.skillWeight = clamp(weight, MIN_SKILL_WEIGHT, MAX_SKILL_WEIGHT);
}

/** Groups `constraints` by priority, lowest first. Those in `requiredCounters` form the top tier. */
export function groupIntoTiers(constraints: Constraint[], requiredCounters: RuleCounter[]): Constraint[][] {
  const getTier = ({ counter }: Constraint) =>
    requiredCounters.includes(counter) ? 'required' : counter.rule.kind;
  return ['tag', 'apart', 'together', 'required']
    .map((tier) => constraints.filter((constraint) => getTier(constraint) === tier))
    .filter((tier) => tier.length > 0);
}

/** A member saves at most its marginal cost in its team, less that in the team with the lowest count. */
function addMaxSavings({ counter, blockStates, weight }: Constraint): void {
  const { rule, countByTeam } = counter;
  const getMarginalCost = (count: number) => rule.costByCount[count] - rule.costByCount[count - 1];
  const minMarginalCost = getMarginalCost(countByTeam.reduce((left, right) => Math.min(left, right)) + 1);
  blockStates.forEach((blockState) => {
    // A together cost is not convex. One move clears at most the cost of both teams.
    const saving =
      rule.kind === 'together' ? 2 : getMarginalCost(countByTeam[blockState.team.index]) - minMarginalCost;
    blockState.maxSaving += weight * saving;
  });
}

function getAdaptedWeight({ weight }: Constraint, isViolated: boolean, maxWeight: number): number {
  return isViolated
    ? clamp(Math.floor(weight * CONSTRAINT_WEIGHT_GROWTH), MIN_CONSTRAINT_WEIGHT, maxWeight)
    : Math.max(MIN_CONSTRAINT_WEIGHT, Math.floor(weight * CONSTRAINT_WEIGHT_DECAY));
}

function getStrictWeight({ counter }: Constraint, isViolated: boolean, maxWeight: number): number {
  // A split together group scores the same however many teams it spans.
  return isViolated && counter.rule.kind === 'together' ? 0 : maxWeight;
}

/** Sets each constraint's weight for the next iteration, and each block's `maxSaving` to match. */
export function updateConstraintWeights(state: SearchState, tiers: Constraint[][], mode: WeightMode): void {
  const getWeight = mode === 'strict' ? getStrictWeight : getAdaptedWeight;
  state.blockStates.forEach((blockState) => (blockState.maxSaving = 0));
  tiers.forEach((tier, tierIndex) => {
    const maxWeight = MAX_CONSTRAINT_WEIGHT * MAX_WEIGHT_TIER_FACTOR ** tierIndex;
    tier.forEach((constraint) => {
      const isViolated = constraint.counter.cost > constraint.minCost;
      constraint.weight = getWeight(constraint, isViolated, maxWeight);
      if (isViolated) addMaxSavings(constraint);
    });
  });
}
