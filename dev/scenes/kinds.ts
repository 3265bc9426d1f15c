import noop from 'lodash/noop';

import { box } from '../art/hand';
import { hold, layArt, layBook, layCanvas, layCraft, laySpread, onTable, sometimes } from './arrangements';
import { anyArt, bordered, boxed } from './artwork';
import type { Area } from './brush';
import type { Framing } from './camera';
import { paperWhite } from './colours';
import { printCard, printPage } from './documents';
import { defocus, paleSurface, room, surface, tableEdge, timber, trees, wall, type Ground } from './grounds';
import { laySheet, rounded } from './paper';
import { easel, fasteners, neighbours, pictureFrame, stack } from './props';
import { drawing, painting } from './styles';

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
