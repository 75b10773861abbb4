import type { Directory } from 'expo-file-system';

export function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
  return Promise.resolve();
}
