import { type Candidate, getBetterCandidate } from './candidate';
import { getIterationCounts, MAX_ITERATION_COUNT, MAX_STALLED_ITERATION_COUNT } from './iterationCounts';
import { getLowerBound } from './lowerBound';
import { getScore, type Partition } from './partition';
import type { Random } from './random';
import { getRequiredCounters } from './redo';
import { compareConstraints, compareFairness, type Score } from './score';
import { createSearchState } from './searchState';
import { selectSwap } from './selectSwap';
import { applySwap, initializeRepeatCosts, restoreTeams } from './swap';
import { adaptSkillWeight, groupIntoTiers, updateConstraintWeights, type WeightMode } from './weights';

type SearchResult = Candidate & { iteration: number };

/**
 * Tabu search with adaptive weights. Mutates `partition`, and returns the best partition visited.
 * With `previous`, only a valid Redo of it counts, so there may be none.
 */
export function searchPartition(
  partition: Partition,
  random: Random,
  previous?: Partition,
): SearchResult | undefined {
  const state = createSearchState(partition, random);
  initializeRepeatCosts(state);
  const tiers = groupIntoTiers(state.constraints, previous ? getRequiredCounters(partition, previous) : []);
  const lowerBound = getLowerBound(partition, state.constraints);
  const iterationCounts = getIterationCounts(partition, state.blockStates.length);

  function runIteration(weightMode: WeightMode): Score {
    updateConstraintWeights(state, tiers, weightMode);
    const swap = selectSwap(state);
    if (swap) applySwap(state, swap);
    state.iteration++;
    return getScore(partition);
  }

  function getImprovement(score: Score, best?: SearchResult): SearchResult | undefined {
    const candidate = getBetterCandidate(partition, score, best, previous);
    return candidate && { ...candidate, iteration: state.iteration };
  }

  /** Runs while `skillWeight` is still 0, so its swaps ignore skill. */
  function runRandomWalk(): void {
    while (state.iteration < iterationCounts.randomWalk) runIteration('adaptive');
  }

  /** Seeks the lower bound on the constraints and the skill gap. */
  function findFairestResult(): SearchResult | undefined {
    let score = getScore(partition);
    let best = getImprovement(score);
    while (
      state.iteration < iterationCounts.fairness &&
      (!best || compareFairness(best.score, lowerBound) > 0)
    ) {
      adaptSkillWeight(state, score.skillGap > lowerBound.skillGap);
      score = runIteration('adaptive');
      best = getImprovement(score, best) ?? best;
    }
    return best;
  }

  /** Accepts what `findFairestResult` could not improve, and works on the priorities below it. */
  function refineResult(fairest: SearchResult): SearchResult {
    // Adaptive weights trade conflicting constraints back and forth, which leaves skill neglected.
    const hasConflict = compareConstraints(fairest.score, lowerBound) > 0;
    const firstIteration = state.iteration;
    const lastIteration = Math.min(MAX_ITERATION_COUNT, firstIteration + iterationCounts.refinement);
    restoreTeams(state, fairest.blocksByTeam);
    let { score } = fairest;
    let best = fairest;
    while (state.iteration < lastIteration) {
      if (state.iteration - Math.max(firstIteration, best.iteration) >= MAX_STALLED_ITERATION_COUNT) break;
      const targetGap = hasConflict ? lowerBound.skillGap : best.score.skillGap;
      if (best.score.skillGap === targetGap && best.score.repeat === 0) break;
      adaptSkillWeight(state, score.skillGap > targetGap);
      score = runIteration(hasConflict ? 'strict' : 'adaptive');
      best = getImprovement(score, best) ?? best;
    }
    return best;
  }

  runRandomWalk();
  const fairest = findFairestResult();
  return fairest && refineResult(fairest);
}
