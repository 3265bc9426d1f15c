import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Icon } from '@/components/ui/icon';
import { SHADOW } from '@/constants/theme';
import { listArtworks } from '@/core/library/artworks';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

const SHEET = { width: 92, height: 92 };
/** From the front to the back. */
const PLACES = [
  { left: 64, top: 10, zIndex: 3, transform: [{ rotate: '2deg' }] },
  { left: 22, top: 18, zIndex: 2, transform: [{ rotate: '-11deg' }] },
  { left: 106, top: 18, zIndex: 1, transform: [{ rotate: '12deg' }] },
];

/** The newest pieces, tucked into a folder. It gets a tick once they are in a backup. */
export function Portfolio({ safe }: { safe: boolean }): ReactNode {
  const styles = useStyles();
  const newest = useRecords((records) => listArtworks(records).slice(0, PLACES.length));
  return (
    <View aria-hidden style={styles.stage}>
      <View style={styles.tab} />
      <View style={styles.back} />
      {newest.map(({ id }, index) => (
        <View key={id} style={[styles.sheet, PLACES[index]]}>
          <ArtPicture id={id} box={SHEET} />
        </View>
      ))}
      <View style={styles.front}>
        <View style={styles.seal}>
          <Icon name={safe ? 'checkmark' : 'heart-outline'} size={20} color={safe ? 'success' : 'accent'} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const board = { position: 'absolute', borderRadius: 12, backgroundColor: colors.outline } as const;
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    stage: { width: 220, height: 152, alignSelf: 'center' },
    tab: { ...board, left: 22, top: 34, width: 68, height: 40 },
    back: { ...board, left: 22, right: 22, top: 46, bottom: 4 },
    sheet: { position: 'absolute' },
    front: {
      ...board,
      ...centred,
      left: 14,
      right: 14,
      top: 78,
      bottom: 0,
      zIndex: 4,
      backgroundColor: colors.rose,
      boxShadow: SHADOW.paper,
    },
    seal: { ...centred, width: 36, height: 36, borderRadius: 18, backgroundColor: colors.card },
  };
});
