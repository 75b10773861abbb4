import { asyncNoop, noop } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';

import { device } from '@/services/adapters/device';
import { capturePng } from '@/services/adapters/sharing';
import type { Services } from '@/services/types';

const SNAPSHOT_KEY = 'snapshot';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Stand-ins for what a browser lacks. Shared text appears in an alert, and shared files are downloaded. */
export const browserServices: Partial<Services> = {
  sharing: {
    shareText: (text) => Promise.resolve().then(() => window.alert(text)),
    shareImage: async (fileName, view) =>
      downloadFile(fileName, `data:image/png;base64,${await capturePng(view)}`),
    shareJson: (fileName, json) =>
      Promise.resolve().then(() => downloadFile(fileName, URL.createObjectURL(new Blob([json])))),
    deleteFiles: asyncNoop,
  },
  filePicker: {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
      return file ? { byteCount: file.size, readText: () => file.text() } : null;
    },
    deleteFiles: asyncNoop,
  },
  // AsyncStorage uses localStorage here, so clearing that and reloading simulates a lost database.
  snapshotFile: {
    readText: () => Promise.resolve(sessionStorage.getItem(SNAPSHOT_KEY)),
    writeText: (text) => Promise.resolve().then(() => sessionStorage.setItem(SNAPSHOT_KEY, text)),
    deleteFiles: () => Promise.resolve().then(() => sessionStorage.removeItem(SNAPSHOT_KEY)),
  },
  device: { ...device, setColorScheme: noop, setAccessibilityFocus: noop },
};
