import sortBy from 'lodash/sortBy';

import { UserError } from '../base/errors';
import { checkCopy, checkOwnCopy, isUsable, mayReplace, type CheckedCopy } from '../merge/copies';
import { withIncomingFiles } from '../merge/incoming-files';
import type { WithPictures } from '../pictures/picture-maker';
import { checksumOf } from '../storage/checksums';
import { canBeRemade } from '../storage/relations';
import { createCopyFinder, type FoundCopy } from './find-copy';
import type { Copy } from './index-file';
import { readableNames } from './names';
import { nameKey, type Tree } from './tree';

export const NOT_KEPT =
  'The folder didn’t keep a file as it was written. Try again, or choose another folder.';

/** Each backup reads back this much of what the folder already holds. */
const BYTES_CHECKED = 256e6;

/** Those known to be damaged, those never read back, and then those read back longest ago. */
function dueForCheck(earlier: Map<string, Copy>, suspects: string[]): Set<string> {
  const due = new Set(suspects);
  let bytes = 0;
  for (const [path, { size, checkedAt }] of sortBy([...earlier], ([, copy]) => copy.checkedAt ?? 0)) {
    if (checkedAt === undefined || bytes < BYTES_CHECKED) due.add(path);
    bytes += size;
  }
  return due;
}

/**
 * Returns a function that sees to it that the folder holds a good copy of a file, and gives null if there is none to
 * be had. Whichever side's copy is damaged is mended from the other.
 */
export function createCopier(
  library: WithPictures,
  tree: Tree,
  earlier: Map<string, Copy>,
  suspects: string[],
): (path: string, artworkId: string) => Promise<Copy | null> {
  const { services, store, pictureMaker } = library;
  const findCopy = createCopyFinder(services, tree, earlier);
  const due = dueForCheck(earlier, suspects);
  const owners = new Map(Array.from(earlier, ([path, { name }]) => [nameKey(name), path]));

  const listing = ({ name, bytes, checksum, condition }: FoundCopy): Copy => ({
    name,
    size: bytes.length,
    checksum: condition === 'whole' ? checksum : undefined,
    checkedAt: services.now(),
  });

  /** Takes the first name that is free, or whose file this one may replace. So copies that merely differ both stay. */
  async function write(path: string, own: CheckedCopy, names: Iterable<string>): Promise<FoundCopy | null> {
    for (const name of names) {
      if ((owners.get(nameKey(name)) ?? path) !== path) continue;
      const bytes = await tree.read(name);
      const there = bytes && (await checkCopy(services, path, bytes, earlier.get(path)?.checksum));
      if (there && there.checksum !== own.checksum && !mayReplace(own, there)) continue;
      owners.set(nameKey(name), path);
      if (there?.checksum === own.checksum) return { ...own, name };
      const written = await (await tree.write(name, own.bytes)).bytes();
      if ((await checksumOf(services, written)) !== own.checksum) throw new UserError(NOT_KEPT);
      return { ...own, name };
    }
    return null;
  }

  const mendOwn = (path: string, own: CheckedCopy | null, theirs: CheckedCopy): Promise<void> =>
    withIncomingFiles(library, async (incoming) => {
      await incoming.offer(path, { own, theirs });
      await incoming.commit((tx) => tx.remove('lostFiles', path));
    });

  return async (path, artworkId) => {
    const listed = earlier.get(path);
    if (listed && !due.has(path)) {
      const sizes = [await services.files.size(path), await tree.size(listed.name)];
      if (sizes.every((size) => size === listed.size)) return listed;
    }
    const [own, there] = [await checkOwnCopy(library, path), await findCopy(path)];
    if (isUsable(there) && (own?.checksum === there.checksum || !own || mayReplace(there, own))) {
      // A phone too full to take its file back can still finish the backup.
      if (own?.checksum !== there.checksum) await mendOwn(path, own, there).catch(() => null);
      return listing(there);
    }
    if (!isUsable(own) && canBeRemade(path))
      return pictureMaker.repair(artworkId).then(
        () => null,
        () => null,
      );
    if (!own) return null;
    const written =
      (there && (await write(path, own, [there.name]))) ??
      (await write(path, own, readableNames(store.rows, path, artworkId, services.now())));
    // What is left of a damaged file is kept in the folder, but no index vouches for it.
    const best = [written, there].find(isUsable);
    return best ? listing(best) : null;
  };
}
