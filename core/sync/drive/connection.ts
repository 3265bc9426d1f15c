import attempt from 'lodash/attempt';
import { z } from 'zod';

import { withDeadline, type Watch } from '../../base/deadline';
import { isOutOfSpace, UserError } from '../../base/errors';
import { CancelledError } from '../../base/work';
import { SyncPause, unreachable, type PauseReason, type SyncStore } from '../../services/sync-store';
import {
  PLAY_STATUS,
  type DriveNetwork,
  type DriveToken,
  type HttpReply,
  type HttpRequest,
  type TokenReply,
} from './native';

/** In milliseconds. */
export interface Patience {
  /** How long a request may go without a sign of life. */
  silence: number;
  /** The wait after a first refusal by a busy Drive. It doubles with each. */
  firstWait: number;
}

const PATIENCE: Patience = { silence: 45_000, firstWait: 1000 };
const TRIES_WHEN_BUSY = 5;
const REST_WHEN_BUSY_MS = 60_000;

const PAUSES: Partial<Record<number, PauseReason>> = {
  [PLAY_STATUS.signInRequired]: 'signedOut',
  [PLAY_STATUS.invalidAccount]: 'signedOut',
  [PLAY_STATUS.resolutionRequired]: 'signedOut',
  [PLAY_STATUS.cancelled]: 'signedOut',
  [PLAY_STATUS.networkError]: 'unreachable',
  [PLAY_STATUS.interrupted]: 'unreachable',
  [PLAY_STATUS.timeout]: 'unreachable',
};

const NO_PLAY_SERVICES =
  'Sync needs Google Play services, which are missing or out of date on this device. Use Backup to move your library.';
const OFFLINE = 'Google Drive can’t be reached. Try again when you’re online.';

const errorSchema = z.object({
  error: z.object({ message: z.string(), errors: z.array(z.object({ reason: z.string() })).default([]) }),
});
const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

function tokenIn(reply: TokenReply): string {
  if ('token' in reply) return reply.token;
  const reason = PAUSES[reply.code];
  if (reason) throw new SyncPause(reason);
  throw reply.code === PLAY_STATUS.apiNotConnected
    ? new UserError(NO_PLAY_SERVICES)
    : new Error(reply.message);
}

/** What may put a refusal right. Throws where nothing here can. */
function remedyFor({ status, body, headers }: HttpReply): 'newToken' | 'wait' {
  const error = errorSchema.safeParse(attempt(JSON.parse, body)).data?.error;
  const reason = error?.errors[0]?.reason ?? '';
  if (status === 401 || reason === 'insufficientPermissions') return 'newToken';
  if (reason === 'storageQuotaExceeded') throw new SyncPause('quota');
  // On a phone, a refused download comes without its reason.
  const isLimited = status === 403 && (!error || reason.endsWith('LimitExceeded'));
  if (!isLimited && status !== 408 && status !== 429 && status < 500)
    throw new Error(error?.message ?? `Google Drive answered ${status}.`);
  const seconds = Number(headers['retry-after']);
  if (seconds > 0) throw new SyncPause('busy', seconds * 1000);
  return 'wait';
}

/** The way to Drive: tokens, deadlines and second tries. It is shut except during a run of sync. */
export interface Connection extends Required<Pick<SyncStore, 'connect' | 'askConsent' | 'status'>> {
  /** Resolves with a success, or with one of the `expected` statuses. */
  request(request: HttpRequest, ...expected: number[]): Promise<HttpReply>;
  url(path: string, query?: Record<string, string>): string;
}

export function createConnection(
  auth: DriveToken,
  network: DriveNetwork,
  patience: Patience = PATIENCE,
): Connection {
  let run: { signal: AbortSignal; token?: string; owner?: { account: string; token: string } } | undefined;

  function currentRun(): NonNullable<typeof run> {
    if (!run) throw new CancelledError();
    return run;
  }

  const inTime = <Result>(work: (watch: Watch) => Promise<Result>): Promise<Result> =>
    withDeadline({ ms: patience.silence, late: unreachable, signal: currentRun().signal }, work);

  const anyToken = async (): Promise<string> =>
    (currentRun().token ??= tokenIn(await inTime(() => auth.getToken(false))));

  const send = (request: HttpRequest, token: string): Promise<HttpReply> =>
    inTime((watch) =>
      network
        .send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } }, watch)
        .catch((error: unknown) => Promise.reject(isOutOfSpace(error) ? error : unreachable())),
    );

  async function insist(
    request: HttpRequest,
    getToken: () => Promise<string>,
    expected: number[] = [],
  ): Promise<HttpReply & { token: string }> {
    let [waits, isRenewed] = [0, false];
    for (;;) {
      const token = await getToken();
      const reply = await send(request, token);
      if (reply.status < 300 || expected.includes(reply.status)) return { ...reply, token };
      if (remedyFor(reply) === 'newToken') {
        await inTime(() => auth.clearToken(token));
        if (currentRun().token === token) currentRun().token = undefined;
        if (isRenewed) throw new SyncPause('signedOut');
        isRenewed = true;
      } else {
        const wait = patience.firstWait * (2 ** waits + Math.random());
        if (++waits === TRIES_WHEN_BUSY) throw new SyncPause('busy', REST_WHEN_BUSY_MS);
        await inTime(() => new Promise((resolve) => setTimeout(resolve, wait)));
      }
    }
  }

  const url: Connection['url'] = (path, query) =>
    network.origin + path + (query ? `?${new URLSearchParams(query)}` : '');

  /** A renewed token may be another account's, so nothing is sent with one until Drive has said whose it is. */
  async function owner(): Promise<{ account: string; token: string }> {
    const known = currentRun().owner;
    if (known?.token === (await anyToken())) return known;
    const about = url('/drive/v3/about', { fields: 'user(permissionId)' });
    const { body, token } = await insist({ method: 'GET', url: about }, anyToken);
    const account = aboutSchema.parse(JSON.parse(body)).user.permissionId;
    if (known && known.account !== account) throw new SyncPause('accountChanged');
    return (currentRun().owner = { account, token });
  }

  return {
    url,
    connect: (signal) => void (run = { signal }),
    status: async () => ({ account: (await owner()).account }),
    request: (request, ...expected) => insist(request, async () => (await owner()).token, expected),
    async askConsent() {
      // Only the owner may take long, so Play services must first show that it answers at all.
      const silent = await withDeadline({ ms: patience.silence, late: () => new UserError(OFFLINE) }, () =>
        auth.getToken(false),
      );
      const pauseIn = (reply: TokenReply): PauseReason | undefined =>
        'code' in reply ? PAUSES[reply.code] : undefined;
      const reply = pauseIn(silent) === 'signedOut' ? await auth.getToken(true) : silent;
      if (pauseIn(reply) === 'unreachable') throw new UserError(OFFLINE);
      return pauseIn(reply) !== 'signedOut' && !!tokenIn(reply);
    },
  };
}
