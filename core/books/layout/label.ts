import { bylineOf } from '../../library/captions';
import type { BookPiece } from '../contents';
import { INK, moved, type TextBlock } from '../page';
import { remembered } from '../remembered';
import { inkWidthOf, SMALLEST_TYPE, stacked, typeset, widthOf, type Stack, type Style } from '../typeset';
import { SANS, SERIF } from './frame';

export interface LabelStyle {
  align: Style['align'];
  titleSizes: number[];
  bylineSize: number;
  storySize: number;
}

export const SMALL_LABEL = { titleSizes: [12.5, SMALLEST_TYPE], bylineSize: SMALLEST_TYPE, storySize: 11 };

/** Enough for the longest title or name at the smallest size, unless each of its signs is as wide as a word. */
const TITLE_ROOM = 90;
const BYLINE_ROOM = 60;
/** More centred lines than this are hard to read. */
const MOST_CENTRED_LINES = 4;

/** The piece's note as it prints, in quotation marks unless it has its own. Empty if it doesn't print. */
export function storyOf({ artwork, showStory }: BookPiece): string {
  const note = showStory ? artwork.note.trim() : '';
  return !note || /["“”„«»「]|^['‘][^]*['’]$/.test(note) ? note : `“${note}”`;
}

export const withoutStory = (piece: BookPiece): BookPiece => ({ ...piece, showStory: false });

/** Someone's own words. Where a long passage would be centred, its lines start level in a centred block. */
export function setPassage(words: string, style: Style, width: number): TextBlock {
  const set = (align: Style['align']): TextBlock =>
    typeset(words, { ...style, align, keepsBreaks: true }, { x: 0, width }, 0);
  const level = set('left');
  if (style.align === 'left' || !words) return level;
  if (level.lines.length <= MOST_CENTRED_LINES) return set('center');
  const widest = Math.min(width, Math.max(...level.lines.map(widthOf)) * level.size);
  const indent = Math.min((width - inkWidthOf(level)) / 2, width - widest);
  return moved({ ...level, box: { ...level.box, width: widest } }, Math.max(0, indent), 0);
}

export const setStory = (piece: BookPiece, { align, storySize }: LabelStyle, width: number): TextBlock =>
  setPassage(storyOf(piece), { ...SERIF, colour: INK.story, align, sizes: [storySize] }, width);

const bylineFor = remembered(({ artwork, child }: BookPiece) => bylineOf(artwork, child));

/** A piece's caption and story, as far as they print, in a column that starts at 0. */
export function labelOf(piece: BookPiece, style: LabelStyle, width: number): Stack {
  const story: [number, TextBlock] = [style.storySize * 0.55, setStory(piece, style, width)];
  if (!piece.showCaption) return stacked(story);
  const { align, titleSizes, bylineSize } = style;
  const column = { x: 0, width };
  const byline = bylineFor(piece);
  const bylineSizes = [bylineSize, SMALLEST_TYPE];
  // Where it needs two lines, the date takes the second.
  const parted = widthOf(byline) * bylineSize > width ? byline.replace(/ · (?!.* · )/, '\n') : byline;
  return stacked(
    [0, typeset(piece.artwork.title, { ...SERIF, align, sizes: titleSizes, room: TITLE_ROOM }, column, 0)],
    [
      0,
      typeset(
        parted,
        { ...SANS, align, sizes: bylineSizes, room: BYLINE_ROOM, keepsBreaks: true },
        column,
        0,
      ),
    ],
    story,
  );
}

export const isLegible = ({ texts }: Stack): boolean => texts.every(({ size }) => size >= SMALLEST_TYPE);

/** The height that a label takes under its picture. */
export const depthOf = ({ height }: Stack, gap: number): number => (height > 0 ? gap + height : 0);
