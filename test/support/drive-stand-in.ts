import { once } from 'node:events';
import { createServer, request as httpRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { SyncStore } from '@/core/services/sync-store';
import type { DriveNetwork, DriveToken } from '@/core/sync/drive/native';
import { createDriveStore } from '@/core/sync/drive/store';

import { HiddenFolder } from './drive-folder-stand-in';
import { filesOnDisk, type DeviceFiles } from './memory-sync-store';

interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: object;
}

/** `hang` never answers, `stall` and `cut` stop halfway through, and `forget` does the work but reports a 503. */
type Trouble = Answer | 'hang' | 'stall' | 'cut' | 'forget';

export interface DriveServer {
  /** Null when the phone has no Google account. */
  user: string | null;
  consent: 'given' | 'willGive' | 'willDecline';
  online: boolean;
  full: boolean;
  pageSize: number;
  /** How many requests a token is good for. */
  tokenLife: number;
  /** How many listings miss a change to the file of this name. */
  lag(name: string): number;
  /** Sees each request, as `METHOD /path?query`, and may spoil it. */
  trouble(request: string): Trouble | undefined;
  folder(user?: string): HiddenFolder;
  requests: number;
  uploads: number;
  downloads: number;
}

export interface DriveStandIn {
  server: DriveServer;
  auth: DriveToken;
  network: DriveNetwork;
  /** A store for one device, which backs off in milliseconds. */
  newStore(silence?: number): SyncStore;
  close(): void;
}

export const refusal = (status: number, reason: string, headers?: Answer['headers']): Answer => ({
  status,
  headers,
  body: { error: { code: status, message: `Drive says ${reason}`, errors: [{ domain: 'global', reason }] } },
});

async function contentOf(message: IncomingMessage): Promise<Buffer> {
  const parts: Buffer[] = [];
  for await (const part of message) parts.push(part as Buffer);
  return Buffer.concat(parts);
}

/** The part of Drive's v3 API that reaches an app's hidden folder, as Google documents it. */
function createApi(server: DriveServer): (user: string, method: string, url: URL, content: Buffer) => Answer {
  let serial = 0;
  const uploads = new Map<string, { id: string; name: string }>();
  const pages = new Map<string, object[]>();

  function list(folder: HiddenFolder, query: Record<string, string>): Answer {
    const names = query.q?.split(' or ').map((term) => /^name = '((?:[^'\\]|\\.)*)'$/.exec(term)?.[1] ?? '');
    if (query.spaces !== 'appDataFolder') return refusal(403, 'insufficientScopes');
    if (names?.includes('') || Number(query.pageSize) > 1000) return refusal(400, 'invalid');
    const all = pages.get(query.pageToken) ?? folder.list(names);
    pages.delete(query.pageToken);
    const files = all.splice(0, Math.min(server.pageSize, Number(query.pageSize ?? 100)));
    if (all.length === 0 || !query.fields.includes('nextPageToken')) return { body: { files } };
    pages.set(`page+${++serial}=`, all);
    return { body: { files, nextPageToken: `page+${serial}=` } };
  }

  return (user, method, url, content) => {
    const [folder, query] = [server.folder(user), Object.fromEntries(url.searchParams)];
    switch (`${method} ${url.pathname}`) {
      case 'GET /drive/v3/about':
        return query.fields ? { body: { user: { permissionId: user } } } : refusal(400, 'required');
      case 'GET /drive/v3/files':
        return list(folder, query);
      case 'GET /drive/v3/files/generateIds':
        return {
          body: { ids: Array.from({ length: +query.count }, () => `${user}-${query.space}-${++serial}`) },
        };
      case 'POST /upload/drive/v3/files': {
        const file = JSON.parse(String(content)) as { id: string; name: string; parents?: string[] };
        if (file.parents?.join() !== 'appDataFolder') return refusal(403, 'insufficientFilePermissions');
        if (query.uploadType !== 'resumable') return refusal(400, 'badRequest');
        if (!file.id.startsWith(`${user}-appDataFolder-`)) return refusal(400, 'fileIdNotUsable');
        uploads.set(String(++serial), file);
        return { headers: { Location: `${url.href}&upload_id=${serial}` } };
      }
      case 'PUT /upload/drive/v3/files': {
        const file = uploads.get(query.upload_id);
        if (!file) return refusal(404, 'notFound');
        if (folder.files.has(file.id)) return refusal(409, 'fileIdInUse');
        if (server.full) return refusal(403, 'storageQuotaExceeded');
        folder.add({ id: file.id, name: file.name, content }, server.lag(file.name));
        if (file.name.startsWith('file.')) server.uploads++;
        return { body: { id: file.id } };
      }
    }
    const file = folder.files.get(url.pathname.replace('/drive/v3/files/', ''));
    if (!file) return refusal(404, 'notFound');
    if (method === 'DELETE') {
      folder.remove(file, server.lag(file.name));
      return { status: 204 };
    }
    // Drive does let a file be changed, but Pegline must never ask it to.
    if (method !== 'GET') return refusal(405, 'methodNotAllowed');
    if (query.alt !== 'media') return { body: { id: file.id } };
    if (file.name.startsWith('file.')) server.downloads++;
    return { body: file.content };
  };
}

