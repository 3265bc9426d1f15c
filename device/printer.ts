import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/core/services';

import { takeBytes } from './files';

export const printer: Printer = {
  async print(html, { width, height }) {
    const { uri } = await printToFileAsync({
      html,
      // Android takes whole points, and would otherwise follow the phone's text size.
      width: Math.ceil(width),
      height: Math.ceil(height),
      textZoom: 100,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
    });
    return takeBytes(uri);
  },
};
