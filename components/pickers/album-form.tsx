import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { albumRule, createAlbum, listAlbums, updateAlbum } from '@/core/library/albums';
import type { Pegline } from '@/core/pegline';
import { requireRoom } from '@/core/pro/limits';
import type { Album } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';

import { Chips } from '../ui/chip';
import { FormSheet } from '../ui/dialogs';
import { FormField } from '../ui/field';
import { present, type Close } from '../ui/overlays';
import { Text } from '../ui/text';
import { useAction } from '../use-action';
import { ChildPicker } from './child-picker';

function AlbumSheet({ album, close }: { album?: Album; close: Close<string> }): ReactNode {
  const pegline = usePegline();
  const albums = useRecords(listAlbums);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(albumRule(albums, album?.id)),
    defaultValues: { name: album?.name ?? '', childId: album?.childId ?? null },
  });
  const {
    field: { value, onChange },
  } = useController({ control, name: 'childId' });
  const { run, busy } = useAction();
  const save = handleSubmit(async (input) => {
    if (album) await updateAlbum(pegline, album.id, input);
    close((album ?? (await createAlbum(pegline, input))).id);
  });
  return (
    <FormSheet
      title={album ? 'Edit album' : 'New album'}
      submitLabel={album ? 'Save' : 'Create'}
      dirty={formState.isDirty}
      busy={busy}
      onSubmit={() => run(save)}
      onClose={close}
    >
      <FormField control={control} name="name" label="Album name" autoFocus />
      <Text variant="smallLabel" color="secondary">
        Child (optional)
      </Text>
      <Chips>
        <ChildPicker value={value} onChange={onChange} />
      </Chips>
    </FormSheet>
  );
}

/** Edits an album, or creates one. Resolves with the id, or undefined if the user backs out. */
export async function openAlbumForm(pegline: Pegline, album?: Album): Promise<string | undefined> {
  if (!album) requireRoom(pegline, 'albums');
  return present<string>((close) => <AlbumSheet album={album} close={close} />);
}
