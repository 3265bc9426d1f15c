import { HAIRLINE, INK, type Box, type Page } from '../page';
import { lineHeightOf, SMALLEST_TYPE, typeset } from '../typeset';
import { SANS, SERIF } from './frame';

export const DRAWING_PROMPTS = [
  'A new drawing',
  'Me, today',
  'An animal that nobody has seen',
  'My family',
  'The best day',
  'A machine that I would invent',
  'Where I would like to live',
  'A drawing that we made together',
  'What I dreamed',
  'Under the sea',
  'When I am big',
  'Anything at all',
];

const FRAME = 0.75;
const GAP = 18;
const WRITING_HEIGHT = 40;
/** Each with its share of the width. */
const BLANKS = { Title: 0.5, By: 0.27, Date: 0.23 };

const sidesOf = (box: Box): Box[] => [
  ...[box.y, box.y + box.height - FRAME].map((y) => ({ ...box, y, height: FRAME })),
  ...[box.x, box.x + box.width - FRAME].map((x) => ({ ...box, x, width: FRAME })),
];

/** An empty frame, with lines to fill in by hand. */
export function addDrawingPage(page: Page, prompt: string, area: Box): void {
  const heading = typeset(prompt, { ...SERIF, colour: INK.accent, sizes: [18] }, area, area.y);
  const lineY = area.y + area.height - lineHeightOf(SMALLEST_TYPE) - GAP / 2;
  const top = area.y + heading.box.height + GAP / 2;
  const frame = { ...area, y: top, height: lineY - WRITING_HEIGHT - top };
  page.texts.push(heading);
  page.fills.push(...sidesOf(frame).map((box) => ({ box, colour: INK.rule })));

  let { x } = area;
  for (const [name, share] of Object.entries(BLANKS)) {
    const width = (area.width - 2 * GAP) * share;
    page.fills.push({ box: { x, y: lineY, width, height: HAIRLINE }, colour: INK.quiet });
    page.texts.push(
      typeset(name, { ...SANS, align: 'left', sizes: [SMALLEST_TYPE] }, { x, width }, lineY + 3),
    );
    x += width + GAP;
  }
}
