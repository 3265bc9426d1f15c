import chunk from 'lodash/chunk';

import { fileOf } from '../../merge/entries';
import { combineEntries } from '../../merge/merge';
import {
  SyncPause,
  type Pulled,
  type SyncFile,
  type SyncRecord,
  type SyncStore,
} from '../../services/sync-store';
import { checksumIn } from '../../storage/checksums';
import { FORMAT_VERSION } from '../../storage/upgrade';
import { pack, unpack } from '../bodies';
import { cloudNameOf, pathNamed } from '../file-names';
import { withDeadlines } from './deadlines';
import {
  CK_ACCOUNT,
  CK_ERROR,
  type ChangePage,
  type CloudKit,
  type CloudRecord,
  type RecordRequest,
  type RecordToSave,
  type Reply,
} from './native';
import { failedWith, valueOf } from './replies';

/** Apple's guideline. The server may refuse fewer, and the batch is then halved. */
const RECORDS_PER_REQUEST = 400;
const TRIES_ON_CONFLICT = 3;

/** A file is the asset of a record of its own, whose body says whether it is still held. */
const [HELD, REMOVED] = ['held', 'removed'];

/** All that is left in the plain field. It makes version 1 wait for an update, where it would write over an empty one. */
const PLAIN_BODY = JSON.stringify({ version: FORMAT_VERSION });
/** Starts a cursor before which no record has a plain body. Any other cursor is no good, and all is read again. */
const ALL_ENCRYPTED = 'encrypted:';

type Change = Omit<RecordToSave, 'name' | 'body' | 'systemFields'>;

const isPlain = ({ body, encryptedBody }: CloudRecord): boolean => !encryptedBody && body !== PLAIN_BODY;
const bodyOf = (record: CloudRecord | undefined): string => record?.encryptedBody ?? record?.body ?? '';

/** Version 1 put a file on the record that named it. It stays there, so that no library is uploaded twice. */
function attachedTo(record: CloudRecord | undefined): string | undefined {
  const held = record && unpack(bodyOf(record));
  return held?.version === 1 && held.entry ? fileOf(held.entry) : held?.attached;
}

/** The cloud's version and ours as one. Null if the cloud has that already, or has one that isn't understood. */
function combinedWith(inCloud: CloudRecord | undefined, { body }: SyncRecord): Change | null {
  const held = inCloud && unpack(bodyOf(inCloud));
  if (!held) return { encryptedBody: body, keepFile: true };
  const ours = unpack(body)?.entry;
  if (!held.entry || !ours) return null;
  const entry = combineEntries(held.entry, ours);
  const attached = attachedTo(inCloud) === fileOf(entry) ? fileOf(entry) : undefined;
  const encryptedBody = pack(entry, attached).body;
  return encryptedBody === inCloud.encryptedBody ? null : { encryptedBody, keepFile: !!attached };
}

/** Moves a plain body, as it is, to the encrypted field. */
function encrypted(inCloud: CloudRecord | undefined): Change | null {
  if (!inCloud || !isPlain(inCloud)) return null;
  // This pauses sync at a newer version's record, which is left alone.
  unpack(inCloud.body);
  return { encryptedBody: inCloud.body, keepFile: true };
}

/** Sends one request a batch, in order, and returns their values. */
async function inBatches<Item, Value>(
  items: Item[],
  request: (batch: Item[]) => Promise<Reply<Value>>,
  { harmless, size = RECORDS_PER_REQUEST }: { harmless?: number; size?: number } = {},
): Promise<Value[]> {
  const values: Value[] = [];
  for (const batch of chunk(items, size)) {
    const reply = await request(batch);
    if (batch.length > 1 && failedWith(reply, CK_ERROR.limitExceeded))
      values.push(...(await inBatches(batch, request, { harmless, size: Math.ceil(batch.length / 2) })));
    else values.push(valueOf(reply, harmless));
  }
  return values;
}

