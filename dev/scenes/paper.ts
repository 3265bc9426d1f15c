import range from 'lodash/range';

import { box, oval, type Outline } from '../art/hand';
import {
  anyScale,
  anySide,
  anywhere,
  blend,
  fill,
  fromSide,
  mottle,
  raise,
  roughen,
  several,
  stroke,
  within,
  type Area,
} from './brush';
import { BLACK, bright, css, dark, paperWhite, pastel, WHITE, wood, type Colour } from './colours';

interface Stock {
  colour?: Colour;
  outline?: Outline;
  /** How far it stands off the ground, in pixels of shadow. */
  lift?: number;
}

export const rounded = ({ width, height }: Area, radius: number): Outline => [
  ...oval(radius, radius, radius, radius, 0.5, 0.75),
  ...oval(width - radius, radius, radius, radius, 0.75, 1),
  ...oval(width - radius, height - radius, radius, radius, 0, 0.25),
  ...oval(radius, height - radius, radius, radius, 0.25, 0.5),
];

/** A crease across the area, `share` of the way down, with shade on one side of it. */
export function crease(area: Area, share: number, deepest: number = 0.2): void {
  const { random, width, height } = area;
  const y = height * share;
  within(area, box(-9, y, width + 18, height), () =>
    blend(
      area,
      [0, y, 0, y + anyScale(random, 2, 60)],
      [css(BLACK, anyScale(random, deepest / 5, deepest)), css(BLACK, 0)],
    ),
  );
}

function wrinkle(area: Area): void {
  const { random } = area;
  mottle(area, BLACK, {
    cover: random.between(0.05, 0.2),
    size: anyScale(random, 80, 300),
    stretch: 2,
    roughness: 0.6,
  });
  for (const facet of several(random, 1, 16).map(() => range(3).flatMap(() => anywhere(area, -0.1))))
    fill(area, facet, random.pick([BLACK, WHITE]), random.between(0.01, 0.06));
}

/** Lays a sheet over the area: curled, sometimes torn, folded or wrinkled. */
export function laySheet(area: Area, decorate: (area: Area) => void, stock: Stock = {}): void {
  const { random, width, height } = area;
  const {
    colour = (random.chance(0.78)
      ? paperWhite
      : random.pick([pastel, pastel, pastel, bright, bright, dark, wood]))(random),
    outline = roughen(
      random,
      box(0, 0, width, height),
      anyScale(random, 0.1, 1.9),
      random.chance(0.1) ? 0.7 : 0,
    ),
    lift = anyScale(random, 0.5, 5),
  } = stock;
  // Where paper curls up, its shadow widens.
  if (!stock.outline && random.chance(0.35)) {
    const shade = roughen(
      random,
      box(0, 0, width, height).map((value) => value + random.between(-1.5, 1.5)),
      1,
    );
    for (const spread of [0.5, 1.5, 2.5]) stroke(area, shade, BLACK, spread, 0.03);
    fill(area, shade, BLACK, random.between(0.08, 0.4));
  }
  raise(area, outline, colour, lift);
  within(area, outline, () => {
    decorate(area);
    // Paint is never quite opaque, and no black is quite black.
    mottle(area, colour, { cover: anyScale(random, 0.02, 0.22), size: 60, roughness: 1.2 });
    if (random.chance(0.2)) wrinkle(area);
    if (random.chance(0.4))
      blend(
        area,
        [...anywhere(area), ...anywhere(area, -0.6)],
        [css(BLACK, 0), css(BLACK, random.between(0.02, 0.14))],
      );
    if (random.chance(0.12))
      for (const share of random.pick([[0.5], [0.5, 0.5], [0.33, 0.67]]))
        fromSide(area, anySide(random), (turned) => crease(turned, share));
  });
}
