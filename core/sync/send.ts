import { throwIfCancelled } from '../base/work';
import { fileOf, type Entry } from '../merge/entries';
import { isPurged } from '../storage/tables';
import { pack } from './bodies';
import { filesIn, upload } from './files';
import { markAsInCloud, queued, sharedVersion } from './marks';
import { FILES_PER_STEP, requireSameAccount, type Session } from './session';

const RECORDS_PER_STEP = 400;

function inSteps({ storage: { store } }: Session, entries: Entry[]): Entry[][] {
  const steps: Entry[][] = [];
  let room = 0;
  for (const entry of entries) {
    const bringsFile = fileOf(entry) && sharedVersion(store, entry) === 'none';
    const weight = bringsFile ? RECORDS_PER_STEP / FILES_PER_STEP : 1;
    if (weight > room) {
      steps.push([]);
      room = RECORDS_PER_STEP;
    }
    steps[steps.length - 1].push(entry);
    room -= weight;
  }
  return steps;
}

/** Files go up before their records and come down after their tombstones. Returns whether there was anything to send. */
export async function send(session: Session): Promise<boolean> {
  const { storage, cloud, signal, onProgress } = session;
  const { store } = storage;
  const steps = inSteps(session, [...queued(store)]);
  for (const [index, planned] of steps.entries()) {
    onProgress?.(index, steps.length);
    throwIfCancelled(signal);
    // Read afresh, since pieces may be edited or purged during a long upload.
    const step = planned.map(
      ({ table, record }) => ({ table, record: store.rows[table].get(record.id) }) as Entry,
    );
    await upload(session, filesIn(step));
    await requireSameAccount(session);
    await cloud.push(step.map((entry) => pack(entry)));
    const unused = step
      .flatMap(({ record }) => (isPurged(record) && record.file) || [])
      .filter((path) => !store.names(path));
    if (unused.length > 0) await cloud.removeFiles([...new Set(unused)]);
    await store.write((tx) => markAsInCloud(tx, step));
  }
  return steps.length > 0;
}
