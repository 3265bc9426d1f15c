import noop from 'lodash/noop';

import { isWholeJpeg } from '../pixels/jpeg';
import type { Condition } from '../pixels/jpeg-check';
import type { CoreServices } from '../services';
import { checksumIn, checksumOf } from '../storage/checksums';
import { canBeRemade, folderOf } from '../storage/relations';
import type { Storage } from '../storage/storage';

/** One copy of a file: this device's, a backup's or the cloud's. */
export interface CheckedCopy {
  bytes: Uint8Array;
  checksum: string;
  condition: Condition;
}

/** An MP4 file is a run of boxes, whose lengths add up to its own. */
function recordingCondition(bytes: Uint8Array): Condition {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const typeAt = (at: number): string => String.fromCharCode(...bytes.subarray(at + 4, at + 8));
  if (typeAt(0) !== 'ftyp') return bytes.some((byte) => byte !== 0) ? 'unproved' : 'damaged';
  const types = new Set<string>();
  let at = 0;
  while (at + 8 <= bytes.length && /^[ -~]{4}$/.test(typeAt(at))) {
    types.add(typeAt(at));
    const length = view.getUint32(at);
    const isLong = length === 1 && at + 16 <= bytes.length;
    at += Math.max(8, isLong ? view.getUint32(at + 12) : length || bytes.length - at);
  }
  return at === bytes.length && types.has('moov') && types.has('mdat') ? 'whole' : 'damaged';
}

/** Judges a copy by the checksum in the file's name, else by the one `recorded` for this copy, else by its content. */
export async function checkCopy(
  services: CoreServices,
  path: string,
  bytes: Uint8Array,
  recorded?: string,
): Promise<CheckedCopy> {
  const checksum = await checksumOf(services, bytes);
  const expected = checksumIn(path) ?? recorded;
  const as = (condition: Condition): CheckedCopy => ({ bytes, checksum, condition });
  if (expected) return as(checksum === expected ? 'whole' : 'damaged');
  if (canBeRemade(path)) return as(isWholeJpeg(bytes) ? 'whole' : 'damaged');
  if (folderOf(path) === 'voice') return as(recordingCondition(bytes));
  return as(await services.pixels.run('checkJpeg', { bytes }));
}

/** This device's copy, or null if it has none. Notes a loss, and the checksum of a version 1 file that proves whole. */
export async function checkOwnCopy({ services, store }: Storage, path: string): Promise<CheckedCopy | null> {
  const recorded = store.rows.checksums.get(path);
  const known = recorded && 'value' in recorded ? recorded.value : undefined;
  const isThere = (await services.files.size(path)) !== null;
  const copy = isThere ? await checkCopy(services, path, await services.files.read(path), known) : null;
  if (canBeRemade(path)) return copy;
  await store
    .write((tx) => {
      if (!store.names(path)) return;
      if (!isUsable(copy)) return void tx.put('lostFiles', path, {});
      tx.remove('lostFiles', path);
      if (copy.condition === 'whole' && !known && !checksumIn(path))
        tx.put('checksums', path, { value: copy.checksum });
    })
    // A full phone must still be able to back up.
    .catch(noop);
  return copy;
}

export const isUsable = <Copy extends CheckedCopy>(
  copy: Copy | null,
): copy is Copy & { condition: 'whole' | 'unproved' } => !!copy && copy.condition !== 'damaged';

const isStartOf = ({ bytes: part }: CheckedCopy, { bytes: whole }: CheckedCopy): boolean =>
  part.length < whole.length && part.every((byte, at) => byte === whole[at]);

/** The rule for backup, restore and sync: a copy is overwritten only by one that is shown to be better. */
export const mayReplace = (copy: CheckedCopy, replaced: CheckedCopy): boolean =>
  replaced.condition !== 'whole' && (copy.condition === 'whole' || isStartOf(replaced, copy));
