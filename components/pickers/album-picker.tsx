import type { ReactNode } from 'react';

import { listAlbums } from '@/core/library/albums';
import type { Pegline } from '@/core/pegline';
import { usePegline, useRecords } from '@/hooks/pegline';

import { choose } from '../ui/dialogs';
import { openAlbumForm } from './album-form';
import { PickerChip, type PickerProps } from './picker-chip';

const NEW = 'new';

/** Resolves with an album's id, null for "No album", or undefined if the user backs out. */
async function pickAlbum(pegline: Pegline, current?: string | null): Promise<string | null | undefined> {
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

export function AlbumPicker({ value, onChange }: PickerProps<string | null>): ReactNode {
  const pegline = usePegline();
  const name = useRecords(({ albums }) => value && albums.get(value)?.name);
  return (
    <PickerChip
      name="Album"
      label={name ?? 'No album'}
      icon="albums-outline"
      pick={() => pickAlbum(pegline, value)}
      onChange={onChange}
    />
  );
}
