import noop from 'lodash/noop';

import { box, oval } from '../art/hand';
import { anyArt } from './artwork';
import { facingPage, padSpine, pageBlock, spiral } from './bindings';
import {
  anyScale,
  anySide,
  anywhere,
  blob,
  fromSide,
  mottle,
  part,
  raise,
  roughen,
  several,
  within,
  type Area,
} from './brush';
import { dark, paint, paperWhite, wood } from './colours';
import { printPage } from './documents';
import { canvasSides, castShadow } from './frames';
import { tableEdge } from './grounds';
import { anyShape, paintThings } from './marks';
import { crease, laySheet, rounded } from './paper';
import { board, clutter, holdingHand, neighbours, sunbeams } from './props';
import { painting } from './styles';

type Step = (sheet: Area) => void;

export function sometimes(sheet: Area, probability: number, step: Step): void {
  if (sheet.random.chance(probability)) step(sheet);
}

export const hold: Step = (sheet) => fromSide(sheet, anySide(sheet.random), holdingHand);

function layTable(sheet: Area): void {
  sometimes(sheet, 0.25, tableEdge);
  sometimes(sheet, 0.06, board);
  sometimes(sheet, 0.06, neighbours);
}

export const onTable =
  (lay: Step): Step =>
  (sheet) => {
    layTable(sheet);
    lay(sheet);
    sometimes(sheet, 0.3, clutter);
    sometimes(sheet, 0.07, hold);
    sometimes(sheet, 0.05, sunbeams);
  };

export function layCanvas(sheet: Area): void {
  sometimes(sheet, 0.45, castShadow);
  sometimes(sheet, 0.6, canvasSides);
  laySheet(sheet, sheet.random.pick([painting, painting, anyArt]), {
    outline: rounded(sheet, 0.8),
    lift: anyScale(sheet.random, 0.2, 12),
  });
}

export function layBook(sheet: Area, decorate: Step, facing: number, wired: boolean): void {
  const { random } = sheet;
  const colour = random.chance(0.93) ? paperWhite(random) : random.pick([dark, wood])(random);
  // Most people keep their paint clear of the wire.
  const bare = wired && random.chance(0.7) ? random.between(4.5, 11) : 0;
  sometimes(sheet, 0.2, castShadow);
  fromSide(sheet, anySide(random), (page) => {
    const { width, height } = page;
    const clearOfWire = (): void =>
      within(page, roughen(random, box(-9, bare || -9, width + 18, height + 18), 0.5, 0.3), () =>
        part(page, [0, bare, width, height - bare], 0, (rest) => fromSide(rest, anySide(random), decorate)),
      );
    pageBlock(page, colour);
    if (random.chance(facing)) facingPage(page, colour, random.pick([noop, decorate]));
    else if (!wired) sometimes(page, 0.6, padSpine);
    laySheet(page, clearOfWire, {
      colour,
      lift: anyScale(random, 0.5, 2),
      outline: random.chance(0.12) ? rounded(page, random.between(1, 5)) : undefined,
    });
    if (wired) spiral(page);
    else within(page, box(0, 0, width, height), () => crease(page, 0, 0.5));
  });
}

/** Two pages seen whole, which are one piece. They dip into the spine. */
export function laySpread(sheet: Area): void {
  const { random } = sheet;
  const [colour, decorate] = [paperWhite(random), random.pick([anyArt, printPage])];
  fromSide(sheet, sheet.width > sheet.height ? 1 : 0, (spread) => {
    const { width, height } = spread;
    const [half, dip] = [height / 2, random.between(0, 2)];
    const outline = [
      0,
      0,
      width,
      0,
      width - dip,
      half,
      width,
      height,
      0,
      height,
      dip * random.between(-1, 1),
      half,
    ];
    const fillPages = (): void => {
      for (const top of [0, half])
        part(spread, [0, top, width, half], 0, (page) =>
          within(page, box(0, 0, width, half), () => fromSide(page, 1, decorate)),
        );
      crease(spread, 0.5, 0.4);
    };
    pageBlock(spread, colour);
    laySheet(spread, fillPages, { colour, outline });
  });
}

/** A model of many parts, a paper plate or a cut-out figure. */
export function layCraft(sheet: Area): void {
  const { random, width, height } = sheet;
  const [x, y] = [width / 2, height / 2];
  const body = random.chance(0.2) ? oval(x, y, 48) : blob(random, x, y, random.between(22, 42));
  raise(sheet, body, random.pick([paint, paperWhite])(random), anyScale(random, 1, 8));
  within(sheet, body, () => paintThings(sheet));
  if (random.chance(0.2)) return;
  for (const size of several(random, 3, 12).map(() => anyScale(random, 9, 34))) {
    const [u, v] = anywhere(sheet, 0.22);
    part(
      sheet,
      [u - size, v - size, 2 * size, 2 * size],
      random.between(-1, 1) * random.pick([0.1, 1]),
      (piece) => {
        const outline = anyShape(piece, size, size, size);
        raise(piece, outline, paint(random), anyScale(random, 1, 8));
        within(piece, outline, () =>
          mottle(piece, random.pick([dark, paint])(random), {
            cover: 0.5,
            size: 150,
            hardness: anyScale(random, 0.3, 4),
          }),
        );
      },
    );
  }
}

export const layArt: Step = (sheet) => laySheet(sheet, anyArt);
