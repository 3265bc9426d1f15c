import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { COLUMN_WIDTH, GAP, GUTTER } from '@/constants/theme';
import { albumPieceIds } from '@/core/library/albums';
import { browse, EVERYTHING, idsIn, type Query } from '@/core/library/browse';
import type { Artwork } from '@/core/storage/records';
import type { Snapshot } from '@/core/storage/snapshot';
import { usePegline, useRecords } from '@/hooks/pegline';

import { Leave } from '../library/leave';
import { ArtPager } from './art-pager';
import { ArtworkFields } from './artwork-fields';
import { ArtworkLabel } from './artwork-label';
import { ArtworkTools, DeleteButton } from './artwork-tools';
import { showFullScreen } from './full-screen';

/** Swiping follows the album, or the Library's query, that the piece was opened from. */
type Params = { id: string; albumId?: string; query?: Query };

function neighbours(records: Snapshot, { id, albumId, query = EVERYTHING }: Params): string[] {
  const ids = albumId ? albumPieceIds(records, albumId) : idsIn(browse(query)(records));
  return ids.includes(id) ? ids : [id];
}

interface DetailProps {
  artwork: Artwork;
  ids: string[];
  onShow(id: string): void;
}

function Detail({ artwork, ids, onShow }: DetailProps): ReactNode {
  const width = Math.min(useContentWidth() + 2 * GUTTER, COLUMN_WIDTH);
  const height = Math.min(width * 1.15, useWindowDimensions().height * 0.5);

  const { hasUnsaved, mayLeave, onUnsaved } = useUnsavedGuard();
  const turnTo = async (id: string): Promise<boolean> => {
    const free = await mayLeave();
    if (free) onShow(id);
    return free;
  };
  const enlarge = (): void =>
    void showFullScreen({ firstId: artwork.id, ids: hasUnsaved ? [artwork.id] : ids, onShow });

  return (
    <Screen title={artwork.title || 'Untitled'} untitled actions={<DeleteButton id={artwork.id} />}>
      <View style={styles.wall}>
        <ArtPager
          artwork={artwork}
          ids={ids}
          stage={{ width, height }}
          margin={12}
          onTurnTo={turnTo}
          onTap={enlarge}
          corner={<IconButton icon="expand-outline" label="Full screen" onPress={enlarge} />}
        />
      </View>
      <ArtworkLabel key={`label ${artwork.id}`} artwork={artwork} onUnsaved={onUnsaved} />
      <ArtworkTools artwork={artwork} />
      <ArtworkFields key={artwork.id} artwork={artwork} onUnsaved={onUnsaved} />
    </Screen>
  );
}

export function ArtworkScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const { store } = usePegline();
  const [id, setId] = useState(params.id);
  // Fixed on opening, so that an edit never moves a piece away while it is being looked at.
  const [opened] = useState(() => neighbours(store.getState(), params));
  const artworks = useRecords((records) => records.artworks);
  const isLeft = (each: string): boolean => artworks.has(each);
  // A deleted piece gives way to the next, and is shown again if that is undone.
  const place = opened.indexOf(id);
  const artwork = artworks.get(
    opened.slice(place).find(isLeft) ?? opened.slice(0, place).findLast(isLeft) ?? '',
  );
  return artwork ? <Detail artwork={artwork} ids={opened.filter(isLeft)} onShow={setId} /> : <Leave />;
}

const styles = StyleSheet.create({
  wall: { marginHorizontal: -GUTTER, marginTop: -8, marginBottom: -GAP },
});
