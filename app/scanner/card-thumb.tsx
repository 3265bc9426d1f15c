import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { ArtPicture } from '@/components/art/art-picture';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MARK_NAMES, marksOf } from '@/core/scanning/marks';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles, useColors } from '@/hooks/theme';

interface Props {
  id: string;
  number: number;
  side: number;
  onPress(): void;
}

/** A card in small: in the scanner's strip and in Review's overview. */
export function CardThumb({ id, number, side, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  const failed = useStore(usePegline().intake.problems, (problems) => id in problems);
  const pictured = useRecords(({ pictures }) => pictures.has(id));
  const marks = useRecords((records) => marksOf(records, id));
  const remarks = failed ? ['Not ready'] : marks.map((mark) => MARK_NAMES[mark]);
  return (
    <Touchable
      aria-label={[`Piece ${number}`, ...remarks.map(lowerFirst)].join(', ')}
      onPress={onPress}
      style={[styles.mount, { width: side, height: side }]}
    >
      {pictured ? (
        <ArtPicture id={id} box={{ width: side * 0.86, height: side * 0.86 }} />
      ) : (
        !failed && <ActivityIndicator aria-hidden color={accent} />
      )}
      {remarks.length > 0 && (
        <View style={styles.flag}>
          <Icon name="alert" size={14} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  mount: {
    margin: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  flag: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 2,
    borderRadius: 10,
    backgroundColor: colors.danger,
  },
}));
