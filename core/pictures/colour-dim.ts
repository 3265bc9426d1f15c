import type { Picture } from '../storage/local-records';
import type { Storage } from '../storage/storage';

const verdicts = new WeakMap<Picture, Promise<boolean>>();

/** Those of these pieces that are As shot, and that Auto would make clearly brighter or whiter. */
export async function dimPieces({ services, store }: Storage, ids: string[]): Promise<string[]> {
  const dim: string[] = [];
  for (const id of ids) {
    const { artworks, pictures } = store.getState();
    const picture = pictures.get(id);
    if (!picture || artworks.get(id)?.colour !== 'asShot') continue;
    const { files, pixels } = services;
    const verdict =
      verdicts.get(picture) ??
      files
        .read(picture.thumbPath)
        .then((thumb) => pixels.run('looksDim', { thumb }))
        // A damaged thumbnail is repaired where it is shown, and then has a new record.
        .catch(() => false);
    verdicts.set(picture, verdict);
    if (await verdict) dim.push(id);
  }
  return dim;
}
