import range from 'lodash/range';
import sum from 'lodash/sum';

import { box } from '../art/hand';
import { layArt, layCanvas, sometimes } from './arrangements';
import { anyArt } from './artwork';
import { anyScale, anySide, fill, fromSide, miniature, within, type Area } from './brush';
import { bright, dark, pale, paperWhite, pastel } from './colours';
import { printCard, printPage, write } from './documents';
import { layFramed } from './frames';
import { paintThings, type Style } from './marks';
import { laySheet, rounded } from './paper';
import { fasteners } from './props';
import { drawing, lineDrawing, painting } from './styles';

/** How many pieces lie in each line. */
const LAYOUTS = [
  [2],
  [2],
  [2],
  [3],
  [3],
  [3],
  [4],
  [2, 1],
  [2, 2],
  [2, 2],
  [2, 2],
  [3, 2],
  [2, 3],
  [3, 3],
  [3, 3],
  [4, 3],
  [4, 4],
  [3, 2, 3],
];
const SHAPES = [1, 1.3, 1.41, 1.41, 1.5, 1.7];

const onWhite: Style = (piece) =>
  laySheet(piece, piece.random.pick([drawing, drawing, lineDrawing, anyArt]), {
    colour: paperWhite(piece.random),
  });

const printed: Style = (piece) => laySheet(piece, piece.random.pick([printPage, printCard]));

const note: Style = (piece) =>
  laySheet(piece, () => write(piece, [10, 15, 80, 60], 10, dark(piece.random)), {
    colour: piece.random.pick([pastel, bright])(piece.random),
  });

/** Cards or photographs from one pack, which share a border. */
function pack({ random }: Area): Style {
  const colour = random.pick([paperWhite, paperWhite, paperWhite, dark, dark, bright])(random);
  const [border, radius] = [random.pick([0, 4, 5, 7]), random.pick([0.5, 5])];
  const [face, captioned] = [random.pick([painting, painting, paintThings]), random.chance(0.4)];
  return (card) => {
    const [across, down] = [card.width - 2 * border, card.height - 2 * border];
    const print = (): void =>
      within(card, box(border, border, across, down), () => {
        face(card);
        if (!captioned) return;
        for (const [top, tall] of [
          [0.02, 0.07],
          [0.58, 0.36],
        ]) {
          const place = [border + 3, border + top * down, across - 6, tall * down] as const;
          fill(card, box(...place), pale(random));
          write(card, [...place], 3, dark(random));
        }
      });
    laySheet(card, print, { colour, outline: rounded(card, radius), lift: anyScale(random, 0.4, 2) });
  };
}

/** Lays pieces in lines along the area's long side. Each takes at most `room` of its place. */
function layGroup(area: Area, room: number, slant: number, lay: Style, most: number = 8): void {
  const { random } = area;
  const [layout, alike] = [random.pick(LAYOUTS.filter((lines) => sum(lines) <= most)), random.chance(0.55)];
  const usualShape = random.pick(SHAPES);
  fromSide(area, area.width > area.height ? 0 : 1, (turned) =>
    layout.forEach((count, line) => {
      const [across, down] = [
        turned.width / (alike ? Math.max(...layout) : count),
        turned.height / layout.length,
      ];
      const start = random.between(0, turned.width - count * across);
      for (const index of range(count)) {
        const isWide = across > down === (alike || random.chance(0.75));
        const shape = (alike ? usualShape : random.pick(SHAPES)) ** (isWide ? 1 : -1);
        const turn = random.between(-slant, slant);
        const [cos, sin] = [Math.cos(turn), Math.abs(Math.sin(turn))];
        const [wide, tall] = [shape * cos + sin, shape * sin + cos];
        const height = Math.min(across / wide, down / tall) * room * (alike ? 1 : random.between(0.7, 1));
        const x =
          start +
          (index + 0.5) * across +
          (across * Math.sqrt(room) - height * wide) * random.between(-0.45, 0.45);
        const y =
          (line + 0.5) * down +
          (down * Math.sqrt(room) - height * tall) * random.between(-0.45, 0.45) * Math.min(1, 8 * slant);
        miniature(
          turned,
          [x - (height * shape) / 2, y - height / 2, height * shape, height],
          turn,
          (piece) => {
            fromSide(piece, anySide(random), lay);
            piece.onPiece?.(piece);
          },
        );
      }
    }),
  );
}

export function spreadOut(area: Area): void {
  const { random } = area;
  const lay = random.pick([
    layArt,
    layArt,
    layArt,
    onWhite,
    onWhite,
    printed,
    note,
    pack(area),
    pack(area),
    pack(area),
  ]);
  layGroup(area, 1 - anyScale(random, 0.025, 0.35), random.pick([0.01, 0.04, 0.1, 0.1, 0.25, 0.8]), lay);
}

export function hangUp(area: Area): void {
  const { random } = area;
  if (random.chance(0.4)) return layGroup(area, random.between(0.48, 0.66), 0.01, layFramed, 4);
  const pinned: Style = (piece) => {
    random.pick([layArt, onWhite])(piece);
    sometimes(piece, 0.8, fasteners);
  };
  layGroup(
    area,
    random.between(0.7, 0.95),
    random.pick([0.02, 0.06, 0.15]),
    random.pick([pinned, pinned, pinned, layCanvas, note]),
  );
}
