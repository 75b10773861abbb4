import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SnapshotFile } from '@/services/types';

import { deleteDirectory } from './directories';

// iCloud backs up the document directory but not the cache. Android's backup is disabled in app.json.
const getSnapshotDirectory = () =>
  new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'snapshot');

const getGenerationFile = (generation: number) => new File(getSnapshotDirectory(), `${generation}.json`);

function listGenerations(): number[] {
  const directory = getSnapshotDirectory();
  if (!directory.exists) return [];
  return directory
    .list()
    .map((entry) => Number.parseInt(entry.name, 10))
    .filter(Number.isInteger);
}

/**
 * expo-file-system overwrites by deleting the destination first, which is not atomic. So a complete file is
 * renamed to the next generation number, and only then are the earlier generations deleted.
 */
export const snapshotFile: SnapshotFile = {
  async readText() {
    const generations = listGenerations();
    return generations.length === 0 ? null : getGenerationFile(Math.max(...generations)).text();
  },
  async writeText(text) {
    const directory = getSnapshotDirectory();
    directory.create({ idempotent: true });
    const earlierGenerations = listGenerations();
    const temporaryFile = new File(directory, 'incomplete.tmp');
    await temporaryFile.write(text);
    await temporaryFile.move(getGenerationFile(Math.max(0, ...earlierGenerations) + 1));
    for (const generation of earlierGenerations) getGenerationFile(generation).delete();
  },
  deleteFiles: () => deleteDirectory(getSnapshotDirectory()),
};
