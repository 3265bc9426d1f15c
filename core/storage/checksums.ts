import type { CoreServices } from '../services';

const CHECKSUM_BYTES = 16;

/** The first half of the content's SHA-256, in hexadecimal. */
export async function checksumOf(
  { sha256 }: Pick<CoreServices, 'sha256'>,
  bytes: Uint8Array,
): Promise<string> {
  const digest = new Uint8Array(await sha256(bytes), 0, CHECKSUM_BYTES);
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** An original or recording carries its checksum in its name, where it outlasts the database and follows every copy. */
export const withChecksum = (path: string, checksum: string): string =>
  path.replace(/\.\w+$/, (extension) => `--${checksum}${extension}`);

/** Undefined for a picture, and for a file from version 1. */
export const checksumIn = (path: string): string | undefined => /--([0-9a-f]{32})\.\w+$/.exec(path)?.[1];
