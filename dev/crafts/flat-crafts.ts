import range from 'lodash/range';

import { box, type Outline } from '../art/hand';
import { anyArt } from '../scenes/artwork';
import {
  anyScale,
  anywhere,
  blob,
  fill,
  mottle,
  part,
  raise,
  roughen,
  several,
  stroke,
  within,
  type Area,
} from '../scenes/brush';
import { BLACK, bright, dark, ink, paint, WHITE, wood, type Colour } from '../scenes/colours';
import { anyShape, brushMarks, paintThings } from '../scenes/marks';
import { drawing } from '../scenes/styles';

/** Draws a craft of that colour on a clear square of 100 units. */
export type Craft = (area: Area, colour: Colour) => void;

const TURN = 2 * Math.PI;

/** A closed outline round the middle, by its distance in each direction. */
const around = (steps: number, reach: (angle: number, step: number) => number, x = 50, y = 50): Outline =>
  range(steps + 1).flatMap((step) => {
    const angle = (TURN * step) / steps;
    const length = reach(angle, step % steps);
    return [x + length * Math.sin(angle), y - length * Math.cos(angle)];
  });

function composed({ context }: Area, operation: 'source-atop' | 'destination-out', draw: () => void): void {
  context.save();
  context.globalCompositeOperation = operation;
  draw();
  context.restore();
}

/** Paints only where the craft already is. */
export const onCraft = (area: Area, draw: () => void): void => composed(area, 'source-atop', draw);

function decorate(area: Area, colour: Colour): void {
  const { random } = area;
  const stickers = (): void => {
    for (const [x, y] of several(random, 1, 14).map(() => anywhere(area, 0.1)))
      raise(area, anyShape(area, x, y, anyScale(random, 2, 20)), paint(random), 1);
  };
  onCraft(area, () =>
    random.pick([anyArt, drawing, paintThings, stickers, stickers, () => brushMarks(area, colour)])(area),
  );
}

/** Ears, a mane, feathers, wool or a stick, glued on behind. */
function trimmings(area: Area, reach: number): void {
  const { random } = area;
  const [colour, size, count] = [paint(random), anyScale(random, 5, 14), random.pick([0, 0, 2, 2, 5, 12])];
  const isWool = random.chance(0.25);
  for (const angle of range(count).map(
    (index) => (count > 5 ? TURN / count : 2.4 / count) * (index - (count - 1) / 2),
  )) {
    const at = (length: number): [number, number] => [
      50 + length * Math.sin(angle),
      50 - length * Math.cos(angle),
    ];
    if (isWool) stroke(area, [...at(0), ...at(reach + 1.5 * size)], colour, size / 5);
    else fill(area, anyShape(area, ...at(reach), size), random.chance(0.3) ? paint(random) : colour);
  }
  if (random.chance(0.15)) stroke(area, [50, 60, random.between(35, 65), 112], wood(random), 4);
}

const plate: Craft = (area, colour) => {
  const { random } = area;
  trimmings(area, 44);
  const [flutes, depth] = [random.pick([36, 48, 60]), random.between(0, 0.5)];
  fill(
    area,
    around(240, (angle) => 44 + depth * Math.sin(flutes * angle)),
    colour,
  );
  const face = around(60, () => 44 * random.between(0.99, 1));
  if (random.chance(0.9))
    within(area, random.chance(0.5) ? face : around(60, () => 31), () => decorate(area, colour));
  const shade = random.between(0.02, 0.14);
  stroke(
    area,
    around(60, () => 32),
    BLACK,
    random.between(0.6, 3),
    shade,
  );
  for (const [x, y] of range(flutes).map((flute) => [
    Math.sin((TURN * flute) / flutes),
    Math.cos((TURN * flute) / flutes),
  ]))
    stroke(area, [50 + 35 * x, 50 + 35 * y, 50 + 43 * x, 50 + 43 * y], BLACK, 1.2, shade);
};

