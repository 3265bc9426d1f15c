import noop from 'lodash/noop';
import range from 'lodash/range';

import { box, oval } from '../art/hand';
import { anyArt } from './artwork';
import {
  anyScale,
  anySide,
  blend,
  blob,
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
import { BLACK, bright, css, dark, grey, household, near, pale, skin, wood } from './colours';
import { printPage } from './documents';
import { surface } from './grounds';
import { anyShape, pattern } from './marks';
import { laySheet, rounded } from './paper';
import { drawing } from './styles';

// Each prop is placed around the sheet's area. Those that belong to one side take the top.

export function stack(sheet: Area): void {
  const { random, width, height } = sheet;
  const shift = anyScale(random, 2.5, 30);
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
        (other) => {
          laySheet(other, random.pick([anyArt, anyArt, printPage]));
          other.onPiece?.(other);
        },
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
    (under) => {
      const outline = rounded(under, anyScale(random, 0.3, 8));
      raise(under, outline, random.pick([wood, dark, bright, grey])(random), 3);
      if (random.chance(0.35)) within(under, outline, () => surface(under));
    },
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

export function easel(sheet: Area): void {
  const { random, width, height } = sheet;
  const colour = random.pick([wood, wood, dark])(random);
  for (const foot of [0.1, 0.9]) stroke(sheet, [width / 2, -35, width * foot, height + 90], colour, 7);
  raise(sheet, box(random.between(-15, 15), height, width, random.between(3, 9)), colour, 3);
}

/** Someone who stands behind the piece that they hold. */
export function holder(sheet: Area): void {
  const { random, width, height } = sheet;
  const [x, head] = [width * random.between(0.1, 0.9), random.between(20, 42)];
  const chin = random.between(-45, 12);
  const body = roughen(
    random,
    [x - 1.7 * head, chin, x + 1.7 * head, chin, x + 2.3 * head, height + 200, x - 2.3 * head, height + 200],
    9,
  );
  raise(sheet, body, household(random), 5);
  if (random.chance(0.6)) pattern(sheet, body);
  fill(sheet, oval(x, chin - 1.25 * head, 1.1 * head, 1.25 * head), random.pick([dark, wood])(random));
  fill(sheet, oval(x, chin - head, 0.85 * head, 1.05 * head), skin(random));
}

/** Bands of sun and shade, as from a window. */
export function sunbeams(sheet: Area): void {
  const { random, width, height } = sheet;
  const depth = random.between(0.2, 0.5);
  const bands = several(random, 5, 14).flatMap((band) =>
    several(random, 2, 9).map(() => css(BLACK, depth * (band % 2))),
  );
  part(sheet, [-200, -200, width + 400, height + 400], random.between(0, 7), (lit) =>
    blend(lit, [120, 0, width + 280, 0], bands),
  );
}
