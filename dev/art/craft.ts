import { createCanvas, type Canvas } from '@napi-rs/canvas';
import range from 'lodash/range';

import { createHand, oval } from './hand';
import { INK } from './motifs';
import { createRandom } from './random';

const MANES = [
  [INK.orange, INK.red],
  [INK.pink, INK.purple],
  [INK.teal, INK.blue],
];
const TUFTS = 14;

/** A lion made of a painted paper plate and tufts of card, on a clear square. */
export function makeCraft(seed: number, side: number): Canvas {
  const random = createRandom(`craft ${seed}`);
  const craft = createCanvas(side, side);
  const context = craft.getContext('2d');
  const unit = side / 100;
  const cutOut = (colour: string, reach: number, angle: number, long: number, short: number): void => {
    const [x, y] = [50 + reach * Math.cos(angle), 50 + reach * Math.sin(angle)];
    context.fillStyle = colour;
    context.beginPath();
    context.ellipse(x * unit, y * unit, long * unit, short * unit, angle, 0, 2 * Math.PI);
    context.fill();
  };

  context.save();
  Object.assign(context, { shadowColor: 'rgba(30,15,0,0.3)', shadowBlur: 0.8 * unit });
  for (const tuft of range(TUFTS)) {
    const angle = (2 * Math.PI * (tuft + random.between(-0.15, 0.15))) / TUFTS;
    cutOut(MANES[seed % MANES.length][tuft % 2], random.between(33, 36), angle, 12, random.between(7, 8.5));
  }
  cutOut('#FBFAF5', 0, 0, 32, 32);
  cutOut('#F4F2EA', 0, 0, 24, 24);
  context.restore();

  const hand = createHand(context, unit, 'paint', random);
  hand.colourIn(INK.yellow, oval(50, 50, 27));
  for (const way of [-1, 1]) {
    hand.dot(INK.white, 50 + way * 10, 42, 4.5);
    hand.dot(INK.black, 50 + way * 10, 43, 2.2);
    hand.line(INK.black, oval(50 + way * 4.5, 57, 4.5, 5, 0, 0.5), 0.5);
    for (const tilt of [-3, 1, 5]) hand.line(INK.brown, [50 + way * 12, 55, 50 + way * 25, 54 + tilt], 0.3);
  }
  hand.dot(INK.brown, 50, 53, 3.4);
  return craft;
}
