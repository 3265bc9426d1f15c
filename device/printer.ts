import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { withSerif } from '@/core/books/html';
import type { Printer } from '@/core/services';

import { takeBytes } from './files';

/** The font ships inside the app, so in a release this reads it from the bundle and downloads nothing. */
async function readSerif(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(Lora_400Regular_Italic).downloadAsync();
  return new File(localUri ?? uri).base64();
}

export const printer: Printer = {
  async print(html, { width, height }) {
    const { uri } = await printToFileAsync({
      html: withSerif(html, await readSerif()),
      width,
      height,
      // Android would otherwise follow the phone's text size.
      textZoom: 100,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
    });
    return takeBytes(uri);
  },
};
