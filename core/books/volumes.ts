import { safeFileName } from '../base/words';
import { bindingOf, BINDINGS, BOUND } from './binding';
import { layOutCover, layOutWrapCover } from './cover/cover';
import { layOutPages, type Edition } from './layout/pages';
import type { Page } from './page';
import { INCH } from './paper';
import type { BookPlan } from './plan';

/** What goes into one PDF. */
export interface Volume {
  part: 'book' | 'pages' | 'cover';
  fileName: string;
  pages: Page[];
  /** How far each page's ground reaches past its trim. */
  bleed: number;
}

export function volumesOf(plan: BookPlan, edition: Edition): Volume[] {
  const { book } = plan.contents;
  const name = safeFileName(book.title, 'Art book');
  const binding = bindingOf(book);
  const pages = layOutPages(plan, edition);
  if (book.exportAs === 'withCover') pages.unshift(layOutCover(plan.contents, edition));
  if (!binding) return [{ part: 'book', fileName: `${name}.pdf`, pages, bleed: 0 }];

  const cover = layOutWrapCover(plan, edition);
  return [
    { part: 'pages', fileName: `${name} - pages.pdf`, pages, bleed: BOUND.bleed * INCH },
    {
      part: 'cover',
      fileName: `${name} - cover.pdf`,
      pages: [cover],
      bleed: BINDINGS[binding].coverBleed * INCH,
    },
  ];
}
