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
  raise,
  several,
  within,
  type Area,
} from './brush';
import type { Framing } from './camera';
import { paint, paperWhite } from './colours';
import { printCard, printPage } from './documents';
import { paleSurface, room, surface, tableEdge, timber, trees, wall, type Ground } from './grounds';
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
  /** How often it comes up, beside the other kinds. */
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
  laySheet(sheet, painting, { outline: rounded(sheet, 0.8), lift: anyScale(sheet.random, 0.2, 6) });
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
    if (!wired) return within(page, box(0, 0, page.width, page.height), () => crease(page, 0));
    if (random.chance(0.5)) fill(page, box(0, 0, page.width, random.between(5, 10)), colour);
    spiral(page);
  });
}

/** A model of many parts, a paper plate or a cut-out figure. */
function layCraft(sheet: Area): void {
  const { random, width, height } = sheet;
  const body = random.chance(0.25)
    ? oval(width / 2, height / 2, 48)
    : blob(random, width / 2, height / 2, 38);
  const parts = several(random, 2, 12).map(() =>
    anyShape(sheet, ...anywhere(sheet, 0.17), anyScale(random, 8, 28)),
  );
  for (const outline of random.pick([[body], [body, ...parts], [...parts, body], parts])) {
    raise(sheet, outline, paint(random), anyScale(random, 1, 8));
    if (outline === body || random.chance(0.2)) within(sheet, outline, () => paintThings(sheet));
  }
}

const layArt: Step = (sheet) => laySheet(sheet, anyArt);
const USUAL: Framing[] = ['tight', 'close', 'close', 'roomy'];

export const KINDS = {
  'on a table': { share: 4, framings: USUAL, grounds: [surface], arrange: onTable(layArt) },
  'painted to the edge': {
    share: 3,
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
  'facing page': {
    share: 2,
    framings: USUAL,
    grounds: [surface],
    arrange: onTable((sheet) =>
      layBook(sheet, sheet.random.pick([anyArt, anyArt, drawing, printPage]), 1, sheet.random.chance(0.35)),
    ),
  },
  'on a stack': {
    share: 2,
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
      sometimes(sheet, 0.2, easel);
      sheet.random.pick([layCanvas, layCanvas, layArt])(sheet);
      sometimes(sheet, 0.7, hold);
      sometimes(sheet, 0.15, hold);
    },
  },
  framed: {
    share: 2,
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
    share: 4,
    framings: ['inside'],
    grounds: [noop],
    arrange: (sheet) =>
      laySheet(
        sheet,
        sheet.random.pick([painting, painting, painting, drawing, drawing, drawing, anyArt, printPage]),
      ),
  },
  'big drawn box': {
    share: 1,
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
