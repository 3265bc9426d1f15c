import groupBy from 'lodash/groupBy';
import once from 'lodash/once';

import { checkCopy, isUsable, type CheckedCopy } from '../merge/copies';
import type { CoreServices } from '../services';
import { checksumIn } from '../storage/checksums';
import { canBeRemade } from '../storage/relations';
import type { Copy } from './index-file';
import { codesIn, codesOf } from './names';
import { nameKey, type Tree } from './tree';

export type FoundCopy = CheckedCopy & { name: string };

/** Reads the folder's copy of one of the app's files: a usable one if there is any, else a damaged one, else null. */
export type FindCopy = (path: string) => Promise<FoundCopy | null>;

/** Looks under the name that the index gives, then for the file's code, then among the other files by content. */
export function createCopyFinder(services: CoreServices, tree: Tree, copies: Map<string, Copy>): FindCopy {
  const allNames = once(tree.allFiles);
  const namesByCode = once(async () =>
    groupBy(
      (await allNames()).flatMap((name) => codesIn(name).map((code) => ({ code, name }))),
      'code',
    ),
  );
  const strangersBySize = once(async () => {
    const knownCodes = new Set([...copies.keys()].flatMap(codesOf).map(nameKey));
    const strangers: { name: string; size: number | undefined }[] = [];
    for (const name of await allNames()) {
      if (!codesIn(name).some((code) => knownCodes.has(code)))
        strangers.push({ name, size: await tree.size(name) });
    }
    return groupBy(strangers, 'size');
  });

  async function check(path: string, name: string): Promise<FoundCopy | null> {
    const bytes = await tree.read(name);
    if (!bytes) return null;
    const listed = copies.get(path);
    const copy = await checkCopy(services, path, bytes, listed?.checksum);
    const isProved = copy.condition === 'whole' && !canBeRemade(path);
    const hasChanged = listed && listed.size !== bytes.length && !isProved;
    return { ...copy, name, condition: hasChanged ? 'damaged' : copy.condition };
  }

  return async (path) => {
    const listed = copies.get(path);
    let damaged = listed ? await check(path, listed.name) : null;
    if (isUsable(damaged)) return damaged;

    const byCode = await namesByCode();
    for (const { name } of codesOf(path).flatMap((code) => byCode[nameKey(code)] ?? [])) {
      // Without a checksum or a size to go by, a picture with the same short code could be any other.
      const copy = listed || !canBeRemade(path) ? await check(path, name) : null;
      if (isUsable(copy)) return copy;
      if (listed) damaged ??= copy;
    }
    const sameSize = listed ? ((await strangersBySize())[listed.size] ?? []) : [];
    const canTellApart = sameSize.length === 1 || listed?.checksum || checksumIn(path);
    for (const { name } of canTellApart ? sameSize : []) {
      const copy = await check(path, name);
      if (isUsable(copy)) return copy;
    }
    return damaged;
  };
}
