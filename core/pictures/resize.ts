import { isWholeJpeg, jpegFrame } from '../pixels/jpeg';
import { UNDECODABLE, type Jpeg } from '../pixels/skia';
import type { CoreServices } from '../services';

function measured(bytes: Uint8Array): Jpeg {
  const frame = isWholeJpeg(bytes) && jpegFrame(bytes);
  if (!frame) throw new Error(UNDECODABLE);
  return { bytes, width: frame.width, height: frame.height };
}

/**
 * A stored picture with its long side at most `longSide`: the file itself if that is small enough. Throws if the
 * file is missing or cut off, which `pictureMaker.repair` mends.
 */
export async function resizePicture(
  { files, decoder, pixels }: Pick<CoreServices, 'files' | 'decoder' | 'pixels'>,
  path: string,
  { longSide }: { longSide: number },
): Promise<Jpeg> {
  const fits = ({ width, height }: Jpeg): boolean => Math.max(width, height) <= longSide;
  const stored = measured(await files.read(path));
  if (fits(stored)) return stored;
  const bounded = measured(await decoder.decode(path, { longSide, keepTransparency: false }));
  // A decoder takes the bound as a hint.
  return fits(bounded) ? bounded : pixels.run('resize', { picture: stored.bytes, longSide });
}
