import { withDeadline } from '../../base/deadline';
import { unreachable } from '../../services/sync-store';
import type { CloudKit } from './native';

/** CloudKit reports no progress here, so a file gets the time that it needs on a slow connection. */
const ALLOWED_MS = { call: 45_000, perRecord: 100, perFile: 90_000 };

/** The module, with each call given up on when its time is up or when `currentSignal()` aborts. */
export function withDeadlines(cloudKit: CloudKit, currentSignal: () => AbortSignal | undefined): CloudKit {
  function inTime<Result>(
    call: () => Promise<Result>,
    records: { fileUri?: string }[] = [],
  ): Promise<Result> {
    const files = records.filter(({ fileUri }) => fileUri);
    const ms = ALLOWED_MS.call + records.length * ALLOWED_MS.perRecord + files.length * ALLOWED_MS.perFile;
    return withDeadline({ ms, late: unreachable, signal: currentSignal() }, call);
  }
  return {
    accountStatus: () => inTime(() => cloudKit.accountStatus()),
    userName: () => inTime(() => cloudKit.userName()),
    createZone: () => inTime(() => cloudKit.createZone()),
    fetchChanges: (token) => inTime(() => cloudKit.fetchChanges(token)),
    fetchRecords: (requests, withFiles) => inTime(() => cloudKit.fetchRecords(requests, withFiles), requests),
    saveRecords: (records) => inTime(() => cloudKit.saveRecords(records), records),
  };
}
