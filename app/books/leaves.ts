import round from 'lodash/round';

import { counted } from '@/core/base/words';
import { spineOf } from '@/core/books/binding';
import { layOutCover, layOutWrapCover } from '@/core/books/cover/cover';
import { layOutPage, type Edition } from '@/core/books/layout/pages';
import type { Page } from '@/core/books/page';
import type { BookPlan, PlannedPage } from '@/core/books/plan';

const PADDING: Partial<Record<PlannedPage['kind'], string>> = {
  blank: ', left blank',
  drawing: ', to draw on',
};

export const pageName = ({ number, kind }: PlannedPage): string => `Page ${number}${PADDING[kind] ?? ''}`;

/** All that a page says, for a screen reader. */
export const wordsOn = ({ texts }: Page): string => texts.map(({ lines }) => lines.join(' ')).join('. ');

/** "12 pieces, 14 pages", and how many more there are to draw on. */
export function describeLength({ contents, length, pages }: BookPlan): string {
  const toDrawOn = pages.filter(({ kind }) => kind === 'drawing').length;
  const own = `${counted(contents.pieces.length, 'piece')}, ${counted(length, 'page')}`;
  return toDrawOn > 0 ? `${own} and ${toDrawOn} to draw on` : own;
}

/** A cover or an inside page, laid out only when it is shown. */
export interface Side {
  name: string;
  layOut(): Page;
}

export const sideOf = (plan: BookPlan, planned: PlannedPage, edition: Edition): Side => ({
  name: pageName(planned),
  layOut: () => layOutPage(plan, planned, edition),
});

/** The cover as the export holds it, if it holds one. */
export function coverSideOf(plan: BookPlan, edition: Edition): Side | undefined {
  const { book } = plan.contents;
  if (book.exportAs === 'pages' || plan.length === 0) return undefined;
  if (book.exportAs === 'withCover')
    return { name: 'Cover', layOut: () => layOutCover(plan.contents, edition) };
  const spine = spineOf(book, plan.pages.length);
  const name = spine ? `Cover: back, ${round(spine.inches, 3)} in spine and front` : 'Cover: back and front';
  return { name, layOut: () => layOutWrapCover(plan, edition) };
}
