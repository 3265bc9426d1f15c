import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { COLUMN_WIDTH, GUTTER, RADIUS } from '@/constants/theme';
import { albumPieceIds } from '@/core/library/albums';
import { browse, EVERYTHING, idsIn, type Query } from '@/core/library/browse';
import { bylineOf, childOf } from '@/core/library/captions';
import type { Artwork } from '@/core/storage/records';
import type { Snapshot } from '@/core/storage/snapshot';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Leave } from '../library/leave';
import { ArtPager } from './art-pager';
import { ArtworkFields } from './artwork-fields';
import { ArtworkTools } from './artwork-tools';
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
  const styles = useStyles();
  const child = useRecords((records) => childOf(records, artwork));
  const width = Math.min(useContentWidth(), COLUMN_WIDTH - 2 * GUTTER);
  const height = Math.min(width * 1.1, useWindowDimensions().height * 0.45);

  const { hasUnsaved, mayLeave, onUnsaved } = useUnsavedGuard();
  const turnTo = async (id: string): Promise<boolean> => {
    const free = await mayLeave();
    if (free) onShow(id);
    return free;
  };
  const enlarge = (): void =>
    void showFullScreen({ firstId: artwork.id, ids: hasUnsaved ? [artwork.id] : ids, onShow });

  return (
    <Screen title={artwork.title || 'Untitled'} subtitle={bylineOf(artwork, child)}>
      <View style={styles.mount}>
        <ArtPager
          artwork={artwork}
          ids={ids}
          stage={{ width, height }}
          margin={14}
          onTurnTo={turnTo}
          onTap={enlarge}
          corner={<IconButton icon="expand-outline" label="Full screen" onPress={enlarge} />}
        />
      </View>
      <ArtworkTools id={artwork.id} />
      <ArtworkFields key={artwork.id} artwork={artwork} onUnsaved={onUnsaved} />
    </Screen>
  );
}

export function ArtworkScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const { store } = usePegline();
  const [id, setId] = useState(params.id);
  // Fixed on opening, so that an edit never moves a piece away while it is being looked at.
  const [opened] = useState(() => neighbours(store.getState(), params));
  const pictures = useRecords((records) => records.pictures);
  const artwork = useRecords(({ artworks }) => artworks.get(id));
  const ids = opened.filter((each) => each === id || pictures.has(each));
  return artwork ? <Detail artwork={artwork} ids={ids} onShow={setId} /> : <Leave />;
}

const useStyles = themedStyles((colors) => ({
  mount: { borderRadius: RADIUS.card, backgroundColor: colors.inset, overflow: 'hidden' },
}));
