import { packGroups } from './packGroups';
import { addBlock, getMemberBlocks, getTeamMemberIds, mergeBlocks, type Partition } from './partition';
import { shuffleItems, type Random } from './random';
import { getEvenSizes } from './teamLists';

function assignTogetherGroups(partition: Partition, capacities: number[], random: Random): void {
  const groups = partition.constraints.flatMap(({ rule }) =>
    rule.kind === 'together' ? [rule.memberIds] : [],
  );
  const { groupsByTeam, isComplete } = packGroups(shuffleItems(groups, random), capacities);
  for (const team of partition.teams) {
    for (const group of groupsByTeam[team.index]) {
      const memberBlocks = getMemberBlocks(partition, group);
      // When a group has to be split, members stay unmerged so that the search can choose which group.
      const blocks = isComplete ? [mergeBlocks(memberBlocks)] : memberBlocks;
      for (const block of blocks) addBlock(partition, team, block);
    }
  }
}

function draftRemainingMembers(partition: Partition, capacities: number[], random: Random): void {
  const assignedIds = new Set(getTeamMemberIds(partition).flat());
  const remainingIds = [...partition.blockByMemberId.keys()].filter((id) => !assignedIds.has(id));
  const blocks = getMemberBlocks(partition, shuffleItems(remainingIds, random));
  blocks.sort((left, right) => right.skillTotal - left.skillTotal);

  let openTeams = partition.teams;
  while (blocks.length > 0) {
    openTeams = openTeams.filter((team) => team.size < capacities[team.index]).reverse();
    blocks
      .splice(0, openTeams.length)
      .forEach((block, index) => addBlock(partition, openTeams[index], block));
  }
}

/** Fills an empty partition: together groups first, then a snake draft by descending skill. */
export function draftTeams(partition: Partition, random: Random): void {
  const capacities = getEvenSizes(partition.blockByMemberId.size, partition.teams.length);
  assignTogetherGroups(partition, capacities, random);
  draftRemainingMembers(partition, capacities, random);
}
