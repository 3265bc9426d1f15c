import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useReportError } from '@/components/use-action';
import { TOUCH } from '@/constants/theme';
import { toggleCaption } from '@/core/books/books';
import type { BookPiece } from '@/core/books/contents';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

export function CaptionToggle({ bookId, piece }: { bookId: string; piece: BookPiece }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const reportError = useReportError();
  const { artwork, captioned } = piece;
  return (
    <Touchable
      role="switch"
      aria-checked={captioned}
      aria-label={`Caption for ${artwork.title || 'Untitled'}`}
      onPress={() => toggleCaption(pegline, bookId, artwork.id).catch(reportError)}
      style={styles.area}
    >
      <View style={[styles.disc, captioned && styles.on]}>
        <Icon name="text" size={18} color={captioned ? 'onRose' : 'secondary'} />
        {!captioned && <View style={styles.strike} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { width: TOUCH, height: TOUCH, padding: 5 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH / 2,
    backgroundColor: colors.inset,
  },
  on: { backgroundColor: colors.rose },
  strike: {
    position: 'absolute',
    width: 26,
    height: 1.5,
    backgroundColor: colors.secondary,
    transform: [{ rotate: '-40deg' }],
  },
}));
