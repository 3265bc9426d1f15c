import type { Watch } from '../../base/deadline';

/** The values of Play services' `CommonStatusCodes` that Pegline tells apart. */
export const PLAY_STATUS = {
  signInRequired: 4,
  invalidAccount: 5,
  resolutionRequired: 6,
  networkError: 7,
  interrupted: 14,
  timeout: 15,
  cancelled: 16,
  apiNotConnected: 17,
} as const;

/** `code` is a `CommonStatusCodes` value. */
export type TokenReply = { token: string } | { code: number; message: string };

/** `modules/drive-token`: access to Pegline's hidden folder in the Drive of a Google account on the phone. */
export interface DriveToken {
  /** With `mayAsk`, Google's own consent screen opens if it is needed. */
  getToken(mayAsk: boolean): Promise<TokenReply>;
  /** Drops a token that Drive has refused, which the phone would otherwise hand out again. */
  clearToken(token: string): Promise<void>;
}

export type HttpRequest = { url: string; headers?: Record<string, string> } & (
  | { method: 'GET' | 'POST' | 'PUT' | 'DELETE'; body?: string }
  /** The body is the file at this address on the device. */
  | { method: 'PUT'; fromFile: string }
  /** The body of a successful reply goes to this address on the device. */
  | { method: 'GET'; toFile: string }
);

export interface HttpReply {
  status: number;
  /** By their names in lower case. */
  headers: Record<string, string | undefined>;
  body: string;
}

export interface DriveNetwork {
  origin: string;
  /** Rejects only if no whole reply came. */
  send(request: HttpRequest, watch: Watch): Promise<HttpReply>;
}
