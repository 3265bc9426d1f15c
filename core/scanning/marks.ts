import { isWholePhoto } from '../base/geometry';
import { needsColourCheck } from '../pictures/colour';
import type { Draft } from '../storage/local-records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import { findDuplicates, type Duplicate } from './duplicates';

/** What Review may point out on a card, the most pressing first. */
export const MARK_NAMES = {
  inLibrary: 'Already in your Library',
  inBatch: 'Already in this batch',
  repeat: 'Likely repeat',
  blurred: 'Blurred',
  glare: 'Glare',
  edges: 'Check edges',
  colour: 'Check colour',
};

export type Mark = keyof typeof MARK_NAMES;

export const MARKS = Object.keys(MARK_NAMES) as Mark[];

export const isDuplicate = (mark: Mark): mark is Duplicate => mark === 'inLibrary' || mark === 'inBatch';

/** An uncropped import can't have been cut into, however unsure the finder was. */
const needsEdgeCheck = ({ doubtful, source, cropQuad }: Draft): boolean =>
  doubtful && (source === 'scan' || !isWholePhoto(cropQuad));

export function marksOf(records: Snapshot, id: string): Mark[] {
  const draft = records.drafts.get(id);
  if (!draft) return [];
  const duplicate = findDuplicates(records).get(id);
  const holds: Record<Mark, boolean> = {
    inLibrary: duplicate === 'inLibrary',
    inBatch: duplicate === 'inBatch',
    repeat: !duplicate && !!draft.repeatOf && records.drafts.get(draft.repeatOf)?.binned === false,
    blurred: draft.blurred,
    glare: draft.glare,
    edges: needsEdgeCheck(draft),
    colour: needsColourCheck(records, id),
  };
  return MARKS.filter((mark) => holds[mark]);
}

/** The marks that another photo would mend, with how each is cleared. */
const PHOTO_FAULTS = { repeat: { repeatOf: null }, blurred: { blurred: false }, glare: { glare: false } };

export type PhotoFault = keyof typeof PHOTO_FAULTS;

export const isPhotoFault = (mark: Mark): mark is PhotoFault => mark in PHOTO_FAULTS;

export const warningsOf = (records: Snapshot, id: string): string[] =>
  marksOf(records, id).flatMap((mark) => (isPhotoFault(mark) ? MARK_NAMES[mark] : []));

/** The user has looked, and is content with the photo. */
export const acceptFault = ({ store }: Storage, id: string, fault: PhotoFault): Promise<void> =>
  store.write((tx) => tx.update('drafts', id, PHOTO_FAULTS[fault]), { showAtOnce: true });
