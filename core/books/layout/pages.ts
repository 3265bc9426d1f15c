import { paletteOf } from '../cover/colours';
import { blankPage, type Box, type Page } from '../page';
import { pageSizeOf } from '../paper';
import type { BookPlan, PlannedPage } from '../plan';
import { addClosingPage } from './closing';
import { addDrawingPage } from './drawing-page';
import { addFoot, areaOf, tightestArea } from './frame';
import { addGallery } from './gallery';
import { addGrid } from './grid';
import { addSingle } from './single';
import { addStories } from './stories';
import { addTimeline, addYearOpener, timelineRoom } from './timeline';
import { addTitlePage, addWords } from './word-pages';

export interface Edition {
  watermark: boolean;
}

export const UNMARKED: Edition = { watermark: false };

const UNNUMBERED: PlannedPage['kind'][] = ['title', 'dedication', 'year', 'blank'];

function addContent(page: Page, { contents }: BookPlan, planned: PlannedPage, area: Box): void {
  switch (planned.kind) {
    case 'single':
      return addSingle(page, planned.pieces[0], area);
    case 'grid':
      return addGrid(page, planned.pieces, area);
    case 'timeline':
      addTimeline(page, contents.pieces, planned.pieces[0].artwork.madeOn, planned.headed, area);
      return addSingle(page, planned.pieces[0], timelineRoom(area, planned.headed));
    case 'gallery':
      return addGallery(page, planned.pattern, planned.pieces, area, tightestArea(page));
    case 'stories':
      return addStories(page, planned.parts, area, tightestArea(page));
    case 'title':
      return addTitlePage(page, contents, area);
    case 'dedication':
    case 'text':
      return addWords(page, planned.words, area);
    case 'year':
      page.ground = paletteOf(contents).wash;
      return addYearOpener(page, contents.pieces, planned.year, area);
    case 'closing':
      return addClosingPage(page, contents.pieces, area);
    case 'drawing':
      return addDrawingPage(page, planned.prompt, area);
    case 'blank':
  }
}

/** One inside page. Each is laid out alone, so a screen pays only for those that it shows. */
export function layOutPage(plan: BookPlan, planned: PlannedPage, { watermark }: Edition): Page {
  const page = blankPage(pageSizeOf(plan.contents.book));
  const area = areaOf(page, planned.number, plan.innerMargin);
  addContent(page, plan, planned, area);
  addFoot(page, area, UNNUMBERED.includes(planned.kind) ? null : planned.number, watermark);
  return page;
}

export const layOutPages = (plan: BookPlan, edition: Edition): Page[] =>
  plan.pages.map((planned) => layOutPage(plan, planned, edition));
