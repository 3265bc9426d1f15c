import uniq from 'lodash/uniq';

import { formatMadeOn, yearOf } from '../base/made-on';
import { counted } from '../base/words';
import { fold } from '../library/fold';
import type { Child } from '../storage/records';
import type { BookContents, BookPiece } from './contents';

export const LONGEST_TITLE = 80;

const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const makersOf = (pieces: BookPiece[]): Child[] => uniq(pieces.flatMap(({ child }) => child ?? []));

/** "about five", or nothing if the age isn't known. */
function ageIn(year: number, { birthYear }: Child): string {
  const age = birthYear === null ? 0 : year - birthYear;
  return age > 0 ? `about ${NUMBERS[age - 1] ?? age}` : '';
}

/** Whether a title holds a name, and not merely a word that begins or ends like it. */
function mentions(title: string, name: string): boolean {
  const parts = fold(title).split(fold(name));
  return parts.slice(1).some((after, at) => !/\p{Ll}$/u.test(parts[at]) && !/^\p{Ll}/u.test(after));
}

/** "Name & Name · 2022–2025", without what the title says already. */
export function suggestedSubtitle({ book: { title }, pieces }: BookContents): string {
  if (pieces.length === 0) return '';
  const years = uniq(pieces.map(({ artwork }) => yearOf(artwork.madeOn))).sort();
  const ends = uniq([years[0], years[years.length - 1]]);
  const span = ends.every((year) => title.includes(String(year))) ? '' : ends.join('–');

  const makers = makersOf(pieces);
  const names = uniq(makers.map(({ name }) => name));
  const unsaid = names.filter((name) => !mentions(title, name));
  const list = [unsaid.slice(0, -1).join(', '), unsaid.at(-1)].filter(Boolean).join(' & ');
  const whole = [list && unsaid.length < names.length ? `With ${list}` : list, span]
    .filter(Boolean)
    .join(' · ');
  if (whole) return whole.length > LONGEST_TITLE ? span : whole;
  const age = makers.length === 1 && years.length === 1 && ageIn(years[0], makers[0]);
  return age ? `Aged ${age}` : '';
}

export const subtitleOf = (contents: BookContents): string =>
  contents.book.subtitle ?? suggestedSubtitle(contents);

/** "2023 · about five". With several children, the year alone and then a line for each. */
export function yearWords(
  year: number,
  pieces: BookPiece[],
  all: BookPiece[],
): { heading: string; lines: string[] } {
  const makers = makersOf(pieces);
  if (makersOf(all).length > 1) {
    const lines = makers.map((child) => [child.name, ageIn(year, child)].filter(Boolean).join(', '));
    return { heading: String(year), lines };
  }
  return { heading: [year, makers[0] && ageIn(year, makers[0])].filter(Boolean).join(' · '), lines: [] };
}

/** For the back cover: "24 pieces", and "March 2023 to June 2024". */
export function blurbOf(pieces: BookPiece[]): [count: string, when: string] {
  const months = pieces.map(({ artwork }) => artwork.madeOn.slice(0, 7)).sort();
  const ends = [months[0], months[months.length - 1]];
  const known = Math.min(...ends.map(({ length }) => length));
  const when = uniq(ends.map((month) => formatMadeOn(month.slice(0, known)))).join(' to ');
  return [counted(pieces.length, 'work of art', 'works of art'), when];
}
