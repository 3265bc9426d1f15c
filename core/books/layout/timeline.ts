import range from 'lodash/range';

import { yearOf, type MadeOn } from '../../base/made-on';
import { counted } from '../../base/words';
import type { BookPiece } from '../contents';
import { around, HAIRLINE, INK, type Box, type Page, type TextBlock } from '../page';
import { lineHeightOf, SMALLEST_TYPE, stacked, typeset, type Style } from '../typeset';
import { yearWords } from '../wording';
import { isLandscape, SANS, SERIF } from './frame';
import { addWords, inMeasure } from './word-pages';

const HEADER: Style = { ...SERIF, colour: INK.accent, align: 'left', sizes: [44] };
const HEADER_WIDTH = 116;
const HEADER_HEIGHT = 66;
const RULER_HEIGHT = 46;
/** On a landscape page the year and the ruler stand at the side, which leaves the art its full height. */
const SIDE = { width: 88, headerSize: 32, rulerTop: 56 };
const MOST_LABELS = 12;
const DOT = 7;
const TICK = 7;

/** A date in years, such as 2024.2. A month or a year counts as its start, which is also how dates sort. */
function inYears(madeOn: MadeOn): number {
  const [year, month = 1, day = 1] = madeOn.split('-').map(Number);
  return year + (month - 1 + (day - 1) / 31) / 12;
}

/** A ruler's direction. Places along it run from 0 to 1. */
interface Track {
  /** A box on the line, between two places. */
  span(from: number, to: number, thickness: number): Box;
  label(text: string, style: Style, from: number, to: number): TextBlock;
}

function alongFoot(area: Box): Track {
  const [left, length] = [area.x + DOT / 2, area.width - DOT - HAIRLINE];
  const y = area.y + area.height - lineHeightOf(SMALLEST_TYPE) - TICK;
  return {
    span: (from, to, height) => ({
      x: left + from * length,
      y: y - height / 2,
      width: (to - from) * length + HAIRLINE,
      height,
    }),
    label: (text, style, from, to) =>
      typeset(text, style, { x: left + from * length, width: (to - from) * length }, y + TICK),
  };
}

function downSide(area: Box): Track {
  const [top, length] = [area.y + SIDE.rulerTop, area.height - SIDE.rulerTop - DOT];
  const x = area.x + DOT;
  return {
    span: (from, to, width) => ({
      x: x - width / 2,
      y: top + from * length,
      width,
      height: (to - from) * length + HAIRLINE,
    }),
    label(text, style, from, to) {
      const y =
        top + (style.align === 'center' ? (from + to) / 2 : from) * length - lineHeightOf(SMALLEST_TYPE) / 2;
      return typeset(text, { ...style, align: 'left' }, { x: x + 1.5 * TICK, width: SIDE.width / 2 }, y);
    },
  };
}

/** The book's years as a line, with a dot that travels along it as the pages turn. */
function addRuler(page: Page, all: BookPiece[], madeOn: MadeOn, track: Track): void {
  const [first, last] = [all[0], all[all.length - 1]].map(({ artwork }) => yearOf(artwork.madeOn));
  const step = Math.ceil((last + 1 - first) / MOST_LABELS);
  const years = range(first, last + 1, step);
  const placeOf = (date: number): number => (date - first) / (years.length * step);

  page.fills.push({ box: track.span(0, 1, HAIRLINE), colour: INK.rule });
  for (const place of [...years.map(placeOf), 1])
    page.fills.push({ box: track.span(place, place, TICK), colour: INK.rule });
  for (const year of years) {
    const colour = year === yearOf(madeOn) ? INK.accent : INK.quiet;
    // A label names the span that it sits in, or, where a span is several years, the tick that starts it.
    const style: Style = { ...SANS, colour, align: step === 1 ? 'center' : 'left', sizes: [SMALLEST_TYPE] };
    page.texts.push(track.label(String(year), style, placeOf(year), placeOf(year + step)));
  }
  const now = placeOf(inYears(madeOn));
  page.fills.push({
    box: around(track.span(now, now, 0), { width: DOT, height: DOT }),
    colour: INK.accent,
    round: true,
  });
}

/** The room that a timeline leaves for its piece. */
export function timelineRoom(area: Box, headed: boolean): Box {
  if (isLandscape(area)) return { ...area, x: area.x + SIDE.width, width: area.width - SIDE.width };
  const above = headed ? HEADER_HEIGHT : 0;
  return { ...area, y: area.y + above, height: area.height - above - RULER_HEIGHT };
}

function addHeader(page: Page, year: number, area: Box): void {
  const { x, y, width } = area;
  if (isLandscape(area)) {
    page.texts.push(
      typeset(String(year), { ...HEADER, sizes: [SIDE.headerSize] }, { x, width: SIDE.width - 4 }, y),
    );
    return;
  }
  page.texts.push(typeset(String(year), HEADER, { x, width: HEADER_WIDTH }, y));
  const rule = { x: x + HEADER_WIDTH, y: y + 31, width: width - HEADER_WIDTH, height: HAIRLINE };
  page.fills.push({ box: rule, colour: INK.accent });
}

export function addTimeline(page: Page, all: BookPiece[], madeOn: MadeOn, headed: boolean, area: Box): void {
  if (headed) addHeader(page, yearOf(madeOn), area);
  addRuler(page, all, madeOn, isLandscape(area) ? downSide(area) : alongFoot(area));
}

export function addYearOpener(page: Page, all: BookPiece[], year: number, area: Box): void {
  const pieces = all.filter(({ artwork }) => yearOf(artwork.madeOn) === year);
  const { heading, lines } = yearWords(year, pieces, all);
  const words = stacked(
    [0, inMeasure(heading, { ...SERIF, sizes: [heading === String(year) ? 84 : 46] })],
    [6, inMeasure(lines.join('\n'), { ...SERIF, sizes: [20, 16], keepsBreaks: true, room: area.height / 2 })],
    [14, inMeasure(counted(pieces.length, 'piece'), { ...SANS, colour: INK.title, sizes: [13] })],
  );
  addWords(page, words, area);
}
