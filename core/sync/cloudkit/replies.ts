import { SyncPause, type PauseReason } from '../../services/sync-store';
import { CK_ERROR, type Reply } from './native';

const PAUSES: Partial<Record<number, PauseReason>> = {
  [CK_ERROR.notAuthenticated]: 'signedOut',
  [CK_ERROR.managedAccountRestricted]: 'signedOut',
  [CK_ERROR.accountTemporarilyUnavailable]: 'signedOut',
  [CK_ERROR.networkUnavailable]: 'unreachable',
  [CK_ERROR.networkFailure]: 'unreachable',
  [CK_ERROR.serverResponseLost]: 'unreachable',
  [CK_ERROR.serviceUnavailable]: 'busy',
  [CK_ERROR.requestRateLimited]: 'busy',
  [CK_ERROR.zoneBusy]: 'busy',
  [CK_ERROR.serverRecordChanged]: 'busy',
  [CK_ERROR.quotaExceeded]: 'quota',
  [CK_ERROR.zoneNotFound]: 'erased',
  [CK_ERROR.userDeletedZone]: 'erased',
};

/** For a busy cloud that names no time of its own. */
const DEFAULT_WAIT_SECONDS = 10;

export const busy = (seconds: number = DEFAULT_WAIT_SECONDS): SyncPause =>
  new SyncPause('busy', seconds * 1000);

export const failedWith = ({ errors }: Reply<unknown>, ...codes: number[]): boolean =>
  errors.some(({ code }) => codes.includes(code));

/** Throws the reply's error, as a pause where it is one. */
export function valueOf<Value>({ value, errors }: Reply<Value>, harmless?: number): Value {
  const failures = errors.filter(({ code }) => code !== harmless);
  if (value !== undefined && failures.length === 0) return value;
  // When one record spoils a batch, the others only report that the batch failed.
  const cause = failures.find(({ code }) => code !== CK_ERROR.batchRequestFailed) ?? errors[0];
  const reason = PAUSES[cause.code] ?? (cause.retryAfterSeconds ? 'busy' : undefined);
  if (reason === 'busy') throw busy(cause.retryAfterSeconds);
  if (!reason) throw new Error(cause.message);
  // A full or unreachable cloud may name a time too, but the owner can put those right sooner.
  throw new SyncPause(reason);
}
