import sumBy from 'lodash/sumBy';

import { fitInside, type Size } from '../../base/geometry';
import type { BookPiece } from '../contents';
import { centredIn, HAIRLINE, type Box, type Page } from '../page';
import { addStack, inParts, SMALLEST_TYPE, stacked, type Stack } from '../typeset';
import { pictureOf } from './frame';
import { depthOf, labelOf, setStory, withoutStory, type LabelStyle } from './label';

/** As much of a story as one page holds. */
export interface StoryPart {
  /** Shown in small beside the story's beginning. */
  piece: BookPiece | null;
  words: Stack;
}

const STYLE: LabelStyle = {
  align: 'left',
  titleSizes: [16, 13, SMALLEST_TYPE],
  bylineSize: SMALLEST_TYPE,
  storySize: 12,
};
const REMINDER = { width: 110, height: 130 };
const BESIDE_REMINDER = 22;
const UNDER_CAPTION = 8;
const BETWEEN_STORIES = 32;
const WIDEST = 620;

const widthIn = (planned: Size): number => Math.min(WIDEST, planned.width - 2 * HAIRLINE);

const heightOf = ({ piece, words }: StoryPart): number =>
  Math.max(words.height, piece ? fitInside(piece.pixels, REMINDER).height : 0);

const heightOfAll = (parts: StoryPart[]): number =>
  sumBy(parts, heightOf) + (parts.length - 1) * BETWEEN_STORIES;

/** The pages for stories that are too long to print with their pieces. */
export function storyPagesOf(pieces: BookPiece[], planned: Size): StoryPart[][] {
  const measure = widthIn(planned) - REMINDER.width - BESIDE_REMINDER;
  const room = planned.height - 2 * HAIRLINE;
  const pages: StoryPart[][] = [];
  for (const piece of pieces) {
    const caption = labelOf(withoutStory(piece), STYLE, measure);
    const [first, ...rest] = inParts(
      setStory(piece, STYLE, measure),
      room - depthOf(caption, UNDER_CAPTION),
      room,
    );
    const opening = stacked(...caption.texts.map((text): [number, typeof text] => [0, text]), [
      UNDER_CAPTION,
      first,
    ]);
    for (const part of [
      { piece, words: opening },
      ...rest.map((text) => ({ piece: null, words: stacked([0, text]) })),
    ]) {
      const last = pages.at(-1);
      if (last && heightOfAll([...last, part]) <= room) last.push(part);
      else pages.push([part]);
    }
  }
  return pages;
}

export function addStories(page: Page, parts: StoryPart[], area: Box, planned: Size): void {
  const block = centredIn(area, { width: widthIn(planned), height: heightOfAll(parts) });
  const edge = block.x + REMINDER.width;
  let { y } = block;
  for (const part of parts) {
    if (part.piece) {
      const size = fitInside(part.piece.pixels, REMINDER);
      page.pictures.push(pictureOf(part.piece, { x: edge - size.width, y, ...size }));
    }
    addStack(page, part.words, edge + BESIDE_REMINDER, y);
    y += heightOf(part) + BETWEEN_STORIES;
  }
}
