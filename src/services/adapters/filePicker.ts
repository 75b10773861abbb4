import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker } from '@/services/types';

import { deleteDirectory } from './directories';

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: chat and drive apps often report a JSON file as plain text or binary data.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  // expo-document-picker copies into this directory on both platforms.
  deleteFiles: () => deleteDirectory(new Directory(Paths.cache, 'DocumentPicker')),
};
