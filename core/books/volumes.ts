import { checked } from '../base/rules';
import { safeFileName } from '../base/words';
import { pagesIn, type BookContents } from './contents';
import { layOutCover, layOutWrapCover } from './cover';
import { layOutPages, type Edition } from './layout';
import type { Page } from './page';
import { BLEED, INCH, spineRule, usualSpine } from './paper';

export type ExportKind = 'pages' | 'withCover' | 'printService';

export interface ExportChoice {
  kind: ExportKind;
  /** In inches, where the print service asks for another than the usual. */
  spine?: number;
}

/** What goes into one PDF. */
export interface Volume {
  part: 'book' | 'pages' | 'cover';
  fileName: string;
  pages: Page[];
  bleed: number;
}

export const editionOf = (kind: ExportKind, isPro: boolean): Edition => ({
  watermark: !isPro,
  bound: kind === 'printService',
});

export function volumesOf(contents: BookContents, { kind, spine }: ExportChoice, isPro: boolean): Volume[] {
  const name = safeFileName(contents.book.title, 'Art book');
  const edition = editionOf(kind, isPro);
  const pages = layOutPages(contents, edition);
  if (kind === 'withCover') pages.unshift(layOutCover(contents, edition));
  if (!edition.bound) return [{ part: 'book', fileName: `${name}.pdf`, pages, bleed: 0 }];

  const inches = checked(spineRule, spine ?? usualSpine(pagesIn(contents)));
  const cover = layOutWrapCover(contents, inches * INCH, edition);
  return [
    { part: 'pages', fileName: `${name} - pages.pdf`, pages, bleed: BLEED },
    { part: 'cover', fileName: `${name} - cover.pdf`, pages: [cover], bleed: BLEED },
  ];
}
