import type { CoreServices } from '../services';
import type { Jpeg } from './skia';

export const isWholeJpeg = (bytes: Uint8Array): boolean =>
  bytes[0] === 0xff &&
  bytes[1] === 0xd8 &&
  bytes[bytes.length - 2] === 0xff &&
  bytes[bytes.length - 1] === 0xd9;

/** A stored picture with its long side at most `longSide`. Never enlarges. */
export async function resizePicture(
  { files, pixels }: Pick<CoreServices, 'files' | 'decoder' | 'pixels'>,
  path: string,
  { longSide }: { longSide: number },
): Promise<Jpeg> {
  return pixels.run('resize', { picture: await files.read(path), longSide });
}
