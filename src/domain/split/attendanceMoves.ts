import { meanBy, range, sumBy } from 'es-toolkit';

import { addBlock, getScore, removeBlock, type Block, type Partition, type Team } from './partition';
import { compareScores, type Score } from './score';
import { getGap } from './teamLists';

/** Covers every option of one change among 1,000 members, or of a few changes in a club. */
const MAX_EVALUATION_COUNT = 2000;

/** `source` is undefined for an arrival. */
export type Move = { block: Block; source?: Team; target: Team };

export function applyMove(partition: Partition, { block, source, target }: Move): void {
  if (source) removeBlock(partition, source, block);
  addBlock(partition, target, block);
}

function revertMove(partition: Partition, { block, source, target }: Move): void {
  removeBlock(partition, target, block);
  if (source) addBlock(partition, source, block);
}

/**
 * Every team ends at `minSize` or one more.
 * `largeTeamSurplus` is the number of teams above `minSize` now, less the number at the end.
 */
function getSizeBalance({ teams, blockByMemberId }: Partition) {
  const minSize = Math.floor(blockByMemberId.size / teams.length);
  const largeTeamCount = teams.filter((team) => team.size > minSize).length;
  return { minSize, largeTeamSurplus: largeTeamCount - (blockByMemberId.size % teams.length) };
}

function countRequiredTransfers(partition: Partition): number {
  const { minSize, largeTeamSurplus } = getSizeBalance(partition);
  return (
    Math.max(0, largeTeamSurplus) + sumBy(partition.teams, (team) => Math.max(0, team.size - minSize - 1))
  );
}

/** Up to `maxCount` of `items`, and at least one, evenly spaced from the first. */
function sampleItemsEvenly<Item>(items: Item[], maxCount: number): Item[] {
  return range(0, items.length, Math.ceil(items.length / maxCount)).map((index) => items[index]);
}

/**
 * Up to about `maxCount` moves for `arrival`, or for a transfer when it is undefined.
 * None raises the number of transfers that remain.
 */
function listMoves(partition: Partition, arrival: Block | undefined, maxCount: number): Move[] {
  const { minSize, largeTeamSurplus } = getSizeBalance(partition);
  // The skill gap often ties, and the lowest total is then the best target, so it comes first.
  const targets = partition.teams
    .filter((team) => team.size < (largeTeamSurplus < 0 ? minSize + 1 : minSize))
    .sort((left, right) => left.skillTotal - right.skillTotal);
  if (arrival) return targets.slice(0, maxCount).map((target) => ({ block: arrival, target }));

  const sources = partition.teams.filter(
    (team) => team.size > (largeTeamSurplus > 0 ? minSize : minSize + 1),
  );
  const sampledSources = sampleItemsEvenly(sources, maxCount);
  const removals = sampledSources.flatMap((source) =>
    sampleItemsEvenly(source.blocks, maxCount / sampledSources.length).map((block) => ({ block, source })),
  );
  return targets
    .slice(0, Math.ceil(maxCount / removals.length))
    .flatMap((target) => removals.map((removal) => ({ ...removal, target })));
}

/**
 * The skill gap if members of `meanSkill` evened out the sizes.
 * Ranked by raw totals, each early transfer would take the strongest member and overshoot.
 */
function getProjectedGap({ teams }: Partition, meanSkill: number): number {
  return getGap(teams.map((team) => team.skillTotal - meanSkill * team.size));
}

/**
 * Returns a move for each of `arrivals`, then the fewest transfers that bring sizes within one.
 * The search is depth-first, best option first: greedy at first, then exhaustive while evaluations remain.
 */
export function findBestMoves(partition: Partition, arrivals: Block[]): Move[] {
  const moveCount = arrivals.length + countRequiredTransfers(partition);
  const meanSkill = meanBy([...partition.blockByMemberId.values()], (block) => block.skillTotal);
  const moves: Move[] = [];
  let best: { moves: Move[]; score: Score } | undefined;
  let evaluationCount = 0;

  function scoreMove(move: Move, isLastMove: boolean) {
    evaluationCount++;
    applyMove(partition, move);
    const score = getScore(partition);
    if (move.source && !isLastMove) score.skillGap = getProjectedGap(partition, meanSkill);
    revertMove(partition, move);
    return { move, score };
  }

  function extendMoves(): void {
    const isLastMove = moves.length === moveCount - 1;
    const options = listMoves(partition, arrivals[moves.length], Math.ceil(MAX_EVALUATION_COUNT / moveCount))
      .map((move) => scoreMove(move, isLastMove))
      .sort((left, right) => compareScores(left.score, right.score));
    if (isLastMove) {
      const [{ move, score }] = options;
      if (!best || compareScores(score, best.score) < 0) best = { moves: [...moves, move], score };
      return;
    }
    for (const { move } of options) {
      applyMove(partition, move);
      moves.push(move);
      extendMoves();
      moves.pop();
      revertMove(partition, move);
      if (evaluationCount >= MAX_EVALUATION_COUNT) return;
    }
  }

  if (moveCount > 0) extendMoves();
  return best?.moves ?? [];
}
