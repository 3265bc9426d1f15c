import type { Size } from '../../base/geometry';
import type { TextPage } from '../../storage/records';
import type { BookContents } from '../contents';
import { INK, type Box, type Cord, type Page, type TextBlock } from '../page';
import { addStack, inParts, stacked, typeset, type Stack, type Style } from '../typeset';
import { subtitleOf } from '../wording';
import { SANS, SERIF } from './frame';
import { setPassage } from './label';
import { peg } from './pegs';

const MEASURE = 470;
const UNDER_HEADING = 18;
/** Words look centred when they sit a little above the middle. */
const ABOVE_MIDDLE = 0.42;
/** A passage this short is set large. */
const FEW_CHARACTERS = 320;
const MARK = { width: 170, height: 84, sheets: ['#E8B4A4', '#F2D386', '#A9C6BC'] };

/** Words already set in the measure, in the middle of a page. */
export function addWords(page: Page, words: Stack, area: Box): void {
  addStack(
    page,
    words,
    area.x + (area.width - MEASURE) / 2,
    area.y + (area.height - words.height) * ABOVE_MIDDLE,
  );
}

export const inMeasure = (text: string, style: Style): TextBlock =>
  typeset(text, style, { x: 0, width: MEASURE }, 0);

/** A heading and a passage, on as many pages as they need. */
export function wordPagesOf({ heading, body }: Pick<TextPage, 'heading' | 'body'>, area: Size): Stack[] {
  const title = inMeasure(heading, { ...SERIF, colour: INK.accent, sizes: [30, 22], room: area.height / 3 });
  const room = area.height - title.box.height - UNDER_HEADING;
  const ways = (body.length <= FEW_CHARACTERS ? [18, 14, 12] : [14, 12]).map((size) =>
    setPassage(body, { ...SERIF, sizes: [size] }, MEASURE),
  );
  const passage = ways.find(({ box }) => box.height <= room) ?? ways[ways.length - 1];
  const [first, ...rest] = inParts(passage, room, area.height);
  return [stacked([0, title], [UNDER_HEADING, first]), ...rest.map((part) => stacked([0, part]))];
}

/** Three small sheets on a line. */
function addMark(page: Page, middle: number, y: number): void {
  const [from, to] = [-1, 1].map((side) => ({ x: middle + (side * MARK.width) / 2, y }));
  const cord: Cord = { from, to, sag: 9, thickness: 0.8, colour: INK.accent };
  page.cords.push(cord);
  MARK.sheets.forEach((colour, at) => {
    const sheet = at === 1 ? { width: 38, height: 28 } : { width: 26, height: 35 };
    page.fills.push({
      ...peg(page, cord, sheet, { x: middle + (at - 1) * 46, pegLength: 10, askew: 0 }),
      colour,
    });
  });
}

export function addTitlePage(page: Page, contents: BookContents, area: Box): void {
  const words = stacked(
    [0, inMeasure(contents.book.title, { ...SERIF, sizes: [38, 30, 24], room: 190 })],
    [12, inMeasure(subtitleOf(contents), { ...SANS, sizes: [14, 12], room: 70 })],
  );
  const top = area.y + (area.height - MARK.height - words.height) * ABOVE_MIDDLE;
  addMark(page, area.x + area.width / 2, top);
  addWords(page, words, { ...area, y: top + MARK.height, height: words.height });
}
