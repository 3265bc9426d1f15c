import range from 'lodash/range';

import { SUBJECTS } from '../art/catalogue';
import { box, createHand, MEDIA, oval, type Outline } from '../art/hand';
import { DRAW } from '../art/subjects';
import {
  anyScale,
  anySide,
  anywhere,
  blend,
  blob,
  coat,
  fill,
  fromSide,
  mottle,
  part,
  raise,
  roughen,
  several,
  stroke,
  within,
  type Area,
} from './brush';
import { css, dark, grey, ink, near, paint, type Colour } from './colours';
import { rule, write } from './documents';

type Style = (area: Area) => void;

/** A round, boxy or pointed shape. */
export function anyShape({ random }: Area, x: number, y: number, radius: number): Outline {
  if (random.chance(0.55)) return blob(random, x, y, radius);
  const [across, down] = [radius * anyScale(random, 0.2, 1.3), radius * anyScale(random, 0.3, 1.5)];
  if (random.chance(0.2)) return oval(x, y, across, down);
  const corners = random.chance(0.6)
    ? box(x - across, y - down, 2 * across, 2 * down)
    : [x, y - down, x + radius, y + down, x - across, y + down];
  return roughen(random, corners, radius * random.between(0, 0.07));
}

function wander(area: Area, stride: number): Outline {
  const { random } = area;
  let [x, y] = anywhere(area, 0.12);
  let heading = random.between(0, 7);
  const curl = anyScale(random, 0.05, 1.5);
  return several(random, 4, 30).flatMap(() => {
    heading += random.between(-curl, curl);
    return [(x += stride * Math.cos(heading)), (y += stride * Math.sin(heading))];
  });
}

function brushMarks(area: Area, colour: Colour): void {
  const { random } = area;
  mottle(area, random.chance(0.3) ? paint(random) : near(random, colour, 0.6), {
    cover: random.between(0.15, 0.9),
    size: anyScale(random, 30, 220),
    stretch: anyScale(random, 1, 8),
    turn: random.pick([0, 0, Math.PI / 2, random.between(0, 3)]),
    hardness: anyScale(random, 0.2, 2.5),
  });
}

function paintShape(area: Area, outline: Outline, colour: Colour): void {
  fill(area, outline, colour);
  if (area.random.chance(0.65)) within(area, outline, () => brushMarks(area, colour));
}

/** A few large things, with small ones crowding around them. */
export function paintThings(area: Area): void {
  const { random } = area;
  const palette = several(random, 2, 7).map(() => paint(random));
  const contour = random.chance(0.35) ? anyScale(random, 0.3, 1.6) : 0;
  for (const [x, y] of several(random, 2, 9).map(() => anywhere(area, 0.14))) {
    const radius = anyScale(random, 8, 36);
    const shape = anyShape(area, x, y, radius);
    paintShape(area, shape, random.pick(palette));
    if (contour) stroke(area, shape, dark(random), contour);
    for (const weight of several(random, 1, 8).map(() => anyScale(random, 0.4, 3)))
      within(area, shape, () => stroke(area, wander(area, 5), paint(random), weight));
    const stray = (): number => radius * random.between(-1.2, 1.2);
    for (const size of several(random, 3, 40).map(() => anyScale(random, 0.6, 6)))
      fill(area, blob(random, x + stray(), y + stray(), size), near(random, random.pick(palette), 0.3));
  }
}

const subject: Style = (area) => {
  const { context, random, width, height } = area;
  const { name, tall } = random.pick(SUBJECTS);
  context.save();
  context.scale(width / (tall ? 300 : 423), height / (tall ? 423 : 300));
  DRAW[name](createHand(context, 3, random.pick(MEDIA), random), random);
  context.restore();
};

const lineDrawing: Style = (area) => {
  const { random } = area;
  const pens = random.chance(0.4)
    ? [random.pick([dark, grey])(random)]
    : several(random, 1, 7).map(() => ink(random));
  const [weight, cover] = [anyScale(random, 0.2, 2.5), random.between(0.5, 1)];
  if (random.chance(0.12)) rule(area);
  for (const radius of several(random, 3, 20).map(() => anyScale(random, 3, 34))) {
    const shape = anyShape(area, ...anywhere(area, 0.2), radius);
    if (random.chance(0.4))
      within(area, shape, () =>
        mottle(area, random.pick(pens), { cover, size: 40, stretch: 6, roughness: 1.2, hardness: 0.6 }),
      );
    stroke(area, shape, random.pick(pens), weight, cover);
    stroke(area, wander(area, random.between(1, 4)), random.pick(pens), weight, cover);
  }
  if (random.chance(0.3)) write(area, [...anywhere(area, 0.1), 45, 14], random.between(3, 8), pens[0]);
};

