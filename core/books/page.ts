import type { Point, Size } from '../base/geometry';

/** In points, from the top left of the trimmed page. */
export type Box = Point & Size;

/** Print has no dark mode, so these are not the theme's. */
export const INK = {
  paper: '#FFFFFF',
  title: '#3D332B',
  quiet: '#6B6259',
  accent: '#92634E',
  rule: '#C6BDB3',
  watermark: '#555555',
};

export interface Fill {
  box: Box;
  colour: string;
  /** A disc, in a square box. */
  round?: boolean;
}

export interface PlacedPicture {
  artworkId: string;
  box: Box;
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

/** What Preview and the PDF both draw: the ground, then fills, pictures and texts. */
export interface Page extends Size {
  ground: string;
  fills: Fill[];
  pictures: PlacedPicture[];
  texts: TextBlock[];
}

export const blankPage = ({ width, height }: Size, ground: string = INK.paper): Page => ({
  width,
  height,
  ground,
  fills: [],
  pictures: [],
  texts: [],
});

export const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

export const grown = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

export const moved = <Item extends { box: Box }>(item: Item, across: number, down: number): Item => ({
  ...item,
  box: { ...item.box, x: item.box.x + across, y: item.box.y + down },
});

/** The width of rules, and of the line round each picture that sets white paper off from the white page. */
export const HAIRLINE = 0.5;
