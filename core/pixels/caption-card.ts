import { fitInside, type Size } from '../base/geometry';
import { shrink, stretchBrush } from './resample';
import { BLEND, decode, paint, sizeOf, toJpeg, withScope, type Jpeg, type SkiaApi } from './skia';

/** In pixels. */
export const CARD_WIDTH = 1600;
const MARGIN_SHARE = 0.06;
const TALLEST_SHARE = 1.25;
const QUALITY = 92;

/** The size of a piece on a card of that width, and the space above it. */
export function cardLayout(piece: Size, width: number): { art: Size; margin: number } {
  'worklet';
  const margin = Math.round(width * MARGIN_SHARE);
  const art = fitInside(piece, { width: width - 2 * margin, height: width * TALLEST_SHARE });
  return { margin, art: { width: Math.round(art.width), height: Math.round(art.height) } };
}

interface CardParts {
  picture: Uint8Array;
  /** A picture of the words, as wide as the card and on the same ground. */
  caption: Uint8Array;
  ground: string;
}

export function drawCaptionCard(skia: SkiaApi, parts: CardParts): Jpeg {
  'worklet';
  return withScope(skia, (scope) => {
    const [picture, caption] = [decode(scope, parts.picture), decode(scope, parts.caption)];
    const width = caption.width();
    const { art, margin } = cardLayout(sizeOf(picture), width);
    const fitted = shrink(scope, picture, Math.max(art.width, art.height));
    const card = paint(scope, { width, height: margin + art.height + caption.height() }, (canvas) => {
      canvas.clear(skia.Color(parts.ground));
      canvas.drawImage(caption, 0, margin + art.height);
      canvas.translate(Math.round((width - art.width) / 2), margin);
      canvas.drawRect({ x: 0, y: 0, ...art }, stretchBrush(scope, fitted, art, BLEND.replace));
    });
    return toJpeg(card, QUALITY);
  });
}
