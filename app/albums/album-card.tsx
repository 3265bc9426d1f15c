import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Card } from '@/components/ui/card';
import { Dot } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { albumPieceIds } from '@/core/library/albums';
import { childOf } from '@/core/library/captions';
import type { Album } from '@/core/storage/records';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

const PADDING = 10;
/** Below this width, an ordinary long word would break in the middle. */
const NARROW = 156;
/** The cover lies straight on top of the pile, with the next pieces askew beneath it. */
const PILE = ['0deg', '7deg', '-8deg'];

export function AlbumCard({ album, width }: { album: Album; width: number }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const ids = useRecords((records) => albumPieceIds(records, album.id));
  const child = useRecords((records) => childOf(records, album));
  const cover = ids.filter((id) => id === album.coverArtworkId);
  const pile = [...new Set([...cover, ...ids.slice(0, PILE.length)])].slice(0, PILE.length);
  const side = (width - 2 * PADDING) * 0.78;
  const count = ids.length === 0 ? 'Empty' : counted(ids.length, 'piece');

  return (
    <Card
      aria-label={[album.name, child?.name, count].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Album', { id: album.id })}
      style={[styles.card, { width }]}
    >
      <View style={styles.mount}>
        {pile.length === 0 && <Icon name="images-outline" size={36} color="outline" />}
        {pile
          .map((id, depth) => (
            <View key={id} style={[styles.sheet, { transform: [{ rotate: PILE[depth] }] }]}>
              <ArtPicture id={id} box={{ width: side, height: side }} />
            </View>
          ))
          .reverse()}
      </View>
      <Text variant="cardTitle" numberOfLines={2} style={[styles.name, width < NARROW && styles.smaller]}>
        {album.name}
      </Text>
      <View style={styles.facts}>
        <Text variant="meta" color="secondary" style={styles.count}>
          {count}
        </Text>
        {child && (
          <>
            <Dot colour={child.colour} size={8} />
            <Text variant="meta" color="secondary" numberOfLines={1} style={styles.child}>
              {child.name}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: PADDING, gap: 8 },
  mount: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
  },
  sheet: { position: 'absolute' },
  name: { flexGrow: 1, paddingHorizontal: 4 },
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginHorizontal: 4,
    paddingTop: 8,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  smaller: { fontSize: 16, lineHeight: 22 },
  count: { flexGrow: 1, flexShrink: 0 },
  child: { flexShrink: 1 },
}));
