import chunk from 'lodash/chunk';
import { z } from 'zod';

import { SyncPause } from '../../services/sync-store';
import type { Connection } from './connection';

const SPACE = 'appDataFolder';
const FILES = '/drive/v3/files';
const [NOT_FOUND, ALREADY_THERE] = [404, 409];
const FILES_PER_PAGE = 1000;
const IDS_PER_REQUEST = 100;
const REQUESTS_AT_ONCE = 4;
const REST_AFTER_LOST_UPLOAD_MS = 10_000;

const TEXT_TYPE = 'application/json';
const FILE_TYPE = 'application/octet-stream';

const listedSchema = z.object({ id: z.string(), name: z.string() });
const pageSchema = z.object({ files: z.array(listedSchema), nextPageToken: z.string().optional() });
const idsSchema = z.object({ ids: z.array(z.string()).min(1) });

export type Listed = z.infer<typeof listedSchema>;

/** Pegline's hidden folder in Drive. A listing may be out of date, but whatever is asked by id is exact. */
export interface DriveFolder {
  /** `query` is in Drive's search language. */
  list(query?: string): Promise<Listed[]>;
  has(id: string): Promise<boolean>;
  /** Null if the file is gone. */
  read(id: string): Promise<string | null>;
  /** False if the file is gone. */
  download(id: string, uri: string): Promise<boolean>;
  /** Makes a file, whole or not at all, and returns its id. The name need not be new. */
  create(name: string, content: { body: string } | { fromFile: string }): Promise<string>;
  /** Does nothing if the file is gone. */
  remove(id: string): Promise<void>;
}

/** Works through the items a few at once. After a failure, no work is left running. */
export async function fewAtOnce<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const few of chunk(items, REQUESTS_AT_ONCE)) {
    const started = few.map((item) => work(item));
    await Promise.allSettled(started);
    results.push(...(await Promise.all(started)));
  }
  return results;
}

export function createDriveFolder({ request, url, status }: Connection): DriveFolder {
  /** By account. */
  const spareIds: Record<string, string[]> = {};

  const get = async (path: string, query: Record<string, string>): Promise<unknown> =>
    JSON.parse((await request({ method: 'GET', url: url(path, query) })).body);
  const fileUrl = (id: string, query?: Record<string, string>): string =>
    url(`${FILES}/${encodeURIComponent(id)}`, query);

  /** With an id of Drive's own making, a create that is tried again makes no second file. */
  async function newId(): Promise<string> {
    const spare = (spareIds[(await status()).account] ??= []);
    if (spare.length === 0) {
      const reply = await get(`${FILES}/generateIds`, { space: SPACE, count: String(IDS_PER_REQUEST) });
      spare.push(...idsSchema.parse(reply).ids);
    }
    return spare.splice(-1)[0];
  }

  return {
    async list(q) {
      const query = {
        spaces: SPACE,
        pageSize: String(FILES_PER_PAGE),
        fields: 'nextPageToken,files(id,name)',
      };
      const listed: Listed[] = [];
      let pageToken: string | undefined;
      do {
        const page = pageSchema.parse(
          await get(FILES, { ...query, ...(q && { q }), ...(pageToken && { pageToken }) }),
        );
        listed.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return listed;
    },
    async has(id) {
      const reply = await request({ method: 'GET', url: fileUrl(id, { fields: 'id' }) }, NOT_FOUND);
      return reply.status !== NOT_FOUND;
    },
    async read(id) {
      const reply = await request({ method: 'GET', url: fileUrl(id, { alt: 'media' }) }, NOT_FOUND);
      return reply.status === NOT_FOUND ? null : reply.body;
    },
    async download(id, toFile) {
      const reply = await request({ method: 'GET', url: fileUrl(id, { alt: 'media' }), toFile }, NOT_FOUND);
      return reply.status !== NOT_FOUND;
    },
    async create(name, content) {
      const id = await newId();
      const mimeType = 'body' in content ? TEXT_TYPE : FILE_TYPE;
      // Only this kind of upload takes more than 5 MB.
      const opened = await request({
        method: 'POST',
        url: url(`/upload${FILES}`, { uploadType: 'resumable', fields: 'id' }),
        headers: { 'Content-Type': `${TEXT_TYPE}; charset=UTF-8`, 'X-Upload-Content-Type': mimeType },
        body: JSON.stringify({ id, name, mimeType, parents: [SPACE] }),
      });
      const upload = {
        url: z.string().parse(opened.headers.location),
        headers: { 'Content-Type': mimeType },
      };
      const sent = await request({ method: 'PUT', ...upload, ...content }, ALREADY_THERE, NOT_FOUND);
      if (sent.status === NOT_FOUND) throw new SyncPause('busy', REST_AFTER_LOST_UPLOAD_MS);
      return id;
    },
    remove: async (id) => void (await request({ method: 'DELETE', url: fileUrl(id) }, NOT_FOUND)),
  };
}
