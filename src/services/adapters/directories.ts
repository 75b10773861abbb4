import type { Directory } from 'expo-file-system';

/** Reports a failure as a rejection, so that a caller that deletes several directories attempts them all. */
export function deleteDirectory(directory: Directory): Promise<void> {
  return new Promise((resolve) => {
    if (directory.exists) directory.delete();
    resolve();
  });
}
