import noop from 'lodash/noop';
import range from 'lodash/range';

import { box, oval } from '../art/hand';
import { anyArt } from './artwork';
import {
  anyScale,
  anySide,
  anywhere,
  blob,
  fill,
  fromSide,
  mottle,
  part,
  raise,
  several,
  stroke,
  within,
  type Area,
} from './brush';
import {
  BLACK,
  bright,
  dark,
  gold,
  grey,
  household,
  mix,
  near,
  pale,
  paperWhite,
  skin,
  WHITE,
  wood,
  type Colour,
} from './colours';
import { printPage } from './documents';
import { anyShape } from './marks';
import { crease, laySheet } from './paper';
import { drawing } from './styles';

// Each prop is placed around the sheet's area. Those that belong to one side take the top.

export function spiral(sheet: Area): void {
  const { random, width } = sheet;
  const [gap, inset, reach] = [random.between(2.8, 7), random.between(1.8, 4), random.between(0.3, 2.8)];
  const [wire, hole] = [random.pick([dark, dark, dark, grey, pale])(random), dark(random)];
  const [weight, lean, size] = [
    random.between(0.4, 1.5),
    random.between(-1.2, 1.2),
    gap * random.between(0.15, 0.3),
  ];
  for (const x of range(4, width - 3, gap)) {
    fill(sheet, oval(x, inset, size), hole);
    stroke(sheet, [x, inset, x + lean, -reach], wire, weight);
  }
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
  part(sheet, [0, -height - random.pick([0, 0.3, 0.3, 1.2]), width, height], 0, (page) =>
    laySheet(page, shaded, {
      colour: random.chance(0.12) ? household(random) : mix(colour, BLACK, anyScale(random, 0.005, 0.2)),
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

/** The edges of the pages below the top one, and the cover below those. */
export function pageBlock(sheet: Area, colour: Colour): void {
  const { random, width, height } = sheet;
  const [x, y, rim] = [random.between(-0.7, 0.7), random.between(0, 0.7), anyScale(random, 0.5, 3.5)];
  if (random.chance(0.3))
    raise(sheet, box(x - rim, 0, width + 2 * rim, height + rim + y), household(random), 4);
  for (const page of several(random, 1, 3).reverse())
    raise(
      sheet,
      box(x * (page + 1), y * (page + 1), width, height),
      mix(colour, BLACK, random.between(0, 0.2)),
      1 + 2 * page,
    );
}

export function stack(sheet: Area): void {
  const { random, width, height } = sheet;
  const shift = anyScale(random, 4, 30);
  for (const turn of several(random, 1, 4).map(() => (random.between(-1, 1) * shift) / 90))
    part(
      sheet,
      [random.between(-shift, shift), random.between(-shift, shift), width, height],
      turn,
      (under) => laySheet(under, random.pick([noop, noop, noop, drawing, anyArt, printPage])),
    );
}

/** Other pieces beside the one being photographed. */
export function neighbours(sheet: Area): void {
  const { random } = sheet;
  for (const side of new Set(several(random, 1, 4).map(() => anySide(random))))
    fromSide(sheet, side, (turned) =>
      part(
        turned,
        [random.between(-40, 40), -turned.height - random.between(4, 30), turned.width, turned.height],
        random.between(-0.08, 0.08),
        (other) => laySheet(other, random.pick([anyArt, anyArt, printPage])),
      ),
    );
}

/** A clipboard, folder, place mat or easel board. */
export function board(sheet: Area): void {
  const { random, width, height } = sheet;
  const [left, top, right, bottom] = range(4).map(() => anyScale(random, 3, 45));
  part(
    sheet,
    [-left, -top, width + left + right, height + top + bottom],
    random.between(-0.08, 0.08),
    (under) =>
      raise(under, box(0, 0, under.width, under.height), random.pick([wood, dark, bright, grey])(random), 3),
  );
}

/** Pencils, pots and toys. */
export function clutter(sheet: Area): void {
  const { random } = sheet;
  for (const side of several(random, 1, 12).map(() => anySide(random)))
    fromSide(sheet, side, (turned) => {
      const [x, size] = [random.between(-20, turned.width + 20), anyScale(random, 4, 30)];
      const y = -size * random.between(0.7, 2);
      if (random.chance(0.35))
        return part(turned, [x - 35, y, 70, 3], random.between(-0.6, 0.6), (pencil) =>
          raise(
            pencil,
            box(0, 0, random.between(35, 80), random.between(2, 5)),
            random.pick([bright, dark])(random),
            2,
          ),
        );
      const shape = anyShape(turned, x, y, size);
      raise(turned, shape, household(random), 4);
      within(turned, shape, () =>
        mottle(turned, household(random), { cover: 0.8, size: 120, hardness: anyScale(random, 0.2, 5) }),
      );
    });
}

export function holdingHand(sheet: Area): void {
  const { random, width } = sheet;
  const [x, colour, size] = [width * random.between(0.05, 0.95), skin(random), random.between(4, 11)];
  stroke(sheet, [x, -2.2 * size, x + random.between(-90, 90), -150], near(random, colour, 0.2), 3.4 * size);
  raise(sheet, blob(random, x, -1.6 * size, 1.8 * size), colour, 3);
  const lean = random.between(-1.5, 1.5) * size;
  for (const at of range(random.pick([1, 1, 1, 4])).map((finger) => x + finger * size * 1.1))
    stroke(sheet, [at - lean, -size, at, size * random.between(0.3, 1.5)], near(random, colour, 0.15), size);
}

/** Tape, magnets, pins or pegs. */
export function fasteners(sheet: Area): void {
  const { random, width, height } = sheet;
  const [taped, size, colour] = [
    random.chance(0.55),
    random.between(2, 7),
    random.pick([pale, bright, wood])(random),
  ];
  const corners = [
    [3, 3],
    [width - 3, 3],
    [width - 3, height - 3],
    [3, height - 3],
  ];
  for (const [x, y] of random.pick([corners, corners.slice(0, 2), [[width / 2, 1]]])) {
    if (taped)
      part(sheet, [x - 10, y - size / 2, 20, size + 2], random.between(0, 3), (strip) =>
        fill(strip, box(0, 0, strip.width, strip.height), colour, random.between(0.5, 1)),
      );
    else raise(sheet, oval(x, y + 2, size), colour, 2);
  }
}

/** The sides of a stretched canvas, seen at a slant. */
export function canvasSides(sheet: Area): void {
  const { random, width, height } = sheet;
  const [x, y] = [random.between(-2, 2), random.between(-2, 2)];
  const colour = mix(random.pick([paperWhite, household])(random), BLACK, random.between(0.1, 0.5));
  for (const depth of [1, 0.66, 0.33]) fill(sheet, box(x * depth, y * depth, width, height), colour);
}

export function easel(sheet: Area): void {
  const { random, width, height } = sheet;
  const colour = random.pick([wood, wood, dark])(random);
  for (const foot of [0.1, 0.9]) stroke(sheet, [width / 2, -35, width * foot, height + 90], colour, 7);
  raise(sheet, box(random.between(-15, 15), height, width, random.between(3, 9)), colour, 3);
}

/** Four mitred mouldings, each catching the light differently and shading the picture's rim. */
export function pictureFrame(sheet: Area, drawPicture: () => void): void {
  const { random, width, height } = sheet;
  const [rim, colour] = [
    anyScale(random, 3, 17),
    random.pick([dark, dark, dark, dark, wood, wood, wood, wood, gold, gold, grey, pale, household])(random),
  ];
  const outer = box(-rim, -rim, width + 2 * rim, height + 2 * rim);
  const grooves = several(random, 1, 4).map(() => ({
    at: rim * random.between(0.05, 0.95),
    colour: near(random, colour, 0.5),
  }));
  raise(sheet, outer, colour, anyScale(random, 2, 9));
  within(sheet, outer, () =>
    mottle(sheet, near(random, colour, 0.7), {
      cover: anyScale(random, 0.05, 1),
      size: anyScale(random, 40, 160),
      hardness: anyScale(random, 0.2, 1.5),
    }),
  );
  drawPicture();
  // A window, reflected in the glass.
  if (random.chance(0.3))
    within(sheet, box(0, 0, width, height), () =>
      fill(sheet, anyShape(sheet, ...anywhere(sheet), 40), WHITE, random.between(0.04, 0.25)),
    );
  for (const side of range(4))
    fromSide(sheet, side, (turned) => {
      for (const { at, colour: shade } of grooves)
        stroke(turned, [-at, -at, turned.width + at, -at], shade, rim / 9);
      fill(
        turned,
        [-rim, -rim, turned.width + rim, -rim, turned.width, 0, 0, 0],
        random.pick([BLACK, BLACK, WHITE]),
        random.between(0, 0.16),
      );
      fill(turned, box(0, 0, turned.width, anyScale(random, 0.3, 2)), BLACK, random.between(0, 0.4));
    });
}
