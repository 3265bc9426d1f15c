import { UserError } from '../errors';
import type { MadeOn } from '../library/made-on';
import type { Finding } from '../scanning/finder/find-sheet';
import type { CoreServices } from '../services';
import { ORIGINAL_LONG_SIDE } from './jobs';
import type { Jpeg } from './skia';

/** A file that can never become a picture. The message names it and the cause. */
export class UnreadablePhotoError extends UserError {}

export interface DevelopedPhoto {
  original: Jpeg;
  finding: Finding;
  takenOn: MadeOn | null;
}

export async function developPhoto(
  { decoder, pixels }: Pick<CoreServices, 'files' | 'decoder' | 'pixels'>,
  { path, name }: { path: string; name: string },
): Promise<DevelopedPhoto> {
  const photo = await decoder.decode(path, { longSide: ORIGINAL_LONG_SIDE, keepTransparency: true });
  const developed = await pixels.run('develop', photo).catch(() => {
    throw new UnreadablePhotoError(`“${name}” isn’t a picture that Pegline can read.`);
  });
  return { ...developed, takenOn: null };
}
