import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web/index.js';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

import type { SkiaApi } from '@/core/pixels/skia';

/** React Native Skia's own API over CanvasKit. Node finds the WebAssembly file by itself. */
export async function loadSkia(wasmUrl?: string): Promise<SkiaApi> {
  const canvasKit = await CanvasKitInit(wasmUrl ? { locateFile: () => wasmUrl } : undefined);
  return JsiSkApi(canvasKit);
}
