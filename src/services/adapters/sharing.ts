import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { HostView, Sharing } from '@/services/types';

import { deleteDirectory } from './directories';

const getOutputDirectory = () => new Directory(Paths.cache, 'shared');

async function writeOutputFile(
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<File> {
  const outputDirectory = getOutputDirectory();
  outputDirectory.create({ idempotent: true });
  const file = new File(outputDirectory, fileName);
  await file.write(content, { encoding });
  return file;
}

/** Returns base64. With `tmpfile`, the path's form differs by platform and the file is outside our directory. */
export function capturePng(view: HostView): Promise<string> {
  // Without useRenderInContext, iOS returns a blank image for a large view and reports success.
  return captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareImage(fileName, view) {
    const file = await writeOutputFile(fileName, await capturePng(view), 'base64');
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareJson(fileName, json) {
    const file = await writeOutputFile(fileName, json, 'utf8');
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  deleteFiles: () => deleteDirectory(getOutputDirectory()),
};
