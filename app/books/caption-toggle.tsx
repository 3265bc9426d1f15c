import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useReportError } from '@/components/use-action';
import { TOUCH } from '@/constants/theme';
import { togglePieceChoice } from '@/core/books/books';
import type { BookPiece } from '@/core/books/contents';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

export function CaptionToggle({ bookId, piece }: { bookId: string; piece: BookPiece }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const reportError = useReportError();
  const { artwork, showCaption: captioned, hasOwnCaptionChoice } = piece;
  return (
    <Touchable
      role="switch"
      aria-checked={captioned}
      aria-label={`Caption for ${artwork.title || 'Untitled'}`}
      onPress={() => togglePieceChoice(pegline, bookId, artwork.id, 'showCaption').catch(reportError)}
      style={styles.area}
    >
      <View style={[styles.disc, captioned && styles.on]}>
        <Icon name="text" size={18} color={captioned ? 'onRose' : 'secondary'} />
        {!captioned && <View style={styles.strike} />}
      </View>
      {hasOwnCaptionChoice && <View style={styles.mark} />}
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
  mark: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  strike: {
    position: 'absolute',
    width: 26,
    height: 1.5,
    backgroundColor: colors.secondary,
    transform: [{ rotate: '-40deg' }],
  },
}));
