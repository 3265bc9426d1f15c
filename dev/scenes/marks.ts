import { box, oval, type Outline } from '../art/hand';
import { anyScale, anywhere, blob, fill, mottle, roughen, several, stroke, within, type Area } from './brush';
import { dark, near, paint, type Colour } from './colours';

export type Style = (area: Area) => void;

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

export function wander(area: Area, stride: number): Outline {
  const { random } = area;
  let [x, y] = anywhere(area, 0.12);
  let heading = random.between(0, 7);
  const curl = anyScale(random, 0.05, 1.5);
  return several(random, 4, 30).flatMap(() => {
    heading += random.between(-curl, curl);
    return [(x += stride * Math.cos(heading)), (y += stride * Math.sin(heading))];
  });
}

export function brushMarks(area: Area, colour: Colour): void {
  const { random } = area;
  mottle(area, random.chance(0.3) ? paint(random) : near(random, colour, 0.6), {
    cover: random.between(0.15, 0.9),
    size: anyScale(random, 30, 220),
    stretch: anyScale(random, 1, 8),
    turn: random.pick([0, 0, Math.PI / 2, random.between(0, 3)]),
    hardness: anyScale(random, 0.2, 2.5),
  });
}

/** Prints a pattern on a cover, a shirt or a toy. */
export function pattern(area: Area, outline: Outline): void {
  const { random } = area;
  within(area, outline, () =>
    mottle(area, paint(random), {
      cover: 0.9,
      size: anyScale(random, 50, 200),
      hardness: anyScale(random, 0.4, 6),
    }),
  );
}

export function paintShape(area: Area, outline: Outline, colour: Colour): void {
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
