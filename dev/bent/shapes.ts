import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { Point, Size } from '@/core/base/geometry';

import type { Random } from '../art/random';

/** Where a point of the flat paper, measured from its middle, is once the paper is bent. */
export type Surface = (flat: Point) => Point & { z: number };

const SLICES = 400;

/** Bends paper along one direction without stretching it. `slope` gives its angle from one end (0) to the other (1). */
function rolled({ width, height }: Size, direction: number, slope: (along: number) => number): Surface {
  const [cos, sin] = [Math.cos(direction), Math.sin(direction)];
  const length = Math.abs(width * cos) + Math.abs(height * sin);
  const profile = [{ run: 0, z: 0 }];
  for (const slice of range(SLICES)) {
    const [{ run, z }, angle] = [profile[slice], slope((slice + 0.5) / SLICES)];
    profile.push({
      run: run + (Math.cos(angle) * length) / SLICES,
      z: z + (Math.sin(angle) * length) / SLICES,
    });
  }
  const table = Math.min(...profile.map(({ z }) => z));
  return ({ x, y }) => {
    const [along, across] = [x * cos + y * sin, y * cos - x * sin];
    const place = (along / length + 0.5) * SLICES;
    const slice = Math.max(0, Math.min(SLICES - 1, Math.floor(place)));
    const [from, to, share] = [profile[slice], profile[slice + 1], place - slice];
    const run = from.run + (to.run - from.run) * share - profile[SLICES].run / 2;
    return {
      x: run * cos - across * sin,
      y: run * sin + across * cos,
      z: from.z + (to.z - from.z) * share - table,
    };
  };
}

const anyWay = (random: Random): number => (random.pick([0, 1, 2, 3]) * Math.PI) / 2;
const lengthways = ({ width, height }: Size): number => (width > height ? 0 : Math.PI / 2);

/** The slope of paper that leaves the table towards its far end. */
function lifting(random: Random): (along: number) => number {
  const [share, angle] = [random.between(0.2, 0.5), random.between(0.15, 0.5)];
  return (along) => angle * Math.max(0, 1 - (1 - along) / share);
}

export const SHAPES = {
  flat: (_, size) => rolled(size, 0, () => 0),
  arched(random, size) {
    const angle = random.between(0.1, 0.35);
    return rolled(size, anyWay(random), (along) => angle * (1 - 2 * along));
  },
  'one end lifting': (random, size) => rolled(size, anyWay(random), lifting(random)),
  'both ends lifting'(random, size) {
    const [far, near] = [lifting(random), lifting(random)];
    return rolled(size, anyWay(random), (along) => far(along) - near(1 - along));
  },
  'a corner lifting'(random, size) {
    const slope = lifting(random);
    return rolled(size, anyWay(random) + random.between(0.5, 1.1), (along) => 0.6 * slope(along));
  },
  cockled(random) {
    const waves = range(4).map(() => ({
      across: random.between(-16, 16),
      down: random.between(-16, 16),
      phase: random.between(0, 7),
      height: random.between(0.002, 0.006),
    }));
    return ({ x, y }) => ({
      x,
      y,
      z: sumBy(waves, (wave) => wave.height * (1 + Math.sin(wave.across * x + wave.down * y + wave.phase))),
    });
  },
  'folded card'(random, size) {
    const [angle, fold] = [random.between(0.06, 0.24) * random.pick([1, -1]), random.between(0.46, 0.54)];
    return rolled(size, lengthways(size), (along) => (along < fold ? angle : -angle));
  },
  'open booklet'(random, size) {
    const angle = random.between(0.2, 0.55);
    const page = (fromSpine: number): number => angle * (1.25 * (1 - fromSpine) ** 4 - 0.25);
    return rolled(size, lengthways(size), (along) => Math.sign(along - 0.5) * page(Math.abs(2 * along - 1)));
  },
} satisfies Record<string, (random: Random, size: Size) => Surface>;

export type ShapeName = keyof typeof SHAPES;
