import minBy from 'lodash/minBy';

import type { Size } from '../../base/geometry';
import { MOST_ON_A_PAGE, MOST_PIECES, type BookPiece } from '../contents';
import { remembered } from '../remembered';
import { compose, judge, type Composition } from './gallery';
import { hangAlone } from './single';
import { storyPagesOf } from './stories';

export interface GalleryPage extends Composition {
  pieces: BookPiece[];
  /** How many pages follow it with a story that it has no room for. */
  storyPages: number;
}

/** What each blemish adds to the cost of a book. */
const COSTS = {
  /** A whole page should mark a piece out. */
  aloneUnasked: 0.35,
  /** Times the square of the difference in how full two facing pages are. */
  lopsided: 3,
  /** For each piece on two facing pages beyond `RESTFUL`. */
  crowded: 0.2,
  samePatternAgain: 0.05,
};
const RESTFUL = 5;

function alone(piece: BookPiece, area: Size): GalleryPage {
  const { picture, whole } = hangAlone(piece, area);
  const page = judge(0, [picture], area);
  return {
    ...page,
    cost: page.cost + (piece.ownPage ? 0 : COSTS.aloneUnasked),
    pieces: [piece],
    storyPages: whole ? 0 : storyPagesOf([piece], area).length,
  };
}

function together(pieces: BookPiece[], area: Size): GalleryPage | undefined {
  const page = pieces.some(({ ownPage }) => ownPage) ? undefined : compose(pieces, area);
  return page && { ...page, pieces, storyPages: 0 };
}

/** By first piece, and then by area and count. After an edit, only the pages round it are composed again. */
const tried = remembered((_: BookPiece): Record<string, { pieces: BookPiece[]; page?: GalleryPage }> => ({}));

function pageOf(pieces: BookPiece[], area: Size): GalleryPage | undefined {
  const known = tried(pieces[0]);
  const key = `${area.width} ${area.height} ${pieces.length}`;
  if (!known[key]?.pieces.every((piece, at) => piece === pieces[at]))
    known[key] = { pieces, page: pieces.length === 1 ? alone(pieces[0], area) : together(pieces, area) };
  return known[key].page;
}

/** The pages so far, last first. */
interface Route {
  page?: GalleryPage;
  before?: Route;
  cost: number;
  nextNumber: number;
}

function extended(before: Route, page: GalleryPage): Route {
  const { page: last, nextNumber } = before;
  let cost = before.cost + page.cost * page.pieces.length;
  if (last?.pattern === page.pattern) cost += COSTS.samePatternAgain;
  if (last?.storyPages === 0 && nextNumber % 2 === 1) {
    cost += COSTS.lopsided * (last.filled - page.filled) ** 2;
    cost += COSTS.crowded * Math.max(0, last.pieces.length + page.pieces.length - RESTFUL);
  }
  return { page, before, cost, nextNumber: nextNumber + 1 + page.storyPages };
}

/** Divides pieces, in their order, into the pages that cost least all told. The first has the given number. */
export function galleryPagesOf(pieces: BookPiece[], area: Size, firstNumber: number): GalleryPage[] {
  // No book holds this many, and trying only pairs finds that out several times sooner.
  const most = pieces.length > MOST_PIECES ? 2 : MOST_ON_A_PAGE;
  // For each count of pieces placed, the best route for each size and side of its last page.
  const routes: Route[][] = [[{ cost: 0, nextNumber: firstNumber }]];
  for (let end = 1; end <= pieces.length; end++) {
    routes[end] = [];
    for (let start = Math.max(0, end - most); start < end; start++) {
      const page = pageOf(pieces.slice(start, end), area);
      const ways = page ? routes[start].map((route) => extended(route, page)) : [];
      for (const side of [0, 1]) {
        const best = minBy(
          ways.filter(({ nextNumber }) => nextNumber % 2 === side),
          'cost',
        );
        if (best) routes[end].push(best);
      }
    }
  }
  const pages: GalleryPage[] = [];
  for (let route = minBy(routes[pieces.length], 'cost'); route?.page; route = route.before)
    pages.push(route.page);
  return pages.reverse();
}
