import noop from 'lodash/noop';

import { box, oval } from '../art/hand';
import { anyArt, anyShape, bordered, boxed, drawing, painting, paintThings } from './artwork';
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
  within,
  type Area,
} from './brush';
import type { Framing } from './camera';
import { dark, paint, paperWhite } from './colours';
import { printCard, printPage } from './documents';
import { defocus, paleSurface, room, surface, tableEdge, timber, trees, wall, type Ground } from './grounds';
import { crease, laySheet, rounded } from './paper';
import {
  board,
  canvasSides,
  clutter,
  easel,
  facingPage,
  fasteners,
  holdingHand,
  neighbours,
  pageBlock,
  pictureFrame,
  spiral,
  stack,
} from './props';

export interface Kind {
  /** How often it comes up when no kind is asked for. */
  share: number;
  framings: Framing[];
  grounds: Ground[];
  /** The sheet's long side over its short side, where that isn't as for drawing paper. */
  shapes?: number[];
  /** There is no sheet to crop to. */
  shapeless?: boolean;
  arrange(sheet: Area): void;
}

type Step = (sheet: Area) => void;

function sometimes(sheet: Area, probability: number, step: Step): void {
  if (sheet.random.chance(probability)) step(sheet);
}

const hold: Step = (sheet) => fromSide(sheet, anySide(sheet.random), holdingHand);

function layTable(sheet: Area): void {
  sometimes(sheet, 0.25, tableEdge);
  sometimes(sheet, 0.06, board);
  sometimes(sheet, 0.06, neighbours);
}

const onTable =
  (lay: Step): Step =>
  (sheet) => {
    layTable(sheet);
    lay(sheet);
    sometimes(sheet, 0.3, clutter);
    sometimes(sheet, 0.07, hold);
  };

function layCanvas(sheet: Area): void {
  sometimes(sheet, 0.6, canvasSides);
  laySheet(sheet, sheet.random.pick([painting, painting, anyArt]), {
    outline: rounded(sheet, 0.8),
    lift: anyScale(sheet.random, 0.2, 12),
  });
}

function layBook(sheet: Area, decorate: Step, facing: number, wired: boolean): void {
  const { random } = sheet;
  const [spine, colour] = [anySide(random), paperWhite(random)];
  fromSide(sheet, spine, (page) => {
    pageBlock(page, colour);
    if (random.chance(facing)) facingPage(page, colour, random.pick([noop, decorate]));
  });
  laySheet(sheet, decorate, { colour, lift: anyScale(random, 0.5, 2) });
  fromSide(sheet, spine, (page) => {
    if (!wired) return within(page, box(0, 0, page.width, page.height), () => crease(page, 0, 0.5));
    if (random.chance(0.5)) fill(page, box(0, 0, page.width, random.between(5, 10)), colour);
    spiral(page);
  });
}

