import compact from 'lodash/compact';

import { toMadeOn, yearOf } from '../base/made-on';
import { safeFileName } from '../base/words';
import { FILE_FIELDS, filesOf, folderOf } from '../storage/relations';
import { recordsIn, unlessPurged, type Rows } from '../storage/tables';

const KINDS: Record<string, string> = {
  [FILE_FIELDS.originalPath]: 'Originals',
  [FILE_FIELDS.imagePath]: 'Pictures',
  [FILE_FIELDS.thumbPath]: 'Thumbnails',
  [FILE_FIELDS.filePath]: 'Voice notes',
};

/** The files that a backup holds, each with the id of a piece that it belongs to. */
export function libraryFiles(rows: Rows): Map<string, string> {
  const files = new Map<string, string>();
  for (const artwork of recordsIn(rows, 'artworks')) {
    for (const path of [...filesOf(artwork), ...filesOf(rows.pictures.get(artwork.id) ?? { id: '' })])
      files.set(path, artwork.id);
  }
  for (const { filePath, artworkId } of recordsIn(rows, 'voiceNotes')) files.set(filePath, artworkId);
  return files;
}

/** From the file's name in the app, whose content never changes: the usual code, and one for when that is taken. */
export function codesOf(path: string): [short: string, long: string] {
  const [id] = path.split(/[/.]/)[1].split('--');
  return [id.slice(0, 8), id.slice(0, 36)];
}

/** The codes in brackets in a name, which outlast a garbled or edited title. */
export const codesIn = (name: string): string[] =>
  Array.from(name.matchAll(/\(([\w-]{4,})\)/g), ([, code]) => code.toLowerCase());

/** `Pictures/2024/2024-03-17 Child - Title (1a2b3c4d).jpg`, and then the names to fall back on. */
export function* readableNames(rows: Rows, path: string, artworkId: string, now: number): Generator<string> {
  const { title = '', madeOn = toMadeOn(now), childId } = unlessPurged(rows.artworks.get(artworkId)) ?? {};
  const child = unlessPurged(rows.children.get(childId ?? ''));
  const words = safeFileName(compact([child?.name, title]).join(' - '), 'Untitled');
  const named = (ending: string): string =>
    `${KINDS[folderOf(path)]}/${yearOf(madeOn)}/${madeOn} ${words} ${ending}.${path.split('.')[1]}`;
  const [short, long] = codesOf(path);
  yield named(`(${short})`);
  yield named(`(${long})`);
  for (let number = 2; ; number++) yield named(`(${short}) ${number}`);
}