export function createCloudKitStore(module: CloudKit): SyncStore {
  let run: AbortSignal | undefined;
  const cloudKit = withDeadlines(module, () => run);

  async function fetchAll(requests: RecordRequest[], withFiles: boolean): Promise<Map<string, CloudRecord>> {
    const found = await inBatches(requests, (batch) => cloudKit.fetchRecords(batch, withFiles), {
      harmless: CK_ERROR.unknownItem,
    });
    return new Map(found.flat().map((record) => [record.name, record]));
  }

  const lookUp = (names: string[]): Promise<Map<string, CloudRecord>> =>
    fetchAll(
      names.map((name) => ({ name })),
      false,
    );

  /** If another device saves between the look and the save, CloudKit refuses, and the look is repeated. */
  async function save<Item extends { name: string }>(
    items: Item[],
    changeFor: (inCloud: CloudRecord | undefined, item: Item) => Change | null,
  ): Promise<void> {
    async function attempt(batch: Item[], triesLeft: number): Promise<Reply<true>> {
      const found = await lookUp(batch.map(({ name }) => name));
      const records = batch.flatMap((item) => {
        const inCloud = found.get(item.name);
        const change = changeFor(inCloud, item);
        return change
          ? { ...change, name: item.name, body: PLAIN_BODY, systemFields: inCloud?.systemFields }
          : [];
      });
      if (records.length === 0) return { value: true, errors: [] };
      const reply = await cloudKit.saveRecords(records);
      return triesLeft > 1 && failedWith(reply, CK_ERROR.serverRecordChanged)
        ? attempt(batch, triesLeft - 1)
        : reply;
    }
    await inBatches(items, (batch) => attempt(batch, TRIES_ON_CONFLICT));
  }

  /** For each file, the name of the record that holds it, if any does. */
  async function holdersOf(files: SyncFile[]): Promise<(string | undefined)[]> {
    const found = await lookUp(
      files.flatMap(({ path, owner }) => (checksumIn(path) ? cloudNameOf(path) : [cloudNameOf(path), owner])),
    );
    return files.map(({ path, owner }) => {
      if (bodyOf(found.get(cloudNameOf(path))) === HELD) return cloudNameOf(path);
      return attachedTo(found.get(owner)) === path ? owner : undefined;
    });
  }

  /** Only a pull from the very start makes the zone. If it goes later, its owner erased it, and is asked first. */
  async function firstPage(): Promise<Reply<ChangePage>> {
    const reply = await cloudKit.fetchChanges(null);
    if (!failedWith(reply, CK_ERROR.zoneNotFound, CK_ERROR.userDeletedZone)) return reply;
    valueOf(await cloudKit.createZone());
    return cloudKit.fetchChanges(null);
  }

  /** False if iCloud is full, which must not stop changes from arriving. */
  const encryptAll = (records: CloudRecord[]): Promise<boolean> =>
    save(records.filter(isPlain), encrypted).then(
      () => true,
      (error: unknown) =>
        error instanceof SyncPause && error.reason === 'quota' ? false : Promise.reject(error),
    );

  async function pull(since: string | null): Promise<Pulled> {
    const start = since?.startsWith(ALL_ENCRYPTED) ? since.slice(ALL_ENCRYPTED.length) : null;
    // A record that changes during the pull comes again on a later page.
    const changed = new Map<string, CloudRecord>();
    let token = start;
    for (let moreComing = true; moreComing;) {
      const reply = await (token === null && since === null ? firstPage() : cloudKit.fetchChanges(token));
      if (start !== null && failedWith(reply, CK_ERROR.changeTokenExpired)) return pull(null);
      const page = valueOf(reply);
      for (const record of page.records) changed.set(record.name, record);
      ({ token, moreComing } = page);
    }
    const all = [...changed.values()];
    return {
      records: all.flatMap((record) =>
        pathNamed(record.name) ? [] : { name: record.name, body: bodyOf(record) },
      ),
      removedFiles: all.flatMap((record) => (bodyOf(record) === REMOVED && pathNamed(record.name)) || []),
      cursor: ((await encryptAll(all)) ? ALL_ENCRYPTED : '') + token,
      complete: start === null,
    };
  }

  return {
    cloudName: 'iCloud',
    connect: (signal) => void (run = signal),
    pull,
    push: (records) => save(records, combinedWith),
    async status() {
      const status = valueOf(await cloudKit.accountStatus());
      if (status === CK_ACCOUNT.available) return { account: valueOf(await cloudKit.userName()) };
      throw new SyncPause(status === CK_ACCOUNT.couldNotDetermine ? 'unreachable' : 'signedOut');
    },
    async missingFiles(files) {
      const holders = await holdersOf(files);
      return files.filter((_, index) => !holders[index]);
    },
    upload: (files) =>
      save(
        files.map(({ path, uri }) => ({ name: cloudNameOf(path), uri })),
        (inCloud, { uri }) =>
          bodyOf(inCloud) === HELD ? null : { encryptedBody: HELD, keepFile: false, fileUri: uri },
      ),
    async download(files) {
      const holders = await holdersOf(files);
      await fetchAll(
        holders.flatMap((name, index) => (name ? { name, fileUri: files[index].uri } : [])),
        true,
      );
    },
    removeFiles: (paths) =>
      save(
        paths.map((path) => ({ name: cloudNameOf(path) })),
        (inCloud) => (bodyOf(inCloud) === HELD ? { encryptedBody: REMOVED, keepFile: false } : null),
      ),
  };
}
