import range from 'lodash/range';

import type { Outline } from '../art/hand';
import { anyScale, anywhere, blend, blob, circle, raise, several, stroke, within, type Area } from './brush';
import { BLACK, bright, css, household, mix, paint, paperWhite, pastel, wood } from './colours';
import { laySheet } from './paper';
import { drawing, lineDrawing, mandala, painting } from './styles';

// Things that are no sheet, though some of their edges or faces could pass for one.

/** Triangles and four-sided faces, each folded from an edge of one before it. */
function folds({ random, width, height }: Area): Outline[] {
  const edges = [
    [0.25 * width, random.between(0.4, 0.6) * height, 0.75 * width, random.between(0.4, 0.6) * height],
  ];
  return several(random, 3, 11).map((index) => {
    const [x0, y0, x1, y1] = index < 2 ? edges[0] : random.pick(edges);
    const out = random.between(0.3, 0.8) * (index % 2 ? 1 : -1);
    const tips = random.pick([[0.5], [0.9, 0.1]]).flatMap((share) => {
      const along = share + random.between(-0.4, 0.4);
      return [x0 + (x1 - x0) * along + (y1 - y0) * out, y0 + (y1 - y0) * along - (x1 - x0) * out];
    });
    edges.push([x1, y1, ...tips.slice(0, 2)], [...tips.slice(-2), x0, y0]);
    return [x0, y0, x1, y1, ...tips];
  });
}

/** A boat, a hat or a pot: one broad face that tapers, with something standing out of it. */
function vessel({ random, width, height }: Area): Outline[] {
  const [rim, taper] = [height * random.between(0.3, 0.6), width * random.between(0.12, 0.32)];
  const [middle, half] = [width / 2, width * random.between(0.1, 0.3)];
  return [
    [0, rim, middle, rim - random.between(0, 10), width, rim, middle, rim + 12],
    random.chance(0.6)
      ? [middle - half, rim + 9, middle, 0, middle + half, rim + 9]
      : blob(random, middle, rim * 0.7, half),
    [0, rim, middle, rim + random.between(0, 8), width, rim, width - taper, height, taper, height],
  ];
}

/** A box or a house, showing its front, its side and its top or roof. */
function carton({ random, width, height }: Area): Outline[] {
  const [x, y] = [width * random.between(0.55, 0.8), height * random.between(0.25, 0.45)];
  const [back, drop] = [y * random.between(0.4, 0.8), random.between(0, 12)];
  return [
    [x, y, width, y - back, width, height - back, x, height],
    [0, y - drop, x, y, x, height, 0, height - drop],
    random.chance(0.5)
      ? [0, y - drop, width - x, y - back - drop, width, y - back, x, y]
      : [-6, y - drop, x / 2, 0, width - x / 3, -4, width + 5, y - back, x + 3, y + 3],
  ];
}

/** A model of folded paper or card, whose faces take the light differently. */
export function layModel(sheet: Area): void {
  const { random } = sheet;
  const faces = random.pick([folds, folds, vessel, vessel, carton])(sheet);
  const colour = random.pick([bright, pastel, paperWhite, wood, household])(random);
  const [lift, decorated] = [anyScale(random, 2, 12), random.chance(0.25)];
  for (const face of faces) raise(sheet, face, colour, lift);
  for (const face of faces)
    within(sheet, face, () => {
      const shade = mix(random.chance(0.1) ? paint(random) : colour, BLACK, random.between(0, 0.35));
      blend(sheet, [...anywhere(sheet), ...anywhere(sheet)], [css(shade), css(mix(shade, BLACK, 0.15))]);
      if (decorated) lineDrawing(sheet);
    });
}

/** A plate, a hoop, a round canvas or a six-sided board. */
export function layRound(sheet: Area): void {
  const { random, width, height } = sheet;
  const [x, y] = [width / 2, height / 2];
  const outline = random.chance(0.85)
    ? circle(x, y, x, y)
    : range(7).flatMap((step) => [
        x + x * Math.cos((step * Math.PI) / 3),
        y + y * Math.sin((step * Math.PI) / 3),
      ]);
  laySheet(sheet, random.pick([painting, painting, drawing, mandala]), {
    outline,
    lift: anyScale(random, 1, 9),
  });
  if (random.chance(0.35))
    stroke(sheet, outline, random.pick([wood, paint, paperWhite])(random), anyScale(random, 1, 8));
}
