import range from 'lodash/range';

import { yearOf, type MadeOn } from '../base/made-on';
import type { BookPiece } from './contents';
import { grown, HAIRLINE, INK, type Box, type Page } from './page';
import { typeset, type Style } from './typeset';

const HEADER: Style = { face: 'serif', colour: INK.accent, align: 'left', sizes: [44] };
const HEADER_WIDTH = 116;
const HEADER_HEIGHT = 62;
const RULER_HEIGHT = 46;
const MOST_LABELS = 12;

/** A date in years, such as 2024.2. A month or a year counts as its middle. */
function inYears(madeOn: MadeOn): number {
  const [year, month, day = 16] = madeOn.split('-').map(Number);
  return year + (month ? (month - 1 + (day - 0.5) / 31) / 12 : 0.5);
}

function addHeader(page: Page, year: number, { x, y, width }: Box): void {
  page.texts.push(typeset(String(year), HEADER, { x, width: HEADER_WIDTH }, y));
  const rule = { x: x + HEADER_WIDTH, y: y + 31, width: width - HEADER_WIDTH, height: HAIRLINE };
  page.fills.push({ box: rule, colour: INK.accent });
}

/** The book's years as a line, with a dot that travels along it as the pages turn. */
function addRuler(page: Page, [first, last]: number[], madeOn: MadeOn, area: Box): void {
  const radius = 3;
  const y = area.y + area.height - 14;
  const step = Math.ceil((last + 1 - first) / MOST_LABELS);
  const years = range(first, last + 1, step);
  const span = (area.width - 2 * radius) / years.length;
  const xOf = (date: number): number => area.x + radius + ((date - first) / step) * span;

  page.fills.push({
    box: { x: xOf(first), y, width: span * years.length, height: HAIRLINE },
    colour: INK.rule,
  });
  for (const year of [...years, first + years.length * step]) {
    page.fills.push({ box: { x: xOf(year), y: y - 3, width: HAIRLINE, height: 6.5 }, colour: INK.rule });
  }
  for (const year of years) {
    const colour = year === yearOf(madeOn) ? INK.accent : INK.quiet;
    // A label names the span that it sits in, or, where a span is several years, the tick that starts it.
    const style: Style = { face: 'sans', colour, align: step === 1 ? 'center' : 'left', sizes: [7.5] };
    page.texts.push(typeset(String(year), style, { x: xOf(year), width: span }, y + 5));
  }
  const now = { x: xOf(inYears(madeOn)), y: y + HAIRLINE / 2, width: 0, height: 0 };
  page.fills.push({ box: grown(now, radius), colour: INK.accent, round: true });
}

/** Draws what a timeline adds to a page, and returns the room left for its piece. */
export function addTimeline(page: Page, pieces: BookPiece[], index: number, area: Box): Box {
  const yearAt = (place: number): number => yearOf(pieces[place].artwork.madeOn);
  const opensYear = index === 0 || yearAt(index) !== yearAt(index - 1);
  if (opensYear) addHeader(page, yearAt(index), area);
  addRuler(page, [yearAt(0), yearAt(pieces.length - 1)], pieces[index].artwork.madeOn, area);
  const above = opensYear ? HEADER_HEIGHT : 0;
  return { ...area, y: area.y + above, height: area.height - above - RULER_HEIGHT };
}
