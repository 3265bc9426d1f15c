import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { charactersOf } from '../base/rules';
import { moved, type Page, type TextBlock, type Type } from './page';

/**
 * Lines are broken here and not by the web view, so Preview and the PDF agree and a caption's height is known
 * before its picture is sized. Fonts differ between phones, so these are upper bounds, in ems.
 */
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}\u{1F3FB}-\u{1F3FF}]/u, 0],
  [/[ .,:;'’·!ijl]/, 0.32],
  [/[ftrI()-]/, 0.45],
  [/[acegksvxyz]/, 0.56],
  [/[MWmw%@ÆŒæœЖФШЩЫЮМжтфшщыюм]/, 1.05],
  [/[a-z\dß-ÿа-яё]/, 0.63],
  [/[!-~À-žΆ-ӿḀ-ỿ\u0590-\u06FF\u0E00-\u0EFF]/, 0.8],
  [/[\u2010-\u2027\u2E80-\uD7FF\uFF00-\uFFEF]/, 1.02],
  // Single signs as long as a word.
  [/[\u2E3A\u2E3B\uFDFA-\uFDFD\u{12000}-\u{1247F}]/u, 10],
];
const ANY_OTHER_WIDTH = 1.4;

const signWidth = memoize((sign: string) => WIDTHS.find(([kind]) => kind.test(sign))?.[1] ?? ANY_OTHER_WIDTH);

const MOST_REMEMBERED = 10_000;

/** Planning tries each text in many columns, so what doesn't depend on the column is worked out once. */
function oncePerText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    const result = known.get(text) ?? compute(text);
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(text, result);
    return result;
  };
}

/** The most that a line can take, in ems. A sign marked as an emoji is as wide as one. */
export const widthOf = oncePerText((line) =>
  sumBy([...line.replace(/[^]\uFE0F/gu, '\u{1F3A8}')], (sign) => signWidth(sign)),
);

// A line may end after a space, a hyphen or an underscore, and after any Chinese or Japanese sign, unless what
// follows may not begin one.
const UNBROKEN =
  /[「『（]*[\u2E80-\u9FFF]\p{M}*[、。，！？」』）ーっゃゅょッャュョ]* ?|[^ \u2E80-\u9FFF][^ _\u2E80-\u9FFF-]*[_-]* ?/gu;

interface Word {
  text: string;
  ems: number;
}

const measured = (text: string): Word => ({ text, ems: widthOf(text) });
const wordsOf = oncePerText((text) => (text.match(UNBROKEN) ?? []).map(measured));
const tidied = oncePerText((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());

function fillLines(words: Word[], measure: number): string[] {
  const lines: string[] = [];
  let room = 0;
  for (const { text, ems } of words) {
    const inked = text.endsWith(' ') ? ems - signWidth(' ') : ems;
    if (lines.length === 0 || (inked > room && text !== ' ')) {
      lines.push('');
      room = measure;
    }
    lines[lines.length - 1] += text;
    room -= ems;
  }
  return lines.map((line) => line.trim());
}

const FEW_LINES = 3;

/** The fewest lines that fit the measure (in ems). A few lines, or centred ones, are evened out. */
function breakLines(text: string, measure: number, centred: boolean): string[] {
  if (widthOf(text) <= measure) return [text];
  const words = wordsOf(text).flatMap((word) =>
    word.ems > measure && widthOf(word.text.trim()) > measure ? charactersOf(word.text).map(measured) : word,
  );
  const fewest = fillLines(words, measure);
  if (!centred && fewest.length > FEW_LINES) return fewest;
  for (let narrow = sumBy(words, 'ems') / fewest.length; narrow < measure; narrow += 1) {
    const even = fillLines(words, narrow);
    if (even.length === fewest.length) return even;
  }
  return fewest;
}

/** Grandparents read these books. */
export const SMALLEST_TYPE = 10;

export interface Style extends Omit<Type, 'size'> {
  /** Largest first. A text takes the next when it would run past two lines. */
  sizes: number[];
  /** The height that it may take. A text that would need more is shrunk further, never cut. */
  room?: number;
  /** Starts a new line wherever the writer did. */
  keepsBreaks?: boolean;
}

export interface Column {
  x: number;
  width: number;
}

export const lineHeightOf = (size: number): number => size * (size > 20 ? 1.3 : 1.45);

/** Sets a text in a column, with its top at `y`. An empty text has no height. */
export function typeset(text: string, style: Style, column: Column, y: number): TextBlock {
  const { face, colour, align, room = Infinity, keepsBreaks } = style;
  const [size, ...smaller] = style.sizes;
  const lines = (keepsBreaks ? text.trim().split(/\r\n|[\n\r\u2028\u2029]/) : [text])
    .map(tidied)
    .flatMap((paragraph) => breakLines(paragraph, column.width / size, align === 'center'));
  if (lines.length === 1 && !lines[0]) lines.pop();
  const height = lines.length * lineHeightOf(size);
  if (lines.length > 2 && smaller.length > 0) return typeset(text, { ...style, sizes: smaller }, column, y);
  if (height > room) return typeset(text, { ...style, sizes: [size * 0.9] }, column, y);
  return { face, colour, align, size, lines, box: { x: column.x, y, width: column.width, height } };
}

/** Letters are about this much narrower than their upper bounds. */
const USUAL_SHARE = 0.88;

/** About how wide a text's longest line prints. */
export const inkWidthOf = ({ lines, size }: TextBlock): number =>
  Math.max(0, ...lines.map(widthOf)) * size * USUAL_SHARE;

/** A text cut between lines into parts: the first no taller than `first`, and the others than `rest`. */
export function inParts(text: TextBlock, first: number, rest: number): TextBlock[] {
  const lineHeight = lineHeightOf(text.size);
  const opening = Math.floor(first / lineHeight);
  return [
    text.lines.slice(0, opening),
    ...chunk(text.lines.slice(opening), Math.floor(rest / lineHeight)),
  ].map((lines) => ({ ...text, lines, box: { ...text.box, height: lines.length * lineHeight } }));
}

export interface Stack {
  texts: TextBlock[];
  height: number;
}

/** Texts one under another from 0, each after its gap. Empty ones, and the gap before the first, are left out. */
export function stacked(...parts: [gap: number, text: TextBlock][]): Stack {
  const stack: Stack = { texts: [], height: 0 };
  for (const [gap, text] of parts.filter(([, { lines }]) => lines.length > 0)) {
    const y = stack.texts.length > 0 ? stack.height + gap : 0;
    stack.texts.push({ ...text, box: { ...text.box, y } });
    stack.height = y + text.box.height;
  }
  return stack;
}

export function addStack(page: Page, { texts }: Stack, left: number, top: number): void {
  page.texts.push(...texts.map((text) => moved(text, left, top)));
}
