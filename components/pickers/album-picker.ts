import { listAlbums } from '@/core/library/albums';
import type { Pegline } from '@/core/pegline';

import { choose } from '../ui/dialogs';
import { openAlbumForm } from './album-form';

const NEW = 'new';

/** Resolves with an album's id, null for "No album", or undefined if the user backs out. */
export async function pickAlbum(
  pegline: Pegline,
  current?: string | null,
): Promise<string | null | undefined> {
  const choice = await choose<string | null>('Which album?', [
    { value: NEW, label: 'New album', icon: 'add' },
    { value: null, label: 'No album', selected: current === null },
    ...listAlbums(pegline.store.getState()).map(({ id, name }) => ({
      value: id,
      label: name,
      selected: id === current,
    })),
  ]);
  return choice === NEW ? openAlbumForm(pegline) : choice;
}
