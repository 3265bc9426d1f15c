import chunk from 'lodash/chunk';

import { box, type Outline } from '../art/hand';
import {
  anyScale,
  anywhere,
  blend,
  blob,
  fill,
  mottle,
  part,
  several,
  stroke,
  within,
  type Area,
} from '../scenes/brush';
import { BLACK, css, mix, paint, paperWhite, WHITE, type Colour } from '../scenes/colours';
import { brushMarks, paintThings } from '../scenes/marks';
import { onCraft, type Craft } from './flat-crafts';

/** Light that bounces about in a fold deepens its colour as well as darkening it. */
const shaded = (colour: Colour, depth: number): Colour =>
  colour.map((value) => value * (1 - depth) * (value / Math.max(1, ...colour)) ** depth);

/** A face of a model, which shades those behind it. */
function face(area: Area, outline: Outline, colour: Colour, depths: number[], across?: Outline): void {
  const { context, random } = area;
  onCraft(area, () => {
    Object.assign(context, {
      shadowColor: css(BLACK, random.between(0, 0.2) + Math.max(...depths) / 2),
      shadowBlur: anyScale(random, 1, 10),
      shadowOffsetY: random.between(0, 3),
    });
    fill(area, outline, colour);
  });
  const corners = chunk(outline, 2);
  const line = across ?? [...corners[0], ...corners[corners.length >> 1]];
  within(area, outline, () =>
    blend(
      area,
      line,
      depths.map((depth) => css(shaded(colour, depth))),
    ),
  );
}

/** Folded paper: each triangle grows from a side of an earlier one. */
const origami: Craft = (area, colour) => {
  const { random } = area;
  const colours = random.pick([
    [colour],
    [colour],
    [colour, colour, paperWhite(random)],
    [colour, paint(random)],
    [colour, paint(random), paint(random)],
  ]);
  const contrast = random.between(0.08, 0.85);
  const triangles = [
    [
      [25, 30],
      [78, 40],
      [45, 78],
    ].map((corner) => corner.map((value) => value + random.between(-16, 16))),
  ];
  several(random, 3, 26).forEach(() => {
    const [parent, first] = [random.pick(triangles), random.pick([0, 1, 2])];
    const [a, b] = [
      parent[first],
      mix(parent[first], parent[(first + 1) % 3], random.pick([1, 1, 0.6, 0.35])),
    ];
    const [along, out] = [
      random.between(-0.2, 1.2),
      random.between(8, 42) / Math.hypot(b[0] - a[0], b[1] - a[1]),
    ];
    const tip = [
      a[0] + along * (b[0] - a[0]) + out * (b[1] - a[1]),
      a[1] + along * (b[1] - a[1]) - out * (b[0] - a[0]),
    ];
    triangles.push([b, a, tip.map((value) => Math.min(110, Math.max(-10, value)))]);
  });
  // Legs, horns and tails.
  for (const [x, y] of random.chance(0.35)
    ? several(random, 2, 8).map(() => random.pick(triangles)[0])
    : []) {
    const [tip, thickness] = [anywhere(area, -0.1), random.between(1.5, 5)];
    triangles.push([[x - thickness, y - thickness], [x + thickness, y + thickness], tip]);
  }
  for (const triangle of triangles)
    stroke(area, [...triangle.flat(), ...triangle[0]], shaded(colour, contrast / 2), 0.5);
  for (const triangle of triangles) {
    const depth = contrast * random.between(0, 1) ** 1.5;
    face(area, triangle.flat(), random.pick(colours), [depth, depth * random.between(0.5, 1.2)]);
    if (random.chance(0.5))
      stroke(
        area,
        triangle.slice(1).flat(),
        random.pick([BLACK, WHITE]),
        random.between(0.2, 0.7),
        random.between(0.1, 0.5),
      );
  }
  if (random.chance(0.15)) onCraft(area, () => paintThings(area));
};

/** Lumps of clay or dough, or pompoms. */
const clay: Craft = (area, colour) => {
  const { random } = area;
  const colours = [colour, ...(random.chance(0.5) ? several(random, 1, 4).map(() => paint(random)) : [])];
  const [contrast, lean] = [anyScale(random, 0.2, 0.7), random.between(-0.8, 0.8)];
  const lumps = [[50, 62, random.between(18, 30)]];
  several(random, 3, 22).forEach((index) => {
    const [x, y, radius] = random.pick(lumps.slice(0, 4));
    const [angle, reach] = [random.between(0, 7), radius * random.between(index < 4 ? 0.7 : 0.1, 1)];
    lumps.push([
      x + reach * Math.cos(angle),
      y + reach * Math.sin(angle),
      radius * (index < 4 ? random.between(0.45, 0.85) : random.between(0.1, 0.4)),
    ]);
  });
  for (const [x, y, radius] of lumps)
    face(
      area,
      blob(random, x, y, radius),
      random.pick(colours),
      [0, contrast / 5, contrast],
      [x - lean * radius, y - radius, x + lean * radius, y + radius],
    );
  onCraft(area, () =>
    mottle(area, BLACK, {
      cover: anyScale(random, 0.03, 0.4),
      size: anyScale(random, 20, 90),
      roughness: 0.9,
    }),
  );
};

/** Boxes and tubes, with sticks for limbs. */
const junkModel: Craft = (area, colour) => {
  const { random } = area;
  const contrast = anyScale(random, 0.15, 0.6);
  for (const [x, y] of several(random, 1, 5)
    .slice(1)
    .map(() => anywhere(area)))
    stroke(area, [50, 70, x, y], paint(random), anyScale(random, 1.5, 5));
  let floor = 100;
  for (const index of several(random, 1, 4)) {
    const [width, height] = [random.between(25, 75) / (1 + index / 3), random.between(25, 55) / (1 + index)];
    const [tint, deep] = [index && random.chance(0.6) ? paint(random) : colour, random.between(3, 12)];
    floor -= height;
    part(
      area,
      [50 - width / 2 + random.between(-8, 8), floor, width, height],
      random.between(-0.1, 0.1),
      (block) => {
        const front = box(0, 0, width, height);
        if (random.chance(0.4))
          face(block, front, tint, [contrast / 2, 0, contrast / 4, contrast], [0, 0, width, 0]);
        else {
          fill(block, [0, 1, deep, -deep, width + deep, -deep, width, 1], mix(tint, WHITE, 0.1));
          fill(
            block,
            [width - 1, 0, width + deep, -deep, width + deep, height - deep, width - 1, height],
            shaded(tint, contrast),
          );
          face(block, front, tint, [contrast / 4, contrast / 2]);
        }
        if (random.chance(0.6))
          within(block, front, () => (random.chance(0.5) ? paintThings(block) : brushMarks(block, tint)));
      },
    );
  }
};

export const MODELS = { origami, clay, junkModel };
