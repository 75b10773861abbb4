import { uniq } from 'es-toolkit';

/** Merges the groups that share a member, directly or through other groups. */
export function mergeGroups(groups: string[][]): string[][] {
  const mergedGroupById = new Map<string, string[]>();
  for (const group of groups) {
    const overlappingGroups = uniq(group.map((id) => mergedGroupById.get(id) ?? [id]));
    const mergedGroup = overlappingGroups.flat();
    for (const id of mergedGroup) mergedGroupById.set(id, mergedGroup);
  }
  return uniq([...mergedGroupById.values()]);
}
