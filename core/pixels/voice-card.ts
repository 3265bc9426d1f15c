import { paint, toJpeg, withScope, type Jpeg, type SkiaApi } from './skia';

const SIZE = { width: 1200, height: 900 };
const BARS = [0.2, 0.45, 0.8, 0.55, 1, 0.7, 0.35, 0.6, 0.25];

/** A sound wave on cream: the picture of a recovered recording whose piece is unknown. */
export function drawVoiceCard(skia: SkiaApi, _: null): Jpeg {
  'worklet';
  return withScope(skia, (scope) => {
    const rose = scope.own(skia.Paint());
    rose.setColor(Float32Array.of(0.79, 0.66, 0.6, 1));
    const card = paint(scope, SIZE, (canvas) => {
      canvas.clear(Float32Array.of(0.98, 0.97, 0.96, 1));
      BARS.forEach((share, index) => {
        const rect = { x: 256 + 80 * index, y: 450 - 220 * share, width: 48, height: 440 * share };
        canvas.drawRRect({ rect, rx: 24, ry: 24 }, rose);
      });
    });
    return toJpeg(card, 90);
  });
}
