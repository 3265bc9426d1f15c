import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { CollectionTab } from '@/components/collection-tab';
import { openAlbumForm } from '@/components/pickers/album-form';
import { useAction } from '@/components/use-action';
import { ADD_BUTTON_CLEARANCE, GAP, GUTTER } from '@/constants/theme';
import { listAlbums } from '@/core/library/albums';
import { usePegline, useRecords } from '@/hooks/pegline';

import { AlbumCard } from './album-card';

export function AlbumsScreen(): ReactNode {
  const pegline = usePegline();
  const albums = useRecords(listAlbums);
  const { run } = useAction();
  const { fontScale } = useWindowDimensions();
  const room = useContentWidth() + GAP;
  const columns = Math.max(fontScale > 1.4 ? 1 : 2, Math.floor(room / (220 * fontScale)));
  const create = (): void => run(() => openAlbumForm(pegline));

  return (
    <CollectionTab
      noun="album"
      count={albums.length}
      invitation="Gather pieces by child, year or theme. Any album can become a book."
      onCreate={create}
    >
      <FlatList
        data={chunk(albums, columns)}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((album) => (
              <AlbumCard key={album.id} album={album} width={room / columns - GAP} />
            ))}
          </View>
        )}
      />
    </CollectionTab>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
});
