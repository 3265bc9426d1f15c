import { withDeadline } from '@/core/base/deadline';
import type { CoreServices } from '@/core/services';

import { CAPTURE_CHECKS } from './capture-checks';
import { Skipped, type Check, type Subject } from './check';
import { CLOUD_CHECK } from './cloud-check';
import { PICTURE_CHECKS } from './picture-checks';
import { STORAGE_CHECKS } from './storage-checks';

/** What the app counts on from its services, be they a phone's, a browser's or Node's. */
export const CONTRACT: Check[] = [...STORAGE_CHECKS, ...PICTURE_CHECKS, ...CAPTURE_CHECKS, CLOUD_CHECK];

export interface Outcome {
  result: 'passed' | 'failed' | 'skipped';
  detail?: string;
}

const DEADLINE = { ms: 5 * 60_000, late: () => new Error('It never ended.') };

/** The same services over a folder and settings of their own, so that no check touches the library. */
function apart(services: CoreServices, touched: Set<string>): CoreServices {
  const { files, keyValues, decoder } = services;
  const inside = (path: string): string => `checks/${path}`;
  function fileAt(path: string): string {
    touched.add(inside(path));
    return inside(path);
  }
  return {
    ...services,
    async openDatabase() {
      const database = await services.openDatabase();
      return { ...database, moveTo: (path) => database.moveTo(fileAt(path)) };
    },
    keyValues: {
      getItem: (key) => keyValues.getItem(`checks.${key}`),
      setItem: (key, value) => keyValues.setItem(`checks.${key}`, value),
    },
    decoder: { decode: (path, options) => decoder.decode(fileAt(path), options) },
    files: {
      uri: (path) => files.uri(fileAt(path)),
      read: (path) => files.read(fileAt(path)),
      create: (path) => files.create(fileAt(path)),
      adopt: (uri, path) => files.adopt(uri, fileAt(path)),
      move: (from, to) => files.move(fileAt(from), fileAt(to)),
      remove: (path) => files.remove(fileAt(path)),
      size: (path) => files.size(fileAt(path)),
      list: (folder) => files.list(inside(folder)),
      folderSize: (folder) => files.folderSize(inside(folder)),
      freeSpace: files.freeSpace,
    },
  };
}

/** Each check starts with an empty database, and its files are removed afterwards. */
export async function runCheck(check: Check, subject: Subject): Promise<Outcome> {
  const touched = new Set<string>();
  const services = apart(subject.services, touched);
  try {
    await (await services.openDatabase()).moveTo(`temp/${services.newId()}.db`);
    const detail = await withDeadline(DEADLINE, () => check.run({ ...subject, services }));
    return { result: 'passed', detail: detail || undefined };
  } catch (error) {
    return {
      result: error instanceof Skipped ? 'skipped' : 'failed',
      detail: error instanceof Error ? error.message : String(error),
    };
  } finally {
    await Promise.allSettled([...touched].map((path) => subject.services.files.remove(path)));
  }
}
