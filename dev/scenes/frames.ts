import range from 'lodash/range';

import { box } from '../art/hand';
import { anyArt } from './artwork';
import {
  anyScale,
  anySide,
  anywhere,
  fill,
  fromSide,
  mottle,
  raise,
  several,
  stroke,
  within,
  type Area,
} from './brush';
import { BLACK, dark, gold, grey, household, near, paint, pale, paperWhite, WHITE, wood } from './colours';
import { anyShape, pattern } from './marks';
import { laySheet } from './paper';
import { painting } from './styles';

/** The shadow of something that stands well off the ground, under one lamp. */
export function castShadow(sheet: Area): void {
  const { random, width, height } = sheet;
  const reach = anyScale(random, 2, 11);
  const [x, y] = [random.between(-reach, reach), random.between(-reach, reach)];
  const [cover, softness] = [random.between(0.05, 0.2), random.between(0.02, 0.2)];
  const lean = random.pick([1, 1, random.between(0, 1)]);
  for (const share of range(5).map((step) => 1 - step * softness)) {
    const [u, v] = [x * share, y * share];
    fill(
      sheet,
      [u, v, width + u, v, width + u * lean, height + v * lean, u * lean, height + v * lean],
      BLACK,
      cover,
    );
  }
}

/** The sides of a stretched canvas, seen at a slant: bare, painted or smudged. */
export function canvasSides(sheet: Area): void {
  const { random } = sheet;
  const [first, colour] = [anySide(random), random.pick([paperWhite, paperWhite, paint, dark])(random)];
  const [up, right] = [anyScale(random, 1, 7), random.pick([0, anyScale(random, 0.5, 5)])];
  fromSide(sheet, first, (turned) => {
    const { width, height } = turned;
    const taper = right ? 0 : up * random.between(0, 0.8);
    for (const face of [
      [0, 0.5, right + taper, -up, width + right - taper, -up, width, 0.5],
      [width - 0.5, 0, width + right, right && -up, width + right, height - up, width - 0.5, height],
    ]) {
      raise(turned, face, colour, 2);
      if (random.chance(0.4)) pattern(turned, face);
      fill(turned, face, BLACK, random.between(0.08, 0.55));
    }
  });
}

/** Four mitred mouldings, each catching the light differently and shading the picture's rim. */
export function pictureFrame(sheet: Area, drawPicture: () => void): void {
  const { random, width, height } = sheet;
  const [rim, colour] = [
    anyScale(random, 2.5, 21),
    random.pick([dark, dark, dark, dark, wood, wood, wood, wood, gold, gold, gold, grey, pale, household])(
      random,
    ),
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

export function layFramed(sheet: Area): void {
  const outline = box(0, 0, sheet.width, sheet.height);
  pictureFrame(sheet, () =>
    laySheet(sheet, sheet.random.pick([anyArt, anyArt, painting]), { outline, lift: 0.3 }),
  );
}
