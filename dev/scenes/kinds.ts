import noop from 'lodash/noop';

import { hold, layArt, layBook, layCanvas, layCraft, laySpread, onTable, sometimes } from './arrangements';
import { anyArt, bordered, boxed, comic, cuttings } from './artwork';
import type { Area } from './brush';
import type { Framing } from './camera';
import { paperWhite } from './colours';
import { printCard, printPage } from './documents';
import { layFramed } from './frames';
import {
  backdrop,
  defocus,
  paleSurface,
  room,
  shelves,
  surface,
  tableEdge,
  timber,
  trees,
  wall,
  type Ground,
} from './grounds';
import { hangUp, spreadOut } from './groups';
import { layModel, layRound } from './models';
import { laySheet, rounded } from './paper';
import { clutter, easel, fasteners, holder, neighbours, stack } from './props';
import { drawing, painting } from './styles';

export interface Kind {
  /** How often it comes up, in training and when no kind is asked for. */
  share: number;
  framings: Framing[];
  grounds: Ground[];
  /** The sheet's long side over its short side, where that isn't as for drawing paper. */
  shapes?: number[];
  /** The area is no sheet: it holds a craft, or several pieces. */
  shapeless?: boolean;
  arrange(sheet: Area): void;
}

const GROUP_SHAPES = [1, 1.33, 1.33, 1.41, 1.5, 1.8, 2.2];
const USUAL: Framing[] = ['tight', 'close', 'close', 'roomy'];

const sketchbook = (sheet: Area): void =>
  layBook(sheet, sheet.random.pick([anyArt, anyArt, bordered]), 0.2, true);

export const KINDS = {
  'on a table': {
    share: 3,
    framings: [...USUAL, 'overflowing'],
    grounds: [surface],
    arrange: onTable(layArt),
  },
  'painted to the edge': {
    share: 4,
    framings: ['tight', 'tight', 'tight', 'close'],
    grounds: [surface, timber],
    arrange: (sheet) => laySheet(sheet, painting),
  },
  'small or off-centre': { share: 2, framings: ['far'], grounds: [surface], arrange: onTable(layArt) },
  sketchbook: {
    share: 7,
    framings: [...USUAL, 'overflowing'],
    grounds: [surface],
    arrange: onTable(sketchbook),
  },
  'wide margin': {
    share: 5,
    framings: [...USUAL, 'tight', 'overflowing'],
    grounds: [surface, surface, paleSurface],
    arrange: onTable((sheet) => layBook(sheet, bordered, 0.3, sheet.random.chance(0.6))),
  },
  'facing page': {
    share: 5,
    framings: [...USUAL, 'close', 'overflowing'],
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
    share: 5,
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
    share: 7,
    framings: ['close', 'roomy', 'roomy', 'roomy', 'far'],
    grounds: [trees, trees, room, room, shelves],
    arrange(sheet) {
      sometimes(sheet, 0.35, defocus);
      sometimes(sheet, 0.5, sheet.random.pick([easel, holder, holder]));
      sheet.random.pick([layCanvas, layCanvas, layArt, layArt, sketchbook])(sheet);
      sometimes(sheet, 0.7, hold);
      sometimes(sheet, 0.3, hold);
    },
  },
  framed: {
    share: 5,
    framings: ['tight', 'close', 'roomy', 'roomy', 'roomy', 'far'],
    grounds: [wall, wall, wall, wall, surface, room],
    arrange(sheet) {
      sometimes(sheet, 0.2, tableEdge);
      layFramed(sheet);
    },
  },
  document: {
    share: 2,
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
  canvas: {
    share: 4,
    framings: [...USUAL, 'tight'],
    grounds: [surface, surface, wall, backdrop],
    arrange(sheet) {
      sometimes(sheet, 0.15, easel);
      layCanvas(sheet);
      sometimes(sheet, 0.2, clutter);
    },
  },
  'beside a neighbour': {
    share: 2,
    framings: ['close', 'roomy', 'roomy'],
    grounds: [surface, surface, wall],
    arrange: (sheet) => [neighbours, layArt].forEach((step) => step(sheet)),
  },
  'comic or collage': {
    share: 4,
    framings: [...USUAL, 'inside', 'inside'],
    grounds: [surface],
    arrange: (sheet) => laySheet(sheet, sheet.random.pick([comic, cuttings])),
  },
  'round piece': {
    share: 2,
    framings: ['tight', 'tight', 'inside', 'close', 'close', 'roomy'],
    grounds: [surface, surface, wall, trees],
    shapes: [1, 1, 1, 1.25],
    shapeless: true,
    arrange(sheet) {
      layRound(sheet);
      sometimes(sheet, 0.15, hold);
    },
  },
  'folded model': {
    share: 2,
    framings: ['close', 'roomy', 'roomy'],
    grounds: [backdrop, backdrop, surface, paleSurface, room],
    shapeless: true,
    arrange: layModel,
  },
  'several on a table': {
    share: 7,
    framings: ['tight', 'tight', 'close', 'close', 'close', 'overflowing', 'roomy'],
    grounds: [surface, surface, surface, surface, paleSurface],
    shapes: GROUP_SHAPES,
    shapeless: true,
    arrange(sheet) {
      sometimes(sheet, 0.2, tableEdge);
      spreadOut(sheet);
      sometimes(sheet, 0.15, clutter);
    },
  },
  'several on a wall': {
    share: 3,
    framings: ['tight', 'close', 'close', 'overflowing'],
    grounds: [wall],
    shapes: GROUP_SHAPES,
    shapeless: true,
    arrange(sheet) {
      sometimes(sheet, 0.4, tableEdge);
      hangUp(sheet);
    },
  },
} satisfies Record<string, Kind>;

export type KindName = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as KindName[];
