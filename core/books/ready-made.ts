import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { yearOf } from '../base/made-on';
import { listArtworks } from '../library/artworks';
import { listChildren } from '../library/children';
import { BOOK } from '../library/collections';
import { derived } from '../storage/derived';
import type { Artwork, CoverColour, CoverDesign, Template } from '../storage/records';
import type { Storage } from '../storage/storage';
import { BINDINGS, MAX_PAGES } from './binding';
import { newBookFields, type NewBook } from './books';
import { areMostlyWide, MOST_ON_A_PAGE, redesigned, unsavedBook, type BookContents } from './contents';
import { planOf } from './plan';

/** A book that the Books tab offers. It has no record, and counts toward no limit, until it is taken. */
export interface ReadyMade {
  design: NewBook;
  /** The templates that suit it, best first. */
  templates: Template[];
  artworkIds: string[];
}

const FEWEST_PIECES = 3;
const FEWEST_FAVOURITES = 2;
/** What a grid holds, with pages left for the title, the closing page and long stories. */
const MOST_OFFERED = (MAX_PAGES - 25) * MOST_ON_A_PAGE;
const COLOURS: CoverColour[] = ['sky', 'brick', 'forest', 'sunflower', 'rose', 'navy', 'plum', 'sage'];
const DESIGNS: CoverDesign[] = ['line', 'mosaic', 'single'];
const BY_SHAPE: Template[] = ['gallery', 'minimal', 'grid'];

const EVERYTHING_ON = {
  exportAs: 'hardcover',
  showStories: true,
  titlePage: true,
  yearOpeners: true,
  closingPage: true,
  drawingPages: true,
} as const;

function offer(
  title: string,
  artworks: Artwork[],
  { templates = BY_SHAPE, fewest = FEWEST_PIECES } = {},
): ReadyMade[] {
  if (artworks.length < fewest || artworks.length > MOST_OFFERED) return [];
  return [{ design: { ...EVERYTHING_ON, title }, templates, artworkIds: artworks.map(({ id }) => id) }];
}

/** Neighbours differ in both design and colour. */
const withCover = (offered: ReadyMade, place: number): ReadyMade => ({
  ...offered,
  design: {
    ...offered.design,
    coverDesign: DESIGNS[place % DESIGNS.length],
    coverColour: COLOURS[place % COLOURS.length],
  },
});

/** Latest first. */
const byYear = (artworks: Artwork[]): [number, Artwork[]][] =>
  Object.entries(groupBy(artworks, ({ madeOn }) => yearOf(madeOn)))
    .map(([year, made]): [number, Artwork[]] => [Number(year), made])
    .sort(([a], [b]) => b - a);

const everyOffer = derived(['artworks', 'pictures', 'children'], (records) => {
  const all = sortBy(listArtworks(records), 'madeOn', 'createdAt');
  const children = listChildren(records);
  const madeBy = (id: string, artworks: Artwork[]): Artwork[] =>
    artworks.filter(({ childId }) => childId === id);

  const [latest = [], ...earlier] = byYear(all)
    .map(([year, made]) => {
      const own = children.flatMap(({ id, name }, at) => offer(`${name}, ${year}`, madeBy(id, made)));
      return own.length > 0 ? own : offer(`Our art, ${year}`, made);
    })
    .filter((offers) => offers.length > 0);

  const loved = all.filter(({ favourite }) => favourite);
  const favourites = [
    ...byYear(loved)
      .flatMap(([, made]) => offer('The year’s favourites', made, { fewest: FEWEST_FAVOURITES }))
      .slice(0, 1),
    ...(byYear(loved).length > 1 ? offer('Our favourites', loved) : []),
  ];
  const throughTheYears = children.flatMap(({ id, name }, at) => {
    const made = madeBy(id, all);
    const templates: Template[] = ['timeline', 'gallery', 'grid'];
    return byYear(made).length > 1 ? offer(`The art of ${name}`, made, { templates }) : [];
  });
  return [...latest, ...favourites, ...throughTheYears, ...earlier.flat()].map(withCover);
});

/** The books to offer, without those that have been taken. */
export const listReadyMade = derived(['artworks', 'pictures', 'children', 'books', 'bookPages'], (records) =>
  everyOffer(records).filter(
    ({ design, artworkIds }) =>
      ![...records.books.values()].some(
        ({ id, title }) =>
          title === design.title &&
          BOOK.items(records, id).some(({ artworkId }) => artworkIds.includes(artworkId)),
      ),
  ),
);

/** An offer, turned to suit its pieces. That is enough for its cover, and plans no page. */
export function sketchOf(storage: Storage, { design, artworkIds }: ReadyMade): BookContents {
  const upright = unsavedBook(storage.store.getState(), newBookFields(storage, design), artworkIds);
  return redesigned(upright, { landscape: areMostlyWide(upright.pieces) });
}

/** An offer in the best of its templates that fills a hardcover, or else in the one that comes nearest. */
export function designOf(storage: Storage, offered: ReadyMade): { design: NewBook; contents: BookContents } {
  const sketch = sketchOf(storage, offered);
  let best = { contents: sketch, miss: Infinity };
  for (const template of offered.templates) {
    const contents = redesigned(sketch, { template });
    const { length } = planOf(contents);
    const miss = Math.max(0, BINDINGS.hardcover.fewestPages - length, length - MAX_PAGES);
    if (miss < best.miss) best = { contents, miss };
    if (miss === 0) break;
  }
  const { template, landscape } = best.contents.book;
  return { design: { ...offered.design, template, landscape }, contents: best.contents };
}
