import sortBy from 'lodash/sortBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { CloudError, CloudKit, CloudRecord, Reply } from '@/core/sync/cloudkit/native';

import { filesOnDisk, type DeviceFiles } from './memory-sync-store';

interface ServerRecord {
  body: string;
  encryptedBody?: string;
  file?: Uint8Array;
  changeTag: number;
}

type Zone = Map<string, ServerRecord>;

type Change = [name: string, record: ServerRecord];
const tagOf = ([, { changeTag }]: Change): number => changeTag;

export interface Server {
  /** Null when signed out. */
  user: string | null;
  zones: Map<string | null, Zone>;
  online: boolean;
  full: boolean;
  pageSize: number;
  recordsPerRequest: number;
  /** Change tokens from before this have expired. */
  oldestToken: number;
  clock: number;
  requests: number;
  uploads: number;
  downloads: number;
}

/** The codes are Apple's, written out so that a slip in the app's own table shows. */
export const ckError = (code: number, retryAfterSeconds?: number): CloudError => ({
  code,
  message: `CKError ${code}`,
  retryAfterSeconds,
});

const refusal = (code: number): Reply<never> => ({ errors: [ckError(code)] });

const described = (name: string, { body, encryptedBody, changeTag }: ServerRecord): CloudRecord => ({
  name,
  body,
  encryptedBody,
  systemFields: String(changeTag),
});

/** The native module and the server behind it, as Apple documents them. `server` sets the conditions. */
export function createCloudKitStandIn(files: DeviceFiles = filesOnDisk): {
  cloudKit: CloudKit;
  server: Server;
} {
  const server: Server = {
    ...{ user: 'owner', zones: new Map(), online: true, full: false, pageSize: 200, recordsPerRequest: 400 },
    ...{ oldestToken: 0, clock: 0, requests: 0, uploads: 0, downloads: 0 },
  };

  async function serve<Value>(work: () => Promise<Reply<Value>>): Promise<Reply<Value>> {
    if (!server.user) return refusal(9);
    return server.online ? work() : refusal(3);
  }

  const inZone = <Value>(size: number, work: (zone: Zone) => Promise<Reply<Value>>): Promise<Reply<Value>> =>
    serve(async () => {
      server.requests++;
      if (size > server.recordsPerRequest) return refusal(27);
      const zone = server.zones.get(server.user);
      return zone ? work(zone) : refusal(26);
    });

  let sorted = { state: '', history: [] as Change[] };
  function historyOf(zone: Zone): Change[] {
    const state = `${server.user} ${server.clock} ${zone.size}`;
    if (sorted.state !== state) sorted = { state, history: sortBy([...zone], tagOf) };
    return sorted.history;
  }

  const cloudKit: CloudKit = {
    accountStatus: async () => ({ value: server.user ? 1 : 3, errors: [] }),
    userName: () => serve(async () => ({ value: String(server.user), errors: [] })),
    createZone: () =>
      serve(async () => {
        if (!server.zones.has(server.user)) server.zones.set(server.user, new Map());
        return { value: true, errors: [] };
      }),
    fetchChanges: (token) =>
      inZone(0, async (zone) => {
        if (token !== null && Number(token) < server.oldestToken) return refusal(21);
        const history = historyOf(zone);
        const first = sortedLastIndexBy(history, ['', { body: '', changeTag: Number(token) }], tagOf);
        const page = history.slice(first, first + server.pageSize);
        const moreComing = first + page.length < history.length;
        const next = moreComing ? page[page.length - 1][1].changeTag : server.clock;
        // A page is a dictionary, so it comes in no useful order.
        const records = page.reverse().map(([name, record]) => described(name, record));
        return { value: { records, token: String(next), moreComing }, errors: [] };
      }),
    fetchRecords: (requests, withFiles) =>
      inZone(requests.length, async (zone) => {
        const value: CloudRecord[] = [];
        const errors: CloudError[] = [];
        for (const { name, fileUri } of requests) {
          const record = zone.get(name);
          if (record) value.unshift(described(name, record));
          else errors.push(ckError(11));
          if (!withFiles || !record?.file || !fileUri) continue;
          server.downloads++;
          await files.write(fileUri, record.file);
        }
        return { value, errors };
      }),
    saveRecords: (records) =>
      inZone(records.length, async (zone) => {
        const uploads = await Promise.all(
          records.map(({ keepFile, fileUri }) => (keepFile || !fileUri ? undefined : files.read(fileUri))),
        ).catch(() => null);
        if (!uploads) return refusal(16);
        const makesRoom = records.every(
          ({ name, keepFile, fileUri }) => zone.get(name)?.file && !keepFile && !fileUri,
        );
        const codes = records.map(({ name, systemFields }, index) => {
          if (zone.get(name)?.changeTag.toString() !== systemFields) return 14;
          return server.full && !makesRoom && index === records.length - 1 ? 25 : 22;
        });
        if (codes.some((code) => code !== 22)) return { errors: codes.map((code) => ckError(code)) };
        records.forEach(({ name, body, encryptedBody, keepFile }, index) => {
          zone.set(name, {
            body,
            encryptedBody,
            file: keepFile ? zone.get(name)?.file : uploads[index],
            changeTag: ++server.clock,
          });
        });
        server.uploads += uploads.filter(Boolean).length;
        return { value: true, errors: [] };
      }),
  };
  return { cloudKit, server };
}
