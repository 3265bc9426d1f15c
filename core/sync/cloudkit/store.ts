import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import { z } from 'zod';

import { fileOf, isNewer, keyOf, readEntry, type UncheckedEntry } from '../entries';
import { SyncPause, type Parcel, type Pulled, type SyncStore } from '../sync-store';
import {
  CK_ACCOUNT,
  CK_ERROR,
  type ChangePage,
  type CloudKit,
  type CloudRecord,
  type RecordToSave,
  type Reply,
} from './native';
import { busy, failedWith, valueOf } from './replies';

const FORMAT_VERSION = 1;
/** Apple's guideline. The server may refuse fewer, and the batch is then halved. */
const RECORDS_PER_REQUEST = 400;
const TRIES_ON_CONFLICT = 3;

const bodySchema = z.looseObject({ version: z.number() });

function unpack({ body }: CloudRecord): UncheckedEntry {
  const content = bodySchema.safeParse(attempt(JSON.parse, body)).data;
  if (content && content.version > FORMAT_VERSION) throw new SyncPause('newerVersion');
  return { table: content?.table, record: content?.record };
}

/** Nothing, if the cloud's version is at least as new. A file that the cloud already holds isn't sent again. */
function toSave(parcel: Parcel, inCloud: CloudRecord | undefined): RecordToSave[] {
  const { table, record, fileUri } = parcel;
  const held = inCloud && readEntry(unpack(inCloud));
  if (!isNewer(record, held?.record)) return [];
  const body = JSON.stringify({ version: FORMAT_VERSION, table, record });
  const keepFile = !!held && fileOf(held) === fileOf(parcel);
  return [{ name: keyOf(parcel), body, systemFields: inCloud?.systemFields, keepFile, fileUri }];
}

/** Sends one request a batch, in order, and returns their values. */
async function inBatches<Value>(
  parcels: Parcel[],
  request: (batch: Parcel[]) => Promise<Reply<Value>>,
  { harmless, size = RECORDS_PER_REQUEST }: { harmless?: number; size?: number } = {},
): Promise<Value[]> {
  const values: Value[] = [];
  for (const batch of chunk(parcels, size)) {
    const reply = await request(batch);
    if (batch.length > 1 && failedWith(reply, CK_ERROR.limitExceeded))
      values.push(...(await inBatches(batch, request, { harmless, size: Math.ceil(batch.length / 2) })));
    else values.push(valueOf(reply, harmless));
  }
  return values;
}

export function createCloudKitStore(cloudKit: CloudKit): SyncStore {
  async function lookUp(parcels: Parcel[], withFiles: boolean): Promise<Map<string, CloudRecord>> {
    const request = (batch: Parcel[]): Promise<Reply<CloudRecord[]>> =>
      cloudKit.fetchRecords(
        batch.map((parcel) => ({ name: keyOf(parcel), fileUri: parcel.fileUri })),
        withFiles,
      );
    const found = await inBatches(parcels, request, { harmless: CK_ERROR.unknownItem });
    return new Map(found.flat().map((record) => [record.name, record]));
  }

  /** If another device saves between the look and the save, CloudKit refuses, and the look is repeated. */
  async function save(batch: Parcel[], triesLeft: number = TRIES_ON_CONFLICT): Promise<Reply<true>> {
    const inCloud = await lookUp(batch, false);
    const records = batch.flatMap((parcel) => toSave(parcel, inCloud.get(keyOf(parcel))));
    if (records.length === 0) return { value: true, errors: [] };
    const reply = await cloudKit.saveRecords(records);
    return triesLeft > 1 && failedWith(reply, CK_ERROR.serverRecordChanged)
      ? save(batch, triesLeft - 1)
      : reply;
  }

  async function fetchFiles(parcels: Parcel[]): Promise<void> {
    const inCloud = await lookUp(parcels, true);
    for (const parcel of parcels) {
      const record = inCloud.get(keyOf(parcel));
      const held = record && readEntry(unpack(record));
      if (!held || fileOf(held) !== fileOf(parcel)) throw busy();
    }
  }

  /** Only a pull from the very start makes the zone. If it goes later, its owner erased it, and is asked first. */
  async function firstPage(): Promise<Reply<ChangePage>> {
    const reply = await cloudKit.fetchChanges(null);
    if (!failedWith(reply, CK_ERROR.zoneNotFound, CK_ERROR.userDeletedZone)) return reply;
    valueOf(await cloudKit.createZone());
    return cloudKit.fetchChanges(null);
  }

  async function changesSince(since: string | null): Promise<Pulled> {
    // A record that changes during the pull comes again on a later page.
    const entries = new Map<string, UncheckedEntry>();
    for (let token = since; ;) {
      const reply = await (token === null ? firstPage() : cloudKit.fetchChanges(token));
      if (since !== null && failedWith(reply, CK_ERROR.changeTokenExpired)) return changesSince(null);
      const page = valueOf(reply);
      for (const record of page.records) entries.set(record.name, unpack(record));
      token = page.token;
      if (!page.moreComing)
        return { entries: [...entries.values()], cursor: token, complete: since === null, fetchFiles };
    }
  }

  return {
    async status() {
      const status = valueOf(await cloudKit.accountStatus());
      if (status === CK_ACCOUNT.available) return { account: valueOf(await cloudKit.userName()) };
      throw new SyncPause(status === CK_ACCOUNT.couldNotDetermine ? 'unreachable' : 'signedOut');
    },
    push: async (parcels) => void (await inBatches(parcels, save)),
    pull: changesSince,
  };
}
