import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { EXHIBITION } from '@/core/library/collections';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { FramedArt } from './framed-art';

/** The first piece hangs large in the middle, and the next ones in a column on either side. */
const COLUMNS = [
  { places: [1, 3], width: 0.22, height: 0.2 },
  { places: [0], width: 0.38, height: 0.42 },
  { places: [2, 4], width: 0.22, height: 0.2 },
];

/** An exhibition's first pieces on a small gallery wall, or empty frames if it has none. */
export function MiniWall({ exhibitionId }: { exhibitionId: string }): ReactNode {
  const styles = useStyles();
  const [wallWidth, setWallWidth] = useState(0);
  const ids = useRecords((records) =>
    EXHIBITION.items(records, exhibitionId)
      .slice(0, 5)
      .map((item) => item.artworkId),
  );
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWallWidth(nativeEvent.layout.width)}
      style={[styles.wall, { gap: wallWidth * 0.035 }]}
    >
      {wallWidth > 0 &&
        COLUMNS.map(({ places, width, height }) => {
          const room = { width: width * wallWidth, height: height * wallWidth };
          const hung = places.flatMap((place) => ids[place] ?? []);
          if (ids.length === 0)
            return (
              <View
                key={places[0]}
                style={[styles.vacant, { width: room.width * 0.8, height: room.height * 0.9 }]}
              />
            );
          return (
            hung.length > 0 && (
              <View key={places[0]} style={[styles.column, { gap: wallWidth * 0.035 }]}>
                {hung.map((id) => (
                  <FramedArt key={id} id={id} room={room} />
                ))}
              </View>
            )
          );
        })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  wall: {
    width: '100%',
    aspectRatio: 1.75,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
  },
  column: { alignItems: 'center' },
  vacant: { borderWidth: 2, borderStyle: 'dashed', borderRadius: 4, borderColor: colors.rose },
}));
