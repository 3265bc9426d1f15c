import keyBy from 'lodash/keyBy';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { isOutOfSpace, UserError } from '../base/errors';
import { createQueue } from '../base/queue';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import type { WithPictures } from '../pictures/picture-maker';
import { isPro } from '../pro/limits';
import { PRINT_SIZE_FOLDER } from '../storage/folders';
import type { BookContents, BookPiece } from './contents';
import { obstacleOf } from './obstacles';
import type { PlacedPicture } from './page';
import { compose } from './pdf/compose';
import { printText } from './pdf/print';
import { writePdf } from './pdf/write';
import { nameOf, planOf, type BookPlan } from './plan';
import { atPrintSize } from './print-sizes';
import { longSideFor } from './resolution';
import { clearFolder, trimPrintSizes } from './tidy';
import { volumesOf, type Volume } from './volumes';

export interface ExportedFile {
  part: Volume['part'];
  path: string;
  pages: number;
  bytes: number;
}

type JpegSource = (picture: PlacedPicture) => Promise<Uint8Array>;

/** All that writes PDFs or print sizes waits its turn here, since a cancelled export may still be clearing up. */
export const inExportTurn = createQueue();

const damaged = (plan: BookPlan, piece: BookPiece): UserError =>
  new UserError(`The picture of ${nameOf(plan, piece)} is missing or damaged. Leave it out and try again.`);

export function exportablePlan(contents: BookContents): BookPlan {
  const plan = planOf(contents);
  const obstacle = obstacleOf(plan);
  if (obstacle) throw new UserError(obstacle.message);
  return plan;
}

/** Waits for the turns and crops that haven't reached their files yet. They may change the plan. */
export async function finishPictures(
  { pictureMaker }: WithPictures,
  plan: BookPlan,
  signal?: AbortSignal,
): Promise<void> {
  for (const piece of plan.contents.pieces) {
    throwIfCancelled(signal);
    await pictureMaker.finish(piece.id).catch((error: unknown) => {
      throw isOutOfSpace(error) ? error : damaged(plan, piece);
    });
  }
}

async function writeVolume(
  { services }: WithPictures,
  volume: Volume,
  {
    path,
    title,
    jpegFor,
    signal,
  }: { path: string; title: string; jpegFor: JpegSource; signal?: AbortSignal },
): Promise<void> {
  const { pdf, slots } = await compose(await printText(services.printer, volume, signal), volume, signal);
  pdf.setTitle(title);
  pdf.setCreator('Pegline');
  const file = await services.files.create(path);
  try {
    await writePdf(file, pdf, slots, jpegFor);
  } finally {
    await file.close();
  }
}

/** Writes a planned book into a folder, with the tier's watermark and dpi. A file appears there only when whole. */
export async function writeBook(
  library: WithPictures,
  plan: BookPlan,
  folder: string,
  { signal, onProgress }: WorkOptions,
): Promise<ExportedFile[]> {
  const { store, fileKeeper, services } = library;
  const pro = isPro(library);
  const volumes = volumesOf(plan, { watermark: !pro });
  const pieces = keyBy(plan.contents.pieces, 'id');

  const total = sumBy(volumes, ({ pages }) => sumBy(pages, (page) => page.pictures.length));
  const used = new Set<string>();
  let done = 0;
  const jpegFor: JpegSource = async ({ artworkId, box }) => {
    const [piece, picture] = [pieces[artworkId], store.getState().pictures.get(artworkId)];
    const sized = picture && (await atPrintSize(library, picture, longSideFor(plan, { piece, box }, pro)));
    throwIfCancelled(signal);
    if (!sized) throw damaged(plan, piece);
    used.add(sized.path);
    onProgress?.(++done, total);
    return sized.bytes;
  };

  try {
    await fileKeeper.requireSpace(0);
    const exported = await fileKeeper.withNewFiles(async (newFiles) => {
      const drafts = volumes.map((volume) => ({ volume, path: newFiles.reserve('temp', 'pdf') }));
      for (const { volume, path } of drafts)
        await writeVolume(library, volume, { path, title: plan.contents.book.title, jpegFor, signal });
      throwIfCancelled(signal);

      const files: ExportedFile[] = [];
      for (const { volume, path: draft } of drafts) {
        const path = newFiles.claim(`${folder}/${volume.fileName}`);
        await services.files.move(draft, path);
        files.push({
          part: volume.part,
          path,
          pages: volume.pages.length,
          bytes: (await services.files.size(path)) ?? 0,
        });
      }
      return files;
    });
    await trimPrintSizes(library, used).catch(noop);
    return exported;
  } catch (error) {
    // A failed export mustn't be what keeps the disk full.
    if (isOutOfSpace(error)) await clearFolder(library, PRINT_SIZE_FOLDER);
    throw error;
  }
}
