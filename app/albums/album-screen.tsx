import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelection } from '@/components/art/selection';
import { openAlbumForm } from '@/components/pickers/album-form';
import { pickArtworks } from '@/components/pickers/library-picker';
import { Button, IconButton } from '@/components/ui/button';
import { choose, confirm, type Option } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { Toolbar, type ToolProps } from '@/components/ui/tools';
import { useAction, useReportError } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { GAP } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { albumPieceIds, setAlbumCover } from '@/core/library/albums';
import { browse, EVERYTHING } from '@/core/library/browse';
import { childOf } from '@/core/library/captions';
import { addPieces, ALBUM, deleteCollection, movePiece, removePieces } from '@/core/library/collections';
import type { Album } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useMakeBook } from '../books/use-make-book';
import { Leave } from '../library/leave';
import { SelectionButtons, SelectionTools } from '../library/selection-tools';
import { SortableGrid } from './sortable-grid';

interface AlbumProps {
  album: Album;
  ids: string[];
}

function AlbumMenu({ album, ids, onSelect }: AlbumProps & { onSelect(): void }): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();

  const chooseCover = async (): Promise<void> => {
    const picked = await pickArtworks({ title: 'Choose a cover', among: ids, single: true });
    if (!picked) return;
    await setAlbumCover(pegline, album.id, picked[0]);
    toast('Cover changed');
  };
  const offerUndo = useUndo();
  const remove = async (): Promise<void> => {
    const question = {
      title: `Delete “${album.name}”?`,
      message: 'Its artwork stays in your Library.',
      confirmLabel: 'Delete',
      danger: true,
    };
    if (await confirm(question)) offerUndo('Album deleted', await deleteCollection(pegline, ALBUM, album.id));
  };
  const withPieces: Option<() => unknown>[] = [
    {
      value: onSelect,
      label: 'Select pieces',
      detail: 'To move, remove or edit them',
      icon: 'checkmark-done',
    },
    { value: chooseCover, label: 'Choose cover', icon: 'image-outline' },
  ];
  const open = async (): Promise<void> => {
    const command = await choose<() => unknown>(album.name, [
      { value: () => openAlbumForm(pegline, album), label: 'Rename or change child', icon: 'create-outline' },
      ...(ids.length > 0 ? withPieces : []),
      { value: remove, label: 'Delete album', icon: 'trash-outline', danger: true },
    ]);
    await command?.();
  };
  return (
    <IconButton icon="ellipsis-horizontal" ground="inset" label="Album options" onPress={() => run(open)} />
  );
}

/** Moving without a drag, and taking pieces out. */
function ArrangeTools({
  album,
  ids,
  ticked,
  onRemoved,
}: AlbumProps & { ticked: string[]; onRemoved(): void }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const from = ticked.length === 1 ? ids.indexOf(ticked[0]) : -1;
  const move = (label: string, icon: ToolProps['icon'], to: number): ToolProps => ({
    label,
    icon,
    instant: true,
    disabled: from < 0 || to === from || !(to in ids),
    onPress: () => movePiece(pegline, ALBUM, album.id, ticked[0], to).catch(reportError),
  });
  const offerUndo = useUndo();
  const remove = async (): Promise<void> => {
    const removal = await removePieces(pegline, ALBUM, album.id, ticked);
    offerUndo(`${counted(ticked.length, 'piece')} removed, and still in your Library`, removal);
    onRemoved();
  };
  return (
    <Toolbar
      tools={[
        move('To start', 'play-skip-back-outline', 0),
        move('Earlier', 'arrow-back', from - 1),
        move('Later', 'arrow-forward', from + 1),
        move('To end', 'play-skip-forward-outline', ids.length - 1),
        {
          label: 'Remove',
          icon: 'remove-circle-outline',
          disabled: ticked.length === 0,
          onPress: () => remove().catch(reportError),
        },
      ]}
    />
  );
}

function OpenAlbum({ album, ids }: AlbumProps): ReactNode {
  const pegline = usePegline();
  const navigation = useNavigation();
  const reportError = useReportError();
  const makeBook = useMakeBook();
  const { run } = useAction();
  const child = useRecords((records) => childOf(records, album));
  const selection = useSelection();
  const ticked = ids.filter((id) => selection.ids.has(id));
  const selecting = selection.active && ids.length > 0;

  const add = async (): Promise<void> => {
    const picked = await pickArtworks({ title: 'Add artwork', exclude: ids });
    if (picked) await addPieces(pegline, ALBUM, album.id, picked);
  };
  const addYear = async (): Promise<void> => {
    const query = { ...EVERYTHING, sort: 'madeOldest', childId: album.childId ?? undefined } as const;
    const years = browse(query)(pegline.store.getState()).map(({ title = '', ids: value }) => ({
      value,
      label: title,
      detail: counted(value.length, 'piece'),
    }));
    if (years.length === 0) return add();
    const picked = await choose(child ? `Which year of ${child.name}’s?` : 'Which year?', years.reverse());
    if (picked) await addPieces(pegline, ALBUM, album.id, picked);
  };
  const footer = selecting ? (
    <>
      <ArrangeTools album={album} ids={ids} ticked={ticked} onRemoved={selection.end} />
      <SelectionTools ids={ticked} onDeleted={selection.end} />
    </>
  ) : (
    <>
      {ids.length > 1 && (
        <Text variant="meta" color="secondary" centred>
          Hold a piece, then drag to move it.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button label="Add artwork" kind="quiet" onPress={() => run(add)} style={styles.button} />
        <Button
          label="Make a book"
          onPress={() => run(() => makeBook(album.name, ids))}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen
      fill
      title={selecting ? 'Select' : album.name}
      subtitle={
        selecting
          ? `${ticked.length} selected`
          : `${child ? `${child.name} · ` : ''}${counted(ids.length, 'piece')}`
      }
      actions={
        selecting ? (
          <SelectionButtons selection={selection} shown={ids} />
        ) : (
          <AlbumMenu album={album} ids={ids} onSelect={selection.begin} />
        )
      }
      footer={ids.length > 0 && footer}
    >
      {ids.length === 0 ? (
        <EmptyState
          scene="album"
          title="Nothing here yet"
          message="Choose pieces from your Library to fill this album."
        >
          <Button label="Add artwork" icon="add" onPress={() => run(add)} />
          <Button label="Add a whole year" kind="plain" onPress={() => run(addYear)} />
        </EmptyState>
      ) : (
        <SortableGrid
          ids={ids}
          selection={selection}
          onPress={(id) => navigation.navigate('Artwork', { id, albumId: album.id })}
          onMove={(id, to) => movePiece(pegline, ALBUM, album.id, id, to).catch(reportError)}
        />
      )}
    </Screen>
  );
}

export function AlbumScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const album = useRecords(({ albums }) => albums.get(id));
  const ids = useRecords((records) => albumPieceIds(records, id));
  return album ? <OpenAlbum album={album} ids={ids} /> : <Leave />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: GAP },
  // Side by side on the narrowest phone too, where stacking would cost the grid a row.
  button: { flex: 1, paddingHorizontal: 8 },
});
