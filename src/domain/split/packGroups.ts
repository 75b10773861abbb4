import { sortBy } from 'es-toolkit';

import { mergeGroups } from './mergeGroups';

/** Bin packing is NP-hard, so the search gives up after this many dead ends. */
const MAX_FAILED_STATE_COUNT = 2000;

function packDisjointGroups(groups: string[][], capacities: number[]): string[][][] | undefined {
  const sortedGroups = [...groups].sort((left, right) => right.length - left.length);
  const freeSlots = [...capacities];
  const groupsByTeam = capacities.map((): string[][] => []);
  const failedStates = new Set<string>();

  function packFrom(groupIndex: number): boolean {
    if (groupIndex === sortedGroups.length) return true;
    const teamIndexes = [...freeSlots.keys()].sort((left, right) => freeSlots[right] - freeSlots[left]);
    const state = teamIndexes.map((teamIndex) => freeSlots[teamIndex]).join();
    if (failedStates.has(state) || failedStates.size >= MAX_FAILED_STATE_COUNT) return false;
    const group = sortedGroups[groupIndex];
    for (const teamIndex of teamIndexes) {
      if (freeSlots[teamIndex] < group.length) break;
      freeSlots[teamIndex] -= group.length;
      groupsByTeam[teamIndex].push(group);
      if (packFrom(groupIndex + 1)) return true;
      groupsByTeam[teamIndex].pop();
      freeSlots[teamIndex] += group.length;
    }
    failedStates.add(state);
    return false;
  }

  return packFrom(0) ? groupsByTeam : undefined;
}

/** Returns each team's merged together groups. Groups that do not fit `capacities` are left out. */
export function packGroups(groups: string[][], capacities: number[]): string[][][] {
  const keptGroups = sortBy(groups, [(group) => group.length]);
  for (;;) {
    const groupsByTeam = packDisjointGroups(mergeGroups(keptGroups), capacities);
    if (groupsByTeam) return groupsByTeam;
    keptGroups.pop();
  }
}
