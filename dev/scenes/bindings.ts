import range from 'lodash/range';

import { box, oval } from '../art/hand';
import { anyScale, blend, fill, fromSide, part, raise, several, stroke, within, type Area } from './brush';
import { BLACK, css, dark, gold, grey, household, mix, pale, paperWhite, type Colour } from './colours';
import { pattern } from './marks';
import { crease, laySheet, rounded } from './paper';

// The parts of a book. Its spine is the top of the area.

/** Single or twin loops, through round or square holes. */
export function spiral(sheet: Area): void {
  const { random, width } = sheet;
  const [gap, inset, reach] = [random.between(2.8, 8), random.between(1.8, 4.8), anyScale(random, 0.6, 5)];
  const wire = random.pick([dark, dark, dark, dark, grey, grey, pale, gold])(random);
  const hole = random.pick([dark, dark, dark, grey])(random);
  const [size, squared] = [gap * random.between(0.13, 0.27), random.chance(0.5)];
  const strands = random.chance(0.5) ? [-size / 2, size / 2] : [0];
  const weight = random.between(0.5, 1.5) / strands.length;
  const [lean, fan] = [random.between(-1.2, 1.2), random.between(0, 3)];
  for (const x of range(random.between(2.5, 7), width - 3, gap)) {
    fill(sheet, squared ? box(x - size, inset - size, 2 * size, 2 * size) : oval(x, inset, size), hole);
    const tip = x + lean + fan * (x / width - 0.5);
    stroke(sheet, [x + 0.6, inset, tip + 1, -reach], BLACK, 2 * weight, 0.15);
    for (const strand of strands) stroke(sheet, [x + strand, inset, tip + strand, -reach], wire, weight);
  }
  if (random.chance(0.25)) stroke(sheet, [0, inset + 4, width, inset + 4], BLACK, 0.25, 0.15);
}

/** The tape along a glued pad, or the pages that are folded over it. */
export function padSpine(sheet: Area): void {
  const { random, width } = sheet;
  const depth = anyScale(random, 1.5, 11);
  const strip = box(random.between(-1, 1), -depth, width, depth);
  raise(sheet, strip, random.pick([paperWhite, household, dark])(random), 3);
  within(sheet, strip, () =>
    part(sheet, [0, -depth, width, depth], 0, (roll) =>
      blend(
        roll,
        [0, 0, 0, depth],
        [0.3, 0.05, 0.5].map((most) => css(BLACK, random.between(0.3, 1) * most)),
      ),
    ),
  );
}

/** The other page rises from the spine, so it flares and takes the light differently. */
export function facingPage(sheet: Area, colour: Colour, decorate: (area: Area) => void): void {
  const { random, width, height } = sheet;
  const [flare, lean] = [random.between(-3, 12), random.between(-9, 9)].map(
    (most) => most * random.pick([0.1, 1]),
  );
  const bend = height * random.between(0.2, 0.85);
  const shaded = (page: Area): void => {
    decorate(page);
    fromSide(page, 2, (turned) => crease(turned, 0, 0.45));
  };
  part(sheet, [0, -height - random.pick([0, 0.3, 0.3, 1.2, 2.5]), width, height], 0, (page) =>
    laySheet(page, shaded, {
      colour: random.chance(0.2) ? household(random) : mix(colour, BLACK, anyScale(random, 0.005, 0.2)),
      outline: [
        lean - flare,
        0,
        width + lean + flare,
        0,
        width + lean + flare,
        bend,
        width,
        height,
        0,
        height,
        lean - flare,
        bend,
      ],
    }),
  );
}

/** A hard cover, or a soft one folded back, which seldom lies square under the pages. */
function cover(sheet: Area): void {
  const { random, width, height } = sheet;
  const rim = anyScale(random, 0.3, 4);
  const spine = random.pick([0, 0, rim, random.between(1, 6)]);
  const slip = random.pick([0.3, 1, 3]);
  const [x, y, turn] = range(3).map(() => random.between(-slip, slip));
  part(sheet, [x - rim, y / 2 - spine, width + 2 * rim, height + rim + spine], turn / 110, (under) => {
    const outline = rounded(under, anyScale(random, 0.3, 4));
    raise(under, outline, household(random), anyScale(random, 2, 8));
    if (random.chance(0.4)) pattern(under, outline);
  });
}

/** The edges of the pages below the top one, and the cover below those. */
export function pageBlock(sheet: Area, colour: Colour): void {
  const { random, width, height } = sheet;
  const step = anyScale(random, 0.4, 1.6);
  const [x, y, turn] = [
    random.between(-step, step),
    random.between(0, step),
    random.between(-step, step) / 150,
  ];
  if (random.chance(0.5)) cover(sheet);
  for (const depth of several(random, 1, 4)
    .map((page) => page + 1)
    .reverse())
    part(sheet, [x * depth, y * depth, width, height], turn * depth, (page) => {
      const outline = box(0, 0, width, height);
      raise(page, outline, mix(colour, BLACK, random.between(0, 0.22)), 2 * depth - 1);
      if (random.chance(0.12)) pattern(page, outline);
    });
}