/** A device's connection, which reaches the stand-in and nothing else. */
const createNetwork = (origin: string, files: DeviceFiles): DriveNetwork => ({
  origin,
  async send(request, { signal }) {
    const { url, method, headers } = request;
    if (new URL(url).origin !== origin) throw new Error(`${url} is not the stand-in.`);
    const body =
      'fromFile' in request ? await files.read(request.fromFile) : 'body' in request ? request.body : '';
    const reply = await new Promise<IncomingMessage>((resolve, reject) =>
      httpRequest(url, { method, headers, signal }, resolve).on('error', reject).end(body),
    );
    const [status, content] = [reply.statusCode ?? 0, await contentOf(reply)];
    if (!('toFile' in request))
      return { status, headers: reply.headers as Record<string, string>, body: String(content) };
    // As on a phone, a download tells only its status.
    if (status < 300) await files.write(request.toFile, content);
    return { status, headers: {}, body: '' };
  },
});

/** Google Drive as an HTTP server on loopback, with Play services' tokens. `server` sets the conditions. */
export async function startDriveStandIn(files: DeviceFiles = filesOnDisk): Promise<DriveStandIn> {
  const folders: Record<string, HiddenFolder> = {};
  const server: DriveServer = {
    ...{ user: 'owner', consent: 'given', online: true, full: false, pageSize: 460, tokenLife: Infinity },
    ...{ lag: () => 0, trouble: () => undefined, requests: 0, uploads: 0, downloads: 0 },
    folder: (user = 'owner') => (folders[user] ??= new HiddenFolder()),
  };
  const api = createApi(server);
  const tokens = new Map<string, { user: string; uses: number }>();
  let cached: string | undefined;

  // The codes are Google's, written out so that a slip in the app's own table shows.
  const auth: DriveToken = {
    async getToken(mayAsk) {
      if (!server.user) return { code: 4, message: 'SIGN_IN_REQUIRED' };
      // The phone hands out the token that it has, even one that has expired or been revoked.
      if (cached && tokens.get(cached)?.user === server.user) return { token: cached };
      if (!server.online) return { code: 7, message: 'NETWORK_ERROR' };
      if (server.consent !== 'given' && !mayAsk) return { code: 6, message: 'RESOLUTION_REQUIRED' };
      if (server.consent === 'willDecline') return { code: 16, message: 'CANCELED' };
      server.consent = 'given';
      tokens.set((cached = `token-${tokens.size}`), { user: server.user, uses: 0 });
      return { token: cached };
    },
    async clearToken(token) {
      if (cached === token) cached = undefined;
    },
  };

  const http = createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    const content = await contentOf(request).catch(() => null);
    if (!content || !server.online) return void response.destroy();
    server.requests++;
    const trouble = server.trouble(`${method} ${url}`);
    if (trouble === 'hang') return;
    function answer(): Answer {
      const token = tokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
      if (!token || token.uses++ >= server.tokenLife || server.consent !== 'given')
        return refusal(401, 'authError');
      if (typeof trouble === 'object') return trouble;
      const served = api(token.user, method, new URL(url, origin), content as Buffer);
      return trouble === 'forget' ? refusal(503, 'backendError') : served;
    }
    const { status = 200, headers: replyHeaders, body } = answer();
    const bytes = body instanceof Buffer ? body : Buffer.from(JSON.stringify(body) ?? '');
    response.writeHead(status, { ...replyHeaders, 'Content-Length': bytes.length });
    if (trouble !== 'stall' && trouble !== 'cut') response.end(bytes);
    else response.write(bytes.subarray(0, bytes.length >> 1), () => trouble === 'cut' && response.destroy());
  });
  // A slow machine must not meet a connection just as it is closed for being idle.
  http.keepAliveTimeout = 0;
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const network = createNetwork(origin, files);

  return {
    server,
    auth,
    network,
    newStore: (silence = 60_000) => createDriveStore(auth, network, { silence, firstWait: 1 }),
    close: () => http.close().closeAllConnections(),
  };
}
