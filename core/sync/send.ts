import sumBy from 'lodash/sumBy';

import { throwIfCancelled } from '../base/work';
import { fileOf, type Entry } from '../merge/entries';
import { isPurged, keyOf } from '../storage/tables';
import { pack } from './bodies';
import { filesIn, purgedFilesIn, upload } from './files';
import { markAsInCloud, queued, sharedVersion } from './marks';
import { FILES_PER_STEP, requireSameAccount, type Session } from './session';

const RECORDS_PER_STEP = 400;

/** A device that saw only part of a purge would undo it, so what was purged together stays together. */
function inGroups(entries: Entry[]): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const { record } = entry;
    const key = isPurged(record) ? (record.purgedWith ?? record.id) : keyOf(entry);
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups.values()];
}

function inSteps({ storage: { store } }: Session, entries: Entry[]): Entry[][] {
  const weightOf = (entry: Entry): number =>
    fileOf(entry) && sharedVersion(store, entry) === 'none' ? RECORDS_PER_STEP / FILES_PER_STEP : 1;
  const steps: Entry[][] = [];
  let room = 0;
  for (const group of inGroups(entries)) {
    const weight = sumBy(group, weightOf);
    if (weight > room) {
      steps.push([]);
      room = RECORDS_PER_STEP;
    }
    steps[steps.length - 1].push(...group);
    room -= weight;
  }
  return steps;
}

/**
 * Files go up before their records. They also go away before their tombstones, which makes room in a full cloud,
 * and lets a device that still needs one find it gone and send it again. Returns whether there was anything to send.
 */
export async function send(session: Session): Promise<boolean> {
  const { storage, cloud, signal, onProgress } = session;
  const { store } = storage;
  const removed = new Set<string>();
  async function removeFilesOf(entries: Entry[]): Promise<void> {
    const paths = purgedFilesIn(store, entries).flatMap(({ path }) => (removed.has(path) ? [] : path));
    if (paths.length > 0) await cloud.removeFiles(paths);
    for (const path of paths) removed.add(path);
  }

  const steps = inSteps(session, [...queued(store)]);
  await removeFilesOf(steps.flat());
  for (const [index, planned] of steps.entries()) {
    onProgress?.(index, steps.length);
    throwIfCancelled(signal);
    // Read afresh, since pieces may be edited or purged during a long upload.
    const step = planned.map(
      ({ table, record }) => ({ table, record: store.rows[table].get(record.id) }) as Entry,
    );
    await upload(session, filesIn(step));
    await requireSameAccount(session);
    await removeFilesOf(step);
    await cloud.push(step.map((entry) => pack(entry)));
    await store.write((tx) => markAsInCloud(tx, step));
  }
  return steps.length > 0;
}
