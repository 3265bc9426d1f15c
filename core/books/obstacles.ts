import { counted } from '../base/words';
import { bindingSchema, templateSchema, type Binding, type Template } from '../storage/records';
import { bindingOf, BINDINGS, MAX_PAGES, roundedUp } from './binding';
import { MOST_PIECES, redesigned } from './contents';
import { planOf, type BookPlan } from './plan';

/** Why a book can't be exported. */
export interface Obstacle {
  kind: 'empty' | 'tooLong' | 'tooShort' | 'landscape';
  message: string;
}

/** What stands between a book of this length and a binding, pages for new drawings aside. */
export function bindingObstacle(binding: Binding, length: number, landscape: boolean): Obstacle | null {
  const { fewestPages, mostPages, landscape: mayBeLandscape } = BINDINGS[binding];
  const has = `This book has ${counted(length, 'page')}`;
  if (landscape && !mayBeLandscape) return { kind: 'landscape', message: `A ${binding} can’t be landscape.` };
  if (length > mostPages) return { kind: 'tooLong', message: `${has}, and a ${binding} holds ${mostPages}.` };
  return roundedUp(binding, length) < fewestPages
    ? { kind: 'tooShort', message: `${has}, and a ${binding} needs ${fewestPages}.` }
    : null;
}

export function obstacleOf({ contents: { book, pieces }, length }: BookPlan): Obstacle | null {
  if (pieces.length === 0) return { kind: 'empty', message: 'Add at least one piece before exporting.' };
  if (length > MAX_PAGES) return { kind: 'tooLong', message: tooManyPages(length) };
  const binding = bindingOf(book);
  const obstacle = binding && bindingObstacle(binding, length, book.landscape);
  return obstacle?.kind === 'tooShort' && book.drawingPages ? null : obstacle;
}

export const tooManyPages = (length: number): string =>
  `This book has ${counted(length, 'page')}, and the most is ${MAX_PAGES}.`;

export type Remedy =
  { drawingPages: true } | { landscape: false } | { exportAs: Binding } | { template: Template };

/** Each single change of design after which the book could be exported. */
export function remediesFor({ contents }: BookPlan): Remedy[] {
  if (contents.pieces.length > MOST_PIECES) return [];
  const changes: Remedy[] = [
    { drawingPages: true },
    ...(contents.book.exportAs === 'booklet' ? [{ landscape: false } as const] : []),
    ...templateSchema.options.map((template) => ({ template })),
    ...bindingSchema.options.map((exportAs) => ({ exportAs })),
  ];
  return changes.filter((change) => !obstacleOf(planOf(redesigned(contents, change))));
}
