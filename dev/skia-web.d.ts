declare module '@shopify/react-native-skia/lib/commonjs/skia/web/index.js' {
  import type { Skia } from '@shopify/react-native-skia';
  import type { CanvasKit } from 'canvaskit-wasm';

  export function JsiSkApi(canvasKit: CanvasKit): typeof Skia;
}
