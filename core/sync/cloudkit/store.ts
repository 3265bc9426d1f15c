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
import { pack, unpack } from '../bodies';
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
const FILE_PREFIX = 'file.';
const [HELD, REMOVED] = ['held', 'removed'];
const fileRecordName = (path: string): string => FILE_PREFIX + path.replace('/', '.');

type Change = Omit<RecordToSave, 'name' | 'systemFields'>;

/** Version 1 put a file on the record that named it. It stays there, so that no library is uploaded twice. */
function attachedTo(record: CloudRecord | undefined): string | undefined {
  const held = record && unpack(record.body);
  return held?.version === 1 && held.entry ? fileOf(held.entry) : held?.attached;
}

/** The cloud's version and ours as one. Null if the cloud has that already, or has one that isn't understood. */
function combinedWith(inCloud: CloudRecord | undefined, { body }: SyncRecord): Change | null {
  const held = inCloud && unpack(inCloud.body);
  if (!held) return { body, keepFile: true };
  const ours = unpack(body)?.entry;
  if (!held.entry || !ours) return null;
  const entry = combineEntries(held.entry, ours);
  const attached = attachedTo(inCloud) === fileOf(entry) ? fileOf(entry) : undefined;
  const combined = pack(entry, attached).body;
  return combined === inCloud.body ? null : { body: combined, keepFile: !!attached };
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

export function createCloudKitStore(cloudKit: CloudKit): SyncStore {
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
        return change ? { ...change, name: item.name, systemFields: inCloud?.systemFields } : [];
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
      files.flatMap(({ path, owner }) =>
        checksumIn(path) ? fileRecordName(path) : [fileRecordName(path), owner],
      ),
    );
    return files.map(({ path, owner }) => {
      if (found.get(fileRecordName(path))?.body === HELD) return fileRecordName(path);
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

  async function pull(since: string | null): Promise<Pulled> {
    // A record that changes during the pull comes again on a later page.
    const records = new Map<string, SyncRecord>();
    for (let token = since; ;) {
      const reply = await (token === null ? firstPage() : cloudKit.fetchChanges(token));
      if (since !== null && failedWith(reply, CK_ERROR.changeTokenExpired)) return pull(null);
      const page = valueOf(reply);
      for (const { name, body } of page.records)
        if (!name.startsWith(FILE_PREFIX)) records.set(name, { name, body });
      token = page.token;
      if (!page.moreComing)
        return { records: [...records.values()], cursor: token, complete: since === null };
    }
  }

  return {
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
        files.map(({ path, uri }) => ({ name: fileRecordName(path), uri })),
        (inCloud, { uri }) => (inCloud?.body === HELD ? null : { body: HELD, keepFile: false, fileUri: uri }),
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
        paths.map((path) => ({ name: fileRecordName(path) })),
        (inCloud) => (inCloud?.body === HELD ? { body: REMOVED, keepFile: false } : null),
      ),
  };
}