const landscape: Style = (area) => {
  const { random, width, height } = area;
  const heavens = several(random, 2, 4).map(() => paint(random));
  blend(
    area,
    [0, 0, 0, height * random.between(0.4, 1)],
    heavens.map((colour) => css(colour)),
  );
  brushMarks(area, heavens[0]);
  for (const level of several(random, 1, 4)
    .map(() => random.between(0.12, 0.93))
    .sort()) {
    const land = [
      -9,
      height * level,
      width + 9,
      height * (level + random.pick([0, random.between(-0.3, 0.3)])),
    ];
    const outline = [...land, width + 30, 2 * height, -30, 2 * height];
    paintShape(
      area,
      roughen(random, outline, anyScale(random, 0.2, 18), anyScale(random, 0.1, 5)),
      paint(random),
    );
  }
  const posts = random.pick([dark, paint])(random);
  if (random.chance(0.5))
    for (const [x, y] of several(random, 1, 10).map(() => anywhere(area)))
      stroke(
        area,
        [x, y - 20, x + random.between(-5, 5), y + random.between(10, 120)],
        posts,
        anyScale(random, 0.5, 9),
      );
  if (random.chance(0.8)) paintThings(area);
};

const stillLife: Style = (area) => {
  const colour = paint(area.random);
  coat(area, colour);
  brushMarks(area, colour);
  paintThings(area);
  if (area.random.chance(0.3)) lineDrawing(area);
};

const daubs: Style = (area) => {
  const { random } = area;
  if (random.chance(0.6))
    for (const size of several(random, 1, 3).map(() => anyScale(random, 90, 500)))
      mottle(area, paint(random), {
        cover: random.between(0.4, 1),
        size,
        hardness: anyScale(random, 0.4, 8),
      });
  for (const weight of several(random, 3, 30).map(() => anyScale(random, 1.5, 14)))
    stroke(area, wander(area, 4), paint(random), weight, random.between(0.4, 1));
};

/** Stripes, stained glass and other ruled designs, whose lines are as straight as a sheet's edge. */
const geometric: Style = (area) => {
  const { random, width, height } = area;
  const [lead, slant] = [random.pick([0, 0.6, 1.5]), random.pick([0, 0.05, 1.5])];
  for (const [x, y] of several(random, 3, 24).map(() => anywhere(area))) {
    const [across, down] = [width * anyScale(random, 0.08, 1.2), height * anyScale(random, 0.08, 1.2)];
    part(area, [x - across / 2, y - down / 2, across, down], random.between(-slant, slant), () => {
      const patch = roughen(random, box(0, 0, across, down), 0.8);
      fill(area, patch, paint(random));
      if (lead) stroke(area, patch, dark(random), lead);
    });
  }
  paintThings(area);
};

const doodles: Style = (area) => {
  const { random } = area;
  const [pen, weight] = [random.pick([dark, dark, ink])(random), anyScale(random, 0.2, 0.7)];
  for (const radius of several(random, 50, 200).map(() => anyScale(random, 1.5, 8)))
    stroke(area, blob(random, ...anywhere(area, 0.06), radius), pen, weight);
};

/** The strip of sky and the strip of grass that young children begin with. */
const skyAndGrass: Style = (area) => {
  const { random } = area;
  for (const side of [0, 2])
    fromSide(area, side, (turned) =>
      paintShape(
        turned,
        roughen(random, box(-5, -9, turned.width + 10, random.between(15, 45)), 2, 1),
        ink(random),
      ),
    );
  random.pick([lineDrawing, paintThings])(area);
};

/** Short dabs over a painting: leaves, waves or petals, as busy as any garden behind it. */
const dabbed: Style = (area) => {
  const { random } = area;
  random.pick([landscape, stillLife])(area);
  for (const [x, y] of several(random, 2, 6).map(() => anywhere(area))) {
    const [colour, spread, size] = [paint(random), random.between(15, 60), anyScale(random, 1, 5)];
    const stray = (amount: number): number => random.between(-amount, amount);
    for (const [u, v] of several(random, 15, 60).map(() => [x + stray(spread), y + stray(spread)]))
      stroke(area, [u, v, u + stray(2 * size), v + stray(size)], near(random, colour, 0.6), size, 0.85);
  }
};

