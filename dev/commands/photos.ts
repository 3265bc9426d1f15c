import { readdirSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { UserError } from '@/core/base/errors';
import type { Pegline } from '@/core/pegline';
import type { Draft } from '@/core/storage/local-records';
import type { Source } from '@/core/storage/records';

/** npm runs a script from the project's root; a path on the command line is meant from where it was typed. */
export const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

/** A file itself, or a folder's visible files in name order. */
export function photosAt(path: string): string[] {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [path];
  return readdirSync(path, { withFileTypes: true })
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map(({ name }) => join(path, name))
    .sort(new Intl.Collator('en', { numeric: true }).compare);
}

/** Takes a file through the app's own intake. */
export async function takeIn({ intake, store }: Pegline, file: string, source: Source): Promise<Draft> {
  const id = await intake.add({ uri: pathToFileURL(file).href, name: basename(file), source });
  await intake.settled();
  const draft = store.getState().drafts.get(id);
  if (!draft) throw new UserError(intake.problems.getState()[id]);
  return draft;
}
