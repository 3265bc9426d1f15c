import type { WithPictures } from '../pictures/picture-maker';
import { isPro } from '../pro/limits';
import type { BookPlan } from './plan';
import { atPrintSize, printSizePath } from './print-sizes';
import { longSideFor, printingsOf } from './resolution';
import { trimPrintSizes } from './tidy';
import { inExportTurn } from './write-book';

/** Work that nobody asked for leaves at least this much of the disk free. */
const SPARE_BYTES = 500 * 1024 * 1024;

/** Shrinks a book's pictures ahead of its export, one at a time, so that an export never waits for more than one. */
export async function preparePictures(
  library: WithPictures,
  plan: BookPlan,
  signal?: AbortSignal,
): Promise<void> {
  const { store, services } = library;
  const wanted = printingsOf(plan).flatMap((printing) => {
    const picture = store.getState().pictures.get(printing.piece.id);
    const longSide = longSideFor(plan, printing, isPro(library));
    return picture ? { picture, longSide, path: printSizePath(picture, longSide) } : [];
  });
  await inExportTurn(() => trimPrintSizes(library, new Set(wanted.map(({ path }) => path))));

  for (const { picture, longSide, path } of wanted) {
    if (signal?.aborted) return;
    if ((await services.files.size(path)) !== null) continue;
    if (((await services.files.freeSpace()) ?? Infinity) < SPARE_BYTES) return;
    await inExportTurn(() => atPrintSize(library, picture, longSide));
  }
}