/** A hand, printed in paint and perhaps cut out with a margin of paper. */
const handPrint: Craft = (area, colour) => {
  const { random } = area;
  const spread = random.between(0.2, 0.36);
  const fingers = [-3.6, -1.4, -0.4, 0.6, 1.7].map((place, index) => {
    const [angle, length] = [place * spread, [38, 52, 57, 53, 44][index] * random.between(0.93, 1.05)];
    return [
      50 + 5 * place * (index ? 2 : 0.6),
      68,
      50 + length * Math.sin(angle),
      68 - length * Math.cos(angle),
    ];
  });
  const hand = (tint: Colour, margin: number): void => {
    fill(
      area,
      around(40, (angle) => 20 + margin + 1.5 * Math.cos(2 * angle), 50, 70),
      tint,
    );
    for (const finger of fingers) stroke(area, finger, tint, 9.5 + 2 * margin);
  };
  hand(colour, random.pick([0, 0, 2, 4, 8]));
  if (random.chance(0.35)) return decorate(area, colour);
  if (random.chance(0.2)) return;
  hand(ink(random), -0.5);
  onCraft(area, () =>
    mottle(area, colour, { cover: random.between(0.3, 1), size: anyScale(random, 30, 140), hardness: 1 }),
  );
};

const mask: Craft = (area, colour) => {
  const { random } = area;
  const wide = random.pick([-5, 0, 14]);
  const [lobes, lobe] = [random.pick([3, 4, 5, 7]), random.between(0, 5)];
  trimmings(area, 34 - wide / 2);
  fill(
    area,
    around(90, (angle) => 38 - wide * Math.cos(2 * angle) - lobe * Math.cos(lobes * angle)),
    colour,
  );
  decorate(area, colour);
  const size = random.between(4, 7);
  const eyes = [34, 66].map((x) => around(24, (angle) => size - 1.5 * Math.cos(2 * angle), x, 46));
  if (random.chance(0.6)) for (const eye of eyes) stroke(area, eye, random.pick([bright, dark])(random), 4);
  composed(area, 'destination-out', () => eyes.forEach((eye) => fill(area, eye, WHITE)));
};

/** A star, a leaf or a creature, cut from paper. */
const paperShape: Craft = (area, colour) => {
  const { random } = area;
  const reaches = range(14).map(() => random.between(22, 50));
  const waist = random.between(18, 36);
  const outlines = random.pick([
    () => [around(random.pick([10, 12, 16]), (_, step) => (step % 2 ? waist : 50))],
    () => [around(random.pick([5, 7, 9, 14]), (_, step) => reaches[step])],
    () => [blob(random, 50, 50, 36)],
    () => [
      blob(random, 50, 50, 28),
      ...several(random, 2, 7).map(() => anyShape(area, ...anywhere(area, 0.26), 20)),
    ],
  ])();
  const contour = random.chance(0.25) ? ink(random) : null;
  for (const outline of outlines)
    fill(area, outline, outlines.length > 1 && random.chance(0.3) ? paint(random) : colour);
  if (random.chance(0.85))
    part(area, [0, 0, 100, 100], random.between(-0.2, 0.2), (turned) => decorate(turned, colour));
  if (contour || random.chance(0.3)) stroke(area, outlines[0], contour ?? colour, anyScale(random, 1, 7));
};

const collage: Craft = (area, colour) => {
  const { random } = area;
  const inset = random.between(4, 20);
  const outline = roughen(random, box(inset, 4, 100 - 2 * inset, 92), random.between(0, 2), 0.5);
  fill(area, outline, colour);
  onCraft(area, () => random.pick([anyArt, anyArt, drawing])(area));
  if (random.chance(0.35)) stroke(area, outline, colour, anyScale(random, 1.5, 8));
};

export const FLAT_CRAFTS = { plate, handPrint, mask, paperShape, collage };
