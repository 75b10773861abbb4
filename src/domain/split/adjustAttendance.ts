import { range, sumBy } from 'es-toolkit';

import { evaluateTeams } from './evaluateTeams';
import {
  addBlock,
  createPartition,
  getMemberBlocks,
  getScore,
  getTeamMemberIds,
  removeBlock,
  type Block,
  type Partition,
  type Team,
} from './partition';
import { compareScores, type Score } from './score';
import { indexTeamsByMemberId } from './teamLists';
import type { AttendanceAdjustment, MemberMove, SplitCriteria } from './types';

/** Covers every option of one change among 1,000 members, or of a few changes in a club. */
const MAX_EVALUATION_COUNT = 4000;

/** `source` is undefined for an arrival. */
type Move = { block: Block; source?: Team; target: Team };

function applyMove(partition: Partition, { block, source, target }: Move): void {
  if (source) removeBlock(partition, source, block);
  addBlock(partition, target, block);
}

function revertMove(partition: Partition, { block, source, target }: Move): void {
  removeBlock(partition, target, block);
  if (source) addBlock(partition, source, block);
}

/** The teams that may gain or lose a member on a shortest way to sizes within one. */
function classifyTeams({ teams, blockByMemberId }: Partition) {
  const minSize = Math.floor(blockByMemberId.size / teams.length);
  const largeTeamSurplus =
    teams.filter((team) => team.size > minSize).length - (blockByMemberId.size % teams.length);
  return {
    targets: teams.filter((team) => team.size < (largeTeamSurplus < 0 ? minSize + 1 : minSize)),
    sources: teams.filter((team) => team.size > (largeTeamSurplus > 0 ? minSize : minSize + 1)),
    transferCount:
      Math.max(0, largeTeamSurplus) + sumBy(teams, (team) => Math.max(0, team.size - minSize - 1)),
  };
}

/** Up to `maxCount` evenly spaced options for `arrival`, or for a transfer when it is undefined. */
function listMoves(partition: Partition, arrival: Block | undefined, maxCount: number): Move[] {
  const { sources, targets } = classifyTeams(partition);
  const origins = arrival
    ? [{ block: arrival }]
    : sources.flatMap((source) => source.blocks.map((block) => ({ block, source })));
  targets.sort((left, right) => left.skillTotal - right.skillTotal);
  const optionCount = origins.length * targets.length;
  return range(0, optionCount, Math.ceil(optionCount / maxCount)).map((index) => ({
    ...origins[index % origins.length],
    target: targets[Math.floor(index / origins.length)],
  }));
}

/** Depth-first search, best option first: greedy at first, then exhaustive while evaluations remain. */
function findBestMoves(partition: Partition, arrivals: Block[]): Move[] {
  const moveCount = arrivals.length + classifyTeams(partition).transferCount;
  const moves: Move[] = [];
  let best: { moves: Move[]; score: Score } | undefined;
  let evaluationCount = 0;

  function scoreMove(move: Move) {
    evaluationCount++;
    applyMove(partition, move);
    const score = getScore(partition);
    revertMove(partition, move);
    return { move, score };
  }

  function extendMoves(): void {
    const options = listMoves(partition, arrivals.at(moves.length), MAX_EVALUATION_COUNT / moveCount)
      .map(scoreMove)
      .sort((left, right) => compareScores(left.score, right.score));
    for (const { move, score } of options) {
      if (moves.length === moveCount - 1) {
        if (!best || compareScores(score, best.score) < 0) best = { moves: [...moves, move], score };
        return;
      }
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

const toMemberMove = ({ block, target }: Move): MemberMove => ({
  memberId: block.memberIds[0],
  teamIndex: target.index,
});

/**
 * Fits `teams` to `criteria.members`, moving as few assigned members as sizes within one allow.
 * Requires `criteria.members.length >= teams.length`.
 */
export function adjustAttendance(criteria: SplitCriteria, teams: string[][]): AttendanceAdjustment {
  const partition = createPartition(criteria, teams);
  const teamIndexById = indexTeamsByMemberId(teams);
  const arrivalIds = criteria.members.map((member) => member.id).filter((id) => !teamIndexById.has(id));
  // Highest skill first, so that the later, smaller skills even out what remains.
  const arrivals = getMemberBlocks(partition, arrivalIds).sort(
    (left, right) => right.skillTotal - left.skillTotal,
  );

  const moves = findBestMoves(partition, arrivals);
  for (const move of moves) applyMove(partition, move);
  return {
    ...evaluateTeams(criteria, getTeamMemberIds(partition)),
    arrivals: moves.slice(0, arrivals.length).map(toMemberMove),
    transfers: moves.slice(arrivals.length).map(toMemberMove),
  };
}
