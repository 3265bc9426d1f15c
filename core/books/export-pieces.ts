import { UserError } from '../base/errors';
import { counted } from '../base/words';
import type { WorkOptions } from '../base/work';
import type { WithPictures } from '../pictures/picture-maker';
import { MAX_PAGES } from './binding';
import { areMostlyWide, MOST_PIECES, redesigned, unsavedBook } from './contents';
import type { BookPlan } from './plan';
import { exportablePlan, finishPictures, inExportTurn, writeBook, type ExportedFile } from './write-book';

function planFor({ store, settings }: WithPictures, artworkIds: string[]): BookPlan {
  const paper = settings.getState().defaultPaper;
  const draft = unsavedBook(
    store.getState(),
    { title: '', template: 'minimal', paper, showCaptions: true },
    artworkIds,
  );
  const { pieces } = draft;
  if (pieces.length === 0) throw new UserError('These pieces have been deleted.');
  if (pieces.length > MOST_PIECES)
    throw new UserError(`One PDF holds up to ${MOST_PIECES} pieces. Choose fewer.`);

  const [{ child }] = pieces;
  const maker = child && pieces.every((piece) => piece.child === child) ? ` by ${child.name}` : '';
  return exportablePlan(
    redesigned(draft, {
      title: `${counted(pieces.length, 'piece')} of art${maker}`,
      template: pieces.length > MAX_PAGES ? 'grid' : 'minimal',
      landscape: areMostlyWide(pieces),
    }),
  );
}

/**
 * Writes pieces, in the order given, as one PDF to share: each with its caption but not its note, on pages turned to
 * suit them. It makes no book. The file stays until the next start.
 */
export const exportPieces = (
  library: WithPictures,
  artworkIds: string[],
  options: WorkOptions = {},
): Promise<ExportedFile> =>
  inExportTurn(async () => {
    await finishPictures(library, planFor(library, artworkIds), options.signal);
    const [file] = await writeBook(library, planFor(library, artworkIds), 'temp', options);
    return file;
  });
