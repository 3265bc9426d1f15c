import { useState, type ReactNode } from 'react';

import { openAlbumForm } from '@/components/pickers/album-form';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/dialogs';
import { present } from '@/components/ui/overlays';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { ToolProps } from '@/components/ui/tools';
import { useAction, useReportError } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { counted, quoted } from '@/core/base/words';
import { listAlbums } from '@/core/library/albums';
import { editArtworks } from '@/core/library/artworks';
import { addPieces, ALBUM, removePieces } from '@/core/library/collections';
import { describeLoss } from '@/core/library/loss';
import type { Pegline } from '@/core/pegline';
import type { Album } from '@/core/storage/records';
import { itemId } from '@/core/storage/relations';
import { usePegline, useRecords } from '@/hooks/pegline';

function AlbumRow({ album, ids }: { album: Album; ids: string[] }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const offerUndo = useUndo();
  const outside = useRecords(({ albumItems }) => ids.filter((id) => !albumItems.has(itemId(album.id, id))));
  // Unticking takes back only what ticking put in.
  const [added, setAdded] = useState(ids);
  const held = ids.length - outside.length;
  const all = outside.length === 0;
  const toggle = async (): Promise<void> => {
    if (all)
      return offerUndo(
        `Removed from ${quoted(album.name)}`,
        await removePieces(pegline, ALBUM, album.id, added),
      );
    setAdded(outside);
    await addPieces(pegline, ALBUM, album.id, outside);
  };
  return (
    <Row
      role="checkbox"
      label={album.name}
      detail={held > 0 && !all ? `Has ${held} of these` : undefined}
      checked={all}
      onPress={() => toggle().catch(reportError)}
    />
  );
}

function AlbumsSheet({ ids, close }: { ids: string[]; close(): void }): ReactNode {
  const pegline = usePegline();
  const albums = useRecords(listAlbums);
  const { run } = useAction();
  const addToNew = async (): Promise<void> => {
    const albumId = await openAlbumForm(pegline);
    if (albumId) await addPieces(pegline, ALBUM, albumId, ids);
  };
  return (
    <Sheet title="Which albums?" onClose={close} footer={<Button label="Done" onPress={close} />}>
      <Row label="New album" icon="add" onPress={() => run(addToNew)} />
      {albums.map((album) => (
        <AlbumRow key={album.id} album={album} ids={ids} />
      ))}
    </Sheet>
  );
}

/** A checklist of albums, each tick of which puts the pieces in or takes them out. */
export const editAlbumsOf = (ids: string[]): Promise<unknown> =>
  present((close) => <AlbumsSheet ids={ids} close={close} />);

export const confirmDeletion = ({ store }: Pegline, ids: string[], hidden: number = 0): Promise<boolean> =>
  confirm({
    title: `Delete ${ids.length === 1 ? 'this piece' : counted(ids.length, 'piece')}?`,
    message: `${hidden > 0 ? `${counted(hidden, 'is', 'are')} hidden by your search or filters. ` : ''}${describeLoss(store.getState(), ids)}`,
    confirmLabel: 'Delete',
    danger: true,
  });

/** Makes them all favourites, or none if they all are. */
export function useFavouriteTool(ids: string[]): ToolProps {
  const pegline = usePegline();
  const reportError = useReportError();
  const checked = useRecords(
    ({ artworks }) => ids.length > 0 && ids.every((id) => artworks.get(id)?.favourite),
  );
  return {
    label: 'Favourite',
    icon: checked ? 'heart' : 'heart-outline',
    color: checked ? 'danger' : 'accent',
    checked,
    onPress: () => editArtworks(pegline, ids, { favourite: !checked }).catch(reportError),
  };
}
