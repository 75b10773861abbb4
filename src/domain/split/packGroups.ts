import { sum, sumBy } from 'es-toolkit';

import { mergeGroups } from './mergeGroups';

/** Bin packing is NP-hard, so backtracking stops after this many steps, a fraction of a second. */
const MAX_STEP_COUNT = 100_000;

/** Each team's merged groups, as member ids. */
type GroupsByTeam = string[][][];

/** Puts each group into the emptiest team, which gives the search its best start but can fail. */
function spreadGroups(groups: string[][], capacities: number[]): GroupsByTeam | undefined {
  const freeSlotCounts = [...capacities];
  const groupsByTeam: GroupsByTeam = capacities.map(() => []);
  for (const group of groups) {
    const teamIndex = freeSlotCounts.indexOf(Math.max(...freeSlotCounts));
    if (freeSlotCounts[teamIndex] < group.length) return undefined;
    freeSlotCounts[teamIndex] -= group.length;
    groupsByTeam[teamIndex].push(group);
  }
  return groupsByTeam;
}

/** Fills one team after another. `groups` and `capacities` must descend by size. */
function packGroupsByBacktracking(
  groups: string[][],
  capacities: number[],
  maxStepCount: number,
): GroupsByTeam | undefined {
  const groupsByTeam: GroupsByTeam = capacities.map(() => []);
  const pendingGroups = [...groups];
  const failedStates = new Set<string>();
  let stepCount = 0;

  /** `spareSlotCount` is how many slots may still be left to ungrouped members. */
  function startTeam(teamIndex: number, spareSlotCount: number): boolean {
    if (pendingGroups.length === 0) return true;
    if (pendingGroups[0].length > capacities[teamIndex]) return false;
    const state = `${teamIndex}:${pendingGroups.map((group) => group.length).join()}`;
    if (failedStates.has(state)) return false;
    if (fillTeam(teamIndex, capacities[teamIndex], 0, spareSlotCount)) return true;
    failedStates.add(state);
    return false;
  }

  function fillTeam(
    teamIndex: number,
    freeSlotCount: number,
    firstIndex: number,
    spareSlotCount: number,
  ): boolean {
    if (++stepCount > maxStepCount) return false;
    // Groups of one size are interchangeable, so each size is tried once.
    let maxSize = freeSlotCount;
    for (let index = firstIndex; index < pendingGroups.length && maxSize > 1; index++) {
      const group = pendingGroups[index];
      if (group.length > maxSize) continue;
      pendingGroups.splice(index, 1);
      if (fillTeam(teamIndex, freeSlotCount - group.length, index, spareSlotCount)) {
        groupsByTeam[teamIndex].push(group);
        return true;
      }
      pendingGroups.splice(index, 0, group);
      // While all remaining teams are empty and equal, they are symmetric: only the largest group is tried.
      if (freeSlotCount === capacities[teamIndex] && freeSlotCount === capacities[capacities.length - 1])
        return false;
      maxSize = group.length - 1;
    }
    return freeSlotCount <= spareSlotCount && startTeam(teamIndex + 1, spareSlotCount - freeSlotCount);
  }

  return startTeam(0, sum(capacities) - sumBy(groups, (group) => group.length)) ? groupsByTeam : undefined;
}

function packAllGroups(
  groups: string[][],
  capacities: number[],
  maxStepCount: number,
): GroupsByTeam | undefined {
  const mergedGroups = mergeGroups(groups).sort((left, right) => right.length - left.length);
  return (
    spreadGroups(mergedGroups, capacities) ?? packGroupsByBacktracking(mergedGroups, capacities, maxStepCount)
  );
}

/**
 * Packs together groups into teams of `capacities`, which must descend. A group larger than every team
 * is ignored. If the others do not all fit, `isComplete` is false and the smallest are kept first.
 */
export function packGroups(
  groups: string[][],
  capacities: number[],
): { groupsByTeam: GroupsByTeam; isComplete: boolean } {
  const fittingGroups = groups.filter((group) => group.length <= capacities[0]);
  const completePacking = packAllGroups(fittingGroups, capacities, MAX_STEP_COUNT);
  if (completePacking) return { groupsByTeam: completePacking, isComplete: true };

  const keptGroups: string[][] = [];
  let groupsByTeam: GroupsByTeam = capacities.map(() => []);
  for (const group of fittingGroups.sort((left, right) => left.length - right.length)) {
    const packing = packAllGroups([...keptGroups, group], capacities, MAX_STEP_COUNT / groups.length);
    if (!packing) continue;
    keptGroups.push(group);
    groupsByTeam = packing;
  }
  return { groupsByTeam, isComplete: false };
}
