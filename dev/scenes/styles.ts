import range from 'lodash/range';

import { box } from '../art/hand';
import {
  anyScale,
  anywhere,
  blend,
  blob,
  circle,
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
} from './brush';
import { bright, css, dark, grey, ink, near, paint, pale, warm } from './colours';
import { rule, write } from './documents';
import { anyShape, brushMarks, paintShape, paintThings, wander, type Style } from './marks';

export const lineDrawing: Style = (area) => {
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

export const stillLife: Style = (area) => {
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

/** Rings of beads and petals round one centre. */
export const mandala: Style = (area) => {
  const { random, width, height } = area;
  const [x, y, inked] = [width / 2, height / 2, random.chance(0.4)];
  const pen = dark(random);
  for (
    let radius = random.between(0.36, 0.52) * Math.min(width, height);
    radius > 4;
    radius -= random.between(4, 12)
  ) {
    if (!inked) fill(area, circle(x, y, radius), paint(random));
    stroke(area, circle(x, y, radius), pen, anyScale(random, 0.2, 1));
    const [size, colour] = [random.between(1.2, 3.5), inked ? pen : paint(random)];
    for (const angle of range(0, 2 * Math.PI, (3 * size) / radius)) {
      const [u, v] = [Math.cos(angle), Math.sin(angle)];
      stroke(
        area,
        [
          x + u * (radius - size),
          y + v * (radius - size),
          x + u * (radius - 2 * size),
          y + v * (radius - 2 * size),
        ],
        colour,
        size,
      );
    }
  }
};

/** Patches of close pen lines, which cover the page. */
const hatching: Style = (area) => {
  const { random } = area;
  const [pen, gap] = [random.pick([dark, dark, grey, ink])(random), random.between(1.2, 3)];
  for (const [x, y] of several(random, 8, 30).map(() => anywhere(area, 0.05)))
    part(area, [x, y, 0, 0], random.between(0, 3), (patch) => {
      const outline = blob(random, 0, 0, random.between(10, 22));
      const lines = range(-30, 30, gap).flatMap((at, index) => [at, index % 2 ? 40 : -40]);
      within(patch, outline, () => stroke(patch, lines, pen, gap / 5));
      stroke(patch, outline, pen, 0.5);
    });
};

/** Dark shapes against a smooth sky. They run to the sheet's edge, where a dark table hides them. */
const silhouettes: Style = (area) => {
  const { random, width, height } = area;
  blend(
    area,
    [0, 0, 0, height],
    several(random, 2, 4).map(() => css(random.pick([bright, warm, dark])(random))),
  );
  fill(area, circle(...anywhere(area, 0.25), anyScale(random, 6, 30)), pale(random));
  const [colour, level] = [dark(random), height * random.between(0.6, 0.94)];
  fill(area, roughen(random, box(-9, level, width + 18, height), anyScale(random, 0.2, 9), 1), colour);
  for (const [x] of several(random, 2, 14).map(() => anywhere(area)))
    fill(area, anyShape(area, x, level, anyScale(random, 5, 35)), colour);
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
  silhouettes,
];
const DRAWN = [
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
  mandala,
  hatching,
];

export const painting: Style = (area) => area.random.pick(PAINTED)(area);
export const drawing: Style = (area) => area.random.pick(DRAWN)(area);
