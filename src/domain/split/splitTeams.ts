import { draftTeams } from './draftTeams';
import { evaluateTeams } from './evaluateTeams';
import {
  addBlock,
  createEmptyPartition,
  createPartition,
  getScore,
  getTeamMemberIds,
  removeBlock,
  type Block,
  type Partition,
  type Team,
} from './partition';
import { createRandom, shuffleItems, type Random } from './random';
import { compareFairness, compareScores, type Score } from './score';
import type { SplitRequest, SplitResult } from './types';

const MAX_ITERATION_COUNT = 500;
/** Small enough that the best candidate is sometimes uphill, which leaves local minima. */
const SAMPLE_SIZE = 24;

type Swap = { teams: Team[]; blocks: Block[] };

function applySwap(partition: Partition, { teams, blocks }: Swap): void {
  blocks.forEach((block, index) => removeBlock(partition, teams[index], block));
  blocks.reverse().forEach((block, index) => addBlock(partition, teams[index], block));
}

function applyBestSampledSwap(partition: Partition, random: Random): void {
  let best: { swap: Swap; score: Score } | undefined;
  for (let remainingCount = 1 + random(SAMPLE_SIZE * 2); remainingCount > 0; remainingCount--) {
    const teams = [0, 1].map(() => partition.teams[random(partition.teams.length)]);
    const blocks = teams.map((team) => team.blocks[random(team.blocks.length)]);
    if (teams[0] === teams[1] || blocks[0].memberIds.length !== blocks[1].memberIds.length) continue;
    const swap = { teams, blocks };
    applySwap(partition, swap);
    const score = getScore(partition);
    applySwap(partition, swap);
    if (!best || compareScores(score, best.score) < 0) best = { swap, score };
  }
  if (best) applySwap(partition, best.swap);
}

const getPartitionKey = (partition: Partition) =>
  JSON.stringify(
    getTeamMemberIds(partition)
      .map((team) => team.sort())
      .sort(),
  );

export function splitTeams(request: SplitRequest): SplitResult {
  const { seed, teamCount, previousTeams } = request;
  const random = createRandom(seed);
  const partition = createEmptyPartition(request, teamCount);
  const previous = previousTeams && createPartition(request, previousTeams);
  const isAllowed = () =>
    !previous ||
    (partition.counters.every(
      ({ rule, cost }, index) => rule.kind === 'repeat' || cost === 0 || previous.counters[index].cost > 0,
    ) &&
      getPartitionKey(partition) !== getPartitionKey(previous));

  draftTeams(partition, random);
  let best: { teams: string[][]; score: Score } | undefined;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const score = getScore(partition);
    if ((!best || compareScores(score, best.score) <= 0) && isAllowed()) {
      best = { teams: getTeamMemberIds(partition), score };
    }
    applyBestSampledSwap(partition, random);
  }

  const result = evaluateTeams(request, best ? shuffleItems(best.teams, random) : (previousTeams ?? []));
  if (!best) result.warnings.push({ kind: 'redoUnchanged' });
  else if (previous && compareFairness(best.score, getScore(previous)) > 0)
    result.warnings.push({ kind: 'redoLessEven' });
  return { ...result, seed };
}
