import { createCanvas, type Canvas } from '@napi-rs/canvas';
import noop from 'lodash/noop';

import { drawingSize, subjectOf } from './catalogue';
import { createHand, MEDIA, oval, type Hand, type Medium } from './hand';
import { createRandom, type Random } from './random';
import { DRAW } from './subjects';

const WHITES = ['#FFFFFF', '#FDFCF8', '#FCF9F0'];
const COLOURED = ['#FFF3BF', '#DDF0FB', '#FDE3EA', '#E4F4DA'];
const NIGHT = '#232B55';

/** From a hard pencil, lightly held, to a soft one. */
const LEADS = ['#ABABAE', '#97979B', '#7E7E83'];
const PENCIL_WEIGHT = 0.3;

function blankSheet(seed: number, longSide: number | undefined, paper: string): Canvas {
  const { width, height } = drawingSize(seed, longSide);
  const sheet = createCanvas(width, height);
  Object.assign(sheet.getContext('2d'), { fillStyle: paper }).fillRect(0, 0, width, height);
  return sheet;
}

function drawOn(sheet: Canvas, medium: Medium, random: Random, draw: (hand: Hand) => void): Canvas {
  const context = sheet.getContext('2d');
  draw(createHand(context, Math.min(sheet.width, sheet.height) / 100, medium, random));
  context.globalAlpha = 1;
  return sheet;
}

/** A child's drawing. The seed decides its subject, medium, paper and every wobble. */
export function drawArt(seed: number, longSide?: number, paper?: string): Canvas {
  const random = createRandom(`drawing ${seed}`);
  const { name } = subjectOf(seed);
  const ownPaper = name === 'rocket' ? NIGHT : random.pick(random.chance(0.35) ? COLOURED : WHITES);
  const sheet = blankSheet(seed, longSide, paper ?? ownPaper);
  return drawOn(sheet, random.pick(MEDIA), random, (hand) => DRAW[name](hand, random));
}

/** The seed's subject in thin grey outlines, with whatever `addition` draws after that. */
export function drawInPencil(seed: number, longSide?: number, addition?: (pencil: Hand) => void): Canvas {
  const random = createRandom(`pencil ${seed}`);
  const lead = random.pick(LEADS);
  return drawOn(blankSheet(seed, longSide, WHITES[1]), 'felt-tip', random, (hand) => {
    const pencil: Hand = {
      line: (_, outline) => hand.line(lead, outline, PENCIL_WEIGHT),
      colourIn: noop,
      shape: (_, outline) => pencil.line(lead, [...outline, outline[0], outline[1]]),
      dot: (_, x, y, radius) => pencil.line(lead, oval(x, y, radius)),
    };
    DRAW[subjectOf(seed).name](pencil, random);
    addition?.(pencil);
  });
}
