import type { Point, Size } from '../base/geometry';

/** In points, from the top left of the trimmed page. */
export type Box = Point & Size;

/** Print has no dark mode, so these are not the theme's. */
export const INK = {
  paper: '#FFFFFF',
  title: '#3D332B',
  quiet: '#6B6259',
  story: '#5E4335',
  accent: '#92634E',
  mount: '#F6F2EC',
  rule: '#C6BDB3',
  watermark: '#555555',
};

export interface Placed {
  box: Box;
  /** Degrees clockwise, about the box's centre. */
  tilt?: number;
}

export interface Fill extends Placed {
  colour: string;
  /** A disc, in a square box. */
  round?: boolean;
}

/** A line that hangs between two points, as a parabola. */
export interface Cord {
  from: Point;
  to: Point;
  /** How far its middle lies below the straight line. */
  sag: number;
  thickness: number;
  colour: string;
}

export interface PlacedPicture extends Placed {
  artworkId: string;
  /** Whether a hairline runs round it. */
  framed: boolean;
}

export interface Type {
  /** The serif is the app's Lora italic; the sans is the system's. */
  face: 'serif' | 'sans';
  size: number;
  colour: string;
  align: 'left' | 'center' | 'right';
}

/** Text already broken into lines, which share the box's height equally. */
export interface TextBlock extends Type {
  lines: string[];
  box: Box;
  /** Turned a quarter clockwise about the box's centre, as on a spine. */
  sideways?: boolean;
}

/** What Preview and the PDF both draw: the ground, texts, cords, fills, pictures and pegs, in that order. */
export interface Page extends Size {
  ground: string;
  cords: Cord[];
  fills: Fill[];
  pictures: PlacedPicture[];
  pegs: Fill[];
  texts: TextBlock[];
}

export const blankPage = ({ width, height }: Size, ground: string = INK.paper): Page => ({
  width,
  height,
  ground,
  cords: [],
  fills: [],
  pictures: [],
  pegs: [],
  texts: [],
});

export const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

export const grown = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

export const centredIn = (room: Box, { width, height }: Size): Box => ({
  x: room.x + (room.width - width) / 2,
  y: room.y + (room.height - height) / 2,
  width,
  height,
});

export const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

export const around = (centre: Point, size: Size): Box => centredIn({ ...centre, width: 0, height: 0 }, size);

export const bottomOf = ({ box }: Placed): number => box.y + box.height;

export const surfaceOf = ({ width, height }: Size): number => width * height;

/** The two inner points of the cubic curve that draws a cord. */
export const handlesOf = ({ from, to, sag }: Cord): Point[] =>
  [1 / 3, 2 / 3].map((along) => ({
    x: from.x + (to.x - from.x) * along,
    y: from.y + (to.y - from.y) * along + (4 * sag) / 3,
  }));

/** Red, green and blue, from 0 to 255. */
export const channelsOf = (colour: string): number[] =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

export function mixed(base: string, tint: string, share: number): string {
  const to = channelsOf(tint);
  const channels = channelsOf(base).map((from, at) => Math.round(from + (to[at] - from) * share));
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const moved = <Item extends { box: Box }>(item: Item, across: number, down: number): Item => ({
  ...item,
  box: { ...item.box, x: item.box.x + across, y: item.box.y + down },
});

/** The width of rules, and of the line round each picture that sets white paper off from the white page. */
export const HAIRLINE = 0.5;
