import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { singleSpaced } from '../base/words';
import { numberTwinAlbums } from '../library/album-names';
import { fold } from '../library/fold';
import { isUntouchedRecovery } from '../library/recovered';
import type { Child } from '../storage/records';
import { filesOf } from '../storage/relations';
import { isLive } from '../storage/tables';
import type { Transaction } from '../storage/transaction';

const nameKey = ({ name }: Child): string => singleSpaced(fold(name));

const areTwins = (a: Child, b: Child): boolean =>
  nameKey(a) === nameKey(b) && (a.birthYear === null || b.birthYear === null || a.birthYear === b.birthYear);

/** A child who arrives, and one of that name who was entered here, are one child. The older record stays. */
function joinTwinChildren(tx: Transaction, arrivedIds: Set<string>): void {
  for (const id of arrivedIds) {
    const arrival = tx.before.children.has(id) ? undefined : tx.get('children', id);
    const twin =
      arrival && tx.all('children').find((own) => !arrivedIds.has(own.id) && areTwins(own, arrival));
    if (!arrival || !twin) continue;
    const [kept, spare] = sortBy([arrival, twin], 'createdAt', 'id');
    tx.update('children', kept.id, { birthYear: kept.birthYear ?? spare.birthYear });
    tx.purge('children', spare.id, { replacedBy: kept.id });
  }
}

/** What was recovered from a bare file gives way to the file's real record, unless the user has worked on it since. */
function dropRecoveredTwins(tx: Transaction): void {
  for (const table of ['voiceNotes', 'artworks'] as const) {
    const arrived = [...(tx.changes[table]?.values() ?? [])].flatMap((row) => row ?? []);
    const files = new Set(arrived.filter((row) => !isUntouchedRecovery(row)).flatMap(filesOf));
    if (files.size === 0) continue;
    for (const record of tx.before[table].values()) {
      if (!isUntouchedRecovery(record) || !files.has(filesOf(record)[0])) continue;
      const isBare = tx.dependants(table, record.id).every((dependant) => dependant.table === 'pictures');
      if (isBare && isUntouchedRecovery(tx.row(table, record.id))) tx.purge(table, record.id);
    }
  }
}

/** Of a piece's notes the latest plays, and the others wait in Recently Deleted. */
function keepLatestNotes(tx: Transaction): void {
  for (const notes of Object.values(groupBy(tx.allStored('voiceNotes').filter(isLive), 'artworkId'))) {
    const [latest, ...earlier] = sortBy(notes, 'createdAt', 'id').reverse();
    for (const { id } of earlier) tx.repair('voiceNotes', id, 'replaced', { deletedAt: latest.createdAt });
  }
}

/** Settles what record-by-record merging can leave behind. */
export function mend(tx: Transaction, arrivedChildIds: Set<string>): void {
  joinTwinChildren(tx, arrivedChildIds);
  dropRecoveredTwins(tx);
  keepLatestNotes(tx);
  numberTwinAlbums(tx);
}
