import { packGroups } from './packGroups';
import { addBlock, getMemberBlocks, mergeBlocks, type Partition } from './partition';
import { shuffleItems, type Random } from './random';

/** Fills an empty partition: together blocks first, then a snake draft by descending skill. */
export function draftTeams(partition: Partition, random: Random): void {
  const { teams, counters, blockByMemberId } = partition;
  const capacities = teams.map(({ index }) => Math.ceil((blockByMemberId.size - index) / teams.length));
  const groups = counters.filter(({ rule }) => rule.kind === 'together').map(({ rule }) => rule.memberIds);
  const groupsByTeam = packGroups(shuffleItems(groups, random), capacities);
  for (const team of teams) {
    for (const group of groupsByTeam[team.index]) {
      addBlock(partition, team, mergeBlocks(getMemberBlocks(partition, group)));
    }
  }

  const packedIds = new Set(groupsByTeam.flat(2));
  const remainingIds = [...blockByMemberId.keys()].filter((id) => !packedIds.has(id));
  const picks = getMemberBlocks(partition, shuffleItems(remainingIds, random));
  picks.sort((left, right) => left.skillTotal - right.skillTotal);
  let openTeams = teams;
  while (picks.length > 0) {
    openTeams = openTeams.filter((team) => team.size < capacities[team.index]).reverse();
    for (const team of openTeams) {
      const block = picks.pop();
      if (block) addBlock(partition, team, block);
    }
  }
}
