import type { Storage } from '../storage/storage';
import { keyOf, unlessPurged, type RecordEntry, type Records } from '../storage/tables';
import type { Transaction } from '../storage/transaction';

export const DAYS_KEPT = 30;

const DAY = 24 * 60 * 60 * 1000;
/** A longer step of the clock, either way, is taken for a wrong date and counts for nothing. */
const LONGEST_STEP = 45 * DAY;
const CLOCK = 'clock';

type Clock = Records['clock'];

/**
 * The time that this device has seen pass. A record's own `deletedAt` is no guide, since another clock wrote it.
 * Setting the clock back undoes what setting it forward counted, and no stretch of time counts twice.
 */
function advanced(clock: Clock | undefined, now: number): Clock {
  const { counted = 0, lastSeen = now, latestSeen = now } = clock ?? {};
  if (Math.abs(now - lastSeen) > LONGEST_STEP) return { id: CLOCK, counted, lastSeen: now, latestSeen: now };
  const step = now < lastSeen ? now - lastSeen : Math.max(0, now - latestSeen);
  return { id: CLOCK, counted: counted + step, lastSeen: now, latestSeen: Math.max(now, latestSeen) };
}

/** Starts the countdown of each of these that has none yet, and returns the time counted so far. */
export function startCountdowns(tx: Transaction, entries: Iterable<RecordEntry>): number {
  const clock = advanced(tx.get('clock', CLOCK), tx.now);
  tx.place('clock', clock);
  for (const entry of entries) {
    const { deletedAt } = entry.record;
    if (deletedAt !== null && tx.get('countdowns', keyOf(entry))?.deletion !== deletedAt)
      tx.put('countdowns', keyOf(entry), { deletion: deletedAt, since: clock.counted, dueSince: null });
  }
  return clock.counted;
}

/** Purges what was found to be due a day ago or more, and still is. So no single reading of the clock purges anything. */
export function purgeExpired({ store }: Storage): Promise<void> {
  return store.write((tx) => {
    const counted = startCountdowns(tx, tx.before.deleted.values());
    for (const { id, since, dueSince } of tx.all('countdowns')) {
      const entry = tx.before.deleted.get(id);
      const isDue = counted - since >= DAYS_KEPT * DAY;
      if (entry && !(isDue && counted - (dueSince ?? counted) >= DAY)) {
        tx.update('countdowns', id, { dueSince: isDue ? (dueSince ?? counted) : null });
        continue;
      }
      if (entry) tx.purge(entry.table, entry.record.id);
      tx.remove('countdowns', id);
    }
  });
}

/** From 30 down to 0, on its last day. */
export function daysLeft({ store: { rows }, services }: Storage, entry: RecordEntry): number {
  const countdown = unlessPurged(rows.countdowns.get(keyOf(entry)));
  if (countdown?.deletion !== entry.record.deletedAt) return DAYS_KEPT;
  const waited = advanced(unlessPurged(rows.clock.get(CLOCK)), services.now()).counted - countdown.since;
  return Math.min(DAYS_KEPT, Math.max(0, DAYS_KEPT - Math.floor(waited / DAY)));
}