/** Watercolour or pencil shading, with no hard edges. */
const washes: Style = (area) => {
  const { random } = area;
  const tint = random.pick([dark, ink, ink]);
  for (const size of several(random, 2, 4).map(() => anyScale(random, 80, 400)))
    within(area, blob(random, ...anywhere(area, 0.3), anyScale(random, 25, 110)), () =>
      mottle(area, tint(random), { cover: random.between(0.4, 0.9), size, hardness: 0.6 }),
    );
  lineDrawing(area);
};

/** Pieces of paper, stuck on. They have real edges and shadows, but aren't the sheet. */
const collage: Style = (area) => {
  const { random } = area;
  for (const [x, y] of several(random, 2, 12).map(() => anywhere(area, 0.2)))
    part(area, [x, y, 0, 0], random.between(-1, 1) * random.pick([0.1, 1]), (piece) =>
      raise(piece, anyShape(piece, 0, 0, anyScale(random, 7, 26)), paint(random), 1),
    );
  lineDrawing(area);
};

const PAINTED = [
  landscape,
  landscape,
  landscape,
  stillLife,
  stillLife,
  dabbed,
  dabbed,
  dabbed,
  daubs,
  geometric,
];
const DRAWN = [
  subject,
  lineDrawing,
  lineDrawing,
  lineDrawing,
  lineDrawing,
  paintThings,
  paintThings,
  doodles,
  skyAndGrass,
  skyAndGrass,
  daubs,
  washes,
  washes,
  collage,
];

export const painting: Style = (area) => area.random.pick(PAINTED)(area);
export const drawing: Style = (area) => area.random.pick(DRAWN)(area);

function panel(area: Area, place: number[]): void {
  const { random } = area;
  part(area, place, random.between(-0.012, 0.012), (inner) => {
    const outline = roughen(
      random,
      box(0, 0, inner.width, inner.height),
      anyScale(random, 0.1, 2),
      anyScale(random, 0.05, 0.7),
    );
    const painted = random.chance(0.6);
    within(inner, outline, () => (painted ? painting : drawing)(inner));
    if (!painted || random.chance(0.3))
      stroke(inner, outline, random.pick([dark, ink])(random), anyScale(random, 0.25, 2.5));
  });
}

/** A picture inside a margin, which may be decorated. The margin belongs to the sheet. */
export const bordered: Style = (area) => {
  const { random, width, height } = area;
  const margin = anyScale(random, 1.2, 15);
  if (random.chance(0.3)) {
    if (random.chance(0.6))
      stroke(area, roughen(random, box(0, 0, width, height), 0.6, 0.3), paint(random), 2 * margin);
    const beads = [ink(random), paint(random)];
    for (const side of range(4))
      fromSide(area, side, (turned) => {
        for (const x of range(0, turned.width, margin * 0.6 + 2))
          fill(turned, blob(random, x, margin / 2, margin / 3), random.pick(beads));
      });
  }
  const [left, top, right, bottom] = range(4).map(() => margin * random.between(0.7, 1.3));
  panel(area, [left, top, width - left - right, height - top - bottom]);
};

/** One big drawn box, or the panels of a comic. */
export const boxed: Style = (area) => {
  const { random, width, height } = area;
  if (random.chance(0.3))
    return fromSide(area, anySide(random), (turned) => {
      const split = turned.height * random.between(0.3, 0.7);
      panel(turned, [4, 4, turned.width - 8, split - 5]);
      panel(turned, [4, split + 1, turned.width - 8, turned.height - split - 5]);
    });
  const [across, down] = [width * random.between(0.35, 0.85), height * random.between(0.35, 0.85)];
  const place = [
    (width - across) * random.between(0.2, 0.8),
    (height - down) * random.between(0.2, 0.8),
    across,
    down,
  ];
  random.pick([lineDrawing, lineDrawing, paintThings, stillLife])(area);
  part(area, place, random.between(-0.08, 0.08), (inner) => {
    const corners = box(0, 0, across, down).map((value) => value + random.between(-3, 3));
    const outline = roughen(random, corners, anyScale(random, 0.6, 4), 0.4);
    if (random.chance(0.5)) paintShape(inner, outline, paint(random));
    stroke(inner, outline, ink(random), anyScale(random, 0.3, 4));
    lineDrawing(inner);
  });
};

export const anyArt: Style = (area) =>
  area.random.pick([
    painting,
    painting,
    painting,
    painting,
    drawing,
    drawing,
    drawing,
    drawing,
    bordered,
    bordered,
    boxed,
  ])(area);
