import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { drawingSize, subjectOf } from './catalogue';
import { createHand, MEDIA } from './hand';
import { createRandom } from './random';
import { DRAW } from './subjects';

const WHITES = ['#FFFFFF', '#FDFCF8', '#FCF9F0'];
const COLOURED = ['#FFF3BF', '#DDF0FB', '#FDE3EA', '#E4F4DA'];
const NIGHT = '#232B55';

/** A child's drawing. The seed decides its subject, medium, paper and every wobble. */
export function drawArt(seed: number, longSide?: number, paper?: string): Canvas {
  const random = createRandom(`drawing ${seed}`);
  const { name } = subjectOf(seed);
  const { width, height } = drawingSize(seed, longSide);
  const sheet = createCanvas(width, height);
  const context = sheet.getContext('2d');
  const ownPaper = name === 'rocket' ? NIGHT : random.pick(random.chance(0.35) ? COLOURED : WHITES);
  context.fillStyle = paper ?? ownPaper;
  context.fillRect(0, 0, width, height);
  DRAW[name](createHand(context, Math.min(width, height) / 100, random.pick(MEDIA), random), random);
  context.globalAlpha = 1;
  return sheet;
}