/** Two pages seen whole, which are one piece. They dip into the spine. */
function laySpread(sheet: Area): void {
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
function layCraft(sheet: Area): void {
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

const layArt: Step = (sheet) => laySheet(sheet, anyArt);
const USUAL: Framing[] = ['tight', 'close', 'close', 'roomy'];

export const KINDS = {
  'on a table': { share: 4, framings: USUAL, grounds: [surface], arrange: onTable(layArt) },
  'painted to the edge': {
    share: 2,
    framings: ['tight', 'tight', 'tight', 'close'],
    grounds: [surface, timber],
    arrange: (sheet) => laySheet(sheet, painting),
  },
  'small or off-centre': { share: 2, framings: ['far'], grounds: [surface], arrange: onTable(layArt) },
  sketchbook: {
    share: 3,
    framings: USUAL,
    grounds: [surface],
    arrange: onTable((sheet) => layBook(sheet, sheet.random.pick([anyArt, anyArt, bordered]), 0.15, true)),
  },
  'wide margin': {
    share: 0,
    framings: ['tight', 'tight', 'close', 'close', 'roomy'],
    grounds: [surface, surface, paleSurface],
    arrange: onTable((sheet) => layBook(sheet, bordered, 0.3, sheet.random.chance(0.6))),
  },
  'facing page': {
    share: 3,
    framings: [...USUAL, 'close'],
    grounds: [surface],
    arrange: onTable((sheet) =>
      layBook(sheet, sheet.random.pick([anyArt, anyArt, drawing, printPage]), 1, sheet.random.chance(0.35)),
    ),
  },
  'open booklet': {
    share: 1,
    framings: USUAL,
    grounds: [surface],
    shapes: [1.3, 1.41, 1.5],
    arrange: onTable(laySpread),
  },
  'on a stack': {
    share: 3,
    framings: USUAL,
    grounds: [surface],
    arrange: onTable((sheet) => [stack, layArt].forEach((step) => step(sheet))),
  },
  'pale on pale': {
    share: 2,
    framings: [...USUAL, 'roomy', 'far'],
    grounds: [paleSurface],
    arrange(sheet) {
      const { random } = sheet;
      sometimes(sheet, 0.2, tableEdge);
      laySheet(sheet, random.pick([drawing, drawing, anyArt, bordered, printPage]), {
        colour: paperWhite(random),
      });
      sometimes(sheet, 0.3, fasteners);
    },
  },
  'on a wall or fridge': {
    share: 2,
    framings: [...USUAL, 'roomy', 'far'],
    grounds: [wall],
    arrange(sheet) {
      sometimes(sheet, 0.25, tableEdge);
      sometimes(sheet, 0.3, neighbours);
      if (sheet.random.chance(0.4)) return layCanvas(sheet);
      layArt(sheet);
      sometimes(sheet, 0.8, fasteners);
    },
  },
  'held up': {
    share: 4,
    framings: ['close', 'roomy', 'roomy', 'roomy', 'far'],
    grounds: [trees, room],
    arrange(sheet) {
      sometimes(sheet, 0.35, defocus);
      sometimes(sheet, 0.2, easel);
      sheet.random.pick([layCanvas, layCanvas, layArt])(sheet);
      sometimes(sheet, 0.7, hold);
      sometimes(sheet, 0.15, hold);
    },
  },
  framed: {
    share: 3,
    framings: ['tight', 'close', 'roomy', 'roomy', 'roomy', 'far'],
    grounds: [wall, wall, wall, wall, surface, room],
    arrange(sheet) {
      const outline = box(0, 0, sheet.width, sheet.height);
      sometimes(sheet, 0.2, tableEdge);
      pictureFrame(sheet, () =>
        laySheet(sheet, sheet.random.pick([anyArt, anyArt, painting]), { outline, lift: 0.3 }),
      );
    },
  },
  document: {
    share: 3,
    framings: [...USUAL, 'roomy', 'roomy', 'far'],
    grounds: [surface, surface, surface, surface, surface, room],
    arrange: onTable((sheet) => laySheet(sheet, printPage)),
  },
  'receipt or card': {
    share: 1,
    framings: ['close', 'roomy', 'roomy', 'far'],
    grounds: [surface],
    shapes: [1.58, 1.58, 2, 2.4, 3],
    arrange: onTable((sheet) =>
      sheet.random.chance(0.5)
        ? laySheet(sheet, printPage)
        : laySheet(sheet, printCard, { outline: rounded(sheet, 5) }),
    ),
  },
  'fills the frame': {
    share: 5,
    framings: ['inside'],
    grounds: [noop],
    arrange: (sheet) =>
      laySheet(
        sheet,
        sheet.random.pick([painting, painting, painting, drawing, drawing, drawing, anyArt, printPage]),
      ),
  },
  'big drawn box': {
    share: 2,
    framings: ['inside'],
    grounds: [noop],
    arrange: (sheet) => laySheet(sheet, boxed),
  },
  'craft or cut-out': {
    share: 2,
    framings: ['close', 'roomy'],
    grounds: [surface, surface, wall, room],
    shapeless: true,
    arrange(sheet) {
      sometimes(sheet, 0.3, tableEdge);
      layCraft(sheet);
      sometimes(sheet, 0.15, hold);
    },
  },
} satisfies Record<string, Kind>;

export type KindName = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as KindName[];
