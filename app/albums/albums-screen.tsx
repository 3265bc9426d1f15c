import type { ReactNode } from 'react';

import { openAlbumForm } from '@/components/pickers/album-form';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { listAlbums } from '@/core/library/albums';
import { usePegline, useRecords } from '@/hooks/pegline';

export function AlbumsScreen(): ReactNode {
  const pegline = usePegline();
  const albums = useRecords(listAlbums);
  const { run } = useAction();
  return (
    <Screen
      tab
      title="Albums"
      actions={
        <IconButton
          icon="add"
          ground="inset"
          label="New album"
          onPress={() => run(() => openAlbumForm(pegline))}
        />
      }
    >
      {albums.map((album) => (
        <Row
          key={album.id}
          icon="albums-outline"
          label={album.name}
          onPress={() => run(() => openAlbumForm(pegline, album))}
        />
      ))}
    </Screen>
  );
}
