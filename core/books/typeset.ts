import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { charactersOf } from '../base/rules';
import type { TextBlock, Type } from './page';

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

/** The most that a line can take, in ems. A sign marked as an emoji is as wide as one. */
export const widthOf = (line: string): number =>
  sumBy([...line.replace(/[^]\uFE0F/gu, '\u{1F3A8}')], (sign) => signWidth(sign));

// A line may end after a space, a hyphen or an underscore, and after any Chinese or Japanese sign, unless what
// follows may not begin one.
const UNBROKEN =
  /[「『（]*[\u2E80-\u9FFF]\p{M}*[、。，！？」』）ーっゃゅょッャュョ]* ?|[^ \u2E80-\u9FFF][^ _\u2E80-\u9FFF-]*[_-]* ?/gu;

interface Word {
  text: string;
  ems: number;
}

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

/** The fewest lines that fit the measure (in ems), evened out so that no word is left alone on the last. */
function breakLines(text: string, measure: number): string[] {
  if (widthOf(text) <= measure) return text ? [text] : [];
  const words = (text.match(UNBROKEN) ?? [])
    .flatMap((word) => (widthOf(word.trim()) > measure ? charactersOf(word) : word))
    .map((word) => ({ text: word, ems: widthOf(word) }));
  const fewest = fillLines(words, measure);
  for (let narrow = sumBy(words, 'ems') / fewest.length; narrow < measure; narrow += 1) {
    const even = fillLines(words, narrow);
    if (even.length === fewest.length) return even;
  }
  return fewest;
}

export interface Style extends Omit<Type, 'size'> {
  /** Largest first. A text takes the next when it would run past two lines. */
  sizes: number[];
  /** The height that it may take. A text that would need more is shrunk further, never cut. */
  room?: number;
}

export interface Column {
  x: number;
  width: number;
}

/** Sets a text in a column, with its top at `y`. An empty text has no height. */
export function typeset(text: string, style: Style, column: Column, y: number): TextBlock {
  const { sizes, room = Infinity, ...type } = style;
  const [size, ...smaller] = sizes;
  const lines = breakLines(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), column.width / size);
  const height = lines.length * size * (size > 20 ? 1.3 : 1.45);
  if (lines.length > 2 && smaller.length > 0) return typeset(text, { ...style, sizes: smaller }, column, y);
  if (height > room) return typeset(text, { ...style, sizes: [size * 0.9] }, column, y);
  return { ...type, size, lines, box: { x: column.x, y, width: column.width, height } };
}
