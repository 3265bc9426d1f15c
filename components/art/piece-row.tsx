import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { GAP, RADIUS, SHADOW, TOUCH } from '@/constants/theme';
import { bylineOf, childOf } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { choose, type Option } from '../ui/dialogs';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { haptic, Touchable } from '../ui/touchable';
import { ArtPicture } from './art-picture';

const THUMBNAIL = { width: 48, height: 48 };

/** The places that a row can be sent to without dragging. */
function movesFrom(index: number, count: number): Option<number>[] {
  const last = count - 1;
  const moves: [possible: boolean, Option<number>][] = [
    [index > 1, { value: 0, label: 'Move to the start', icon: 'play-skip-back-outline' }],
    [index > 0, { value: index - 1, label: 'Move up', icon: 'arrow-up' }],
    [index < last, { value: index + 1, label: 'Move down', icon: 'arrow-down' }],
    [index < last - 1, { value: last, label: 'Move to the end', icon: 'play-skip-forward-outline' }],
  ];
  return moves.flatMap(([possible, move]) => (possible ? move : []));
}

interface Props {
  id: string;
  index: number;
  count: number;
  label?: string;
  extra: ReactNode;
  /** Absent when the order is fixed. */
  onMove?(id: string, to: number): void;
  onRemove(id: string): void;
}

/** A row of `PieceList`. A tap opens its menu; its handle, or a long press, drags it. */
export function PieceRow({ id, index, count, label, extra, onMove, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const { title, byline } = useRecords((records) => {
    const artwork = records.artworks.get(id);
    return {
      title: artwork?.title || 'Untitled',
      byline: artwork && bylineOf(artwork, childOf(records, artwork)),
    };
  });

  const lift = (): void => {
    haptic('commit');
    drag();
  };
  const openMenu = async (): Promise<void> => {
    const choice = await choose<number | 'remove'>(title, [
      ...(onMove ? movesFrom(index, count) : []),
      {
        value: 'remove',
        label: 'Remove',
        detail: 'It stays in your Library',
        icon: 'remove-circle-outline',
        danger: true,
      },
    ]);
    if (choice === 'remove') onRemove(id);
    else if (choice !== undefined) onMove?.(id, choice);
  };

  return (
    <View testID="piece-row" style={styles.row}>
      <Touchable
        aria-label={`${title}, ${byline}. ${label ?? `${index + 1} of ${count}`}`}
        accessibilityHint={onMove ? 'Move or remove it' : 'Remove it'}
        onPress={openMenu}
        onLongPress={onMove && lift}
        delayLongPress={300}
        style={styles.piece}
      >
        <View style={styles.mount}>
          <ArtPicture id={id} box={THUMBNAIL} />
        </View>
        <View style={styles.words}>
          {!!label && (
            <Text variant="meta" color="accent">
              {label}
            </Text>
          )}
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="meta" color="secondary" numberOfLines={1}>
            {byline}
          </Text>
        </View>
      </Touchable>
      {extra}
      <Pressable
        testID="piece-handle"
        aria-hidden
        tabIndex={-1}
        onPress={openMenu}
        onLongPress={onMove && lift}
        delayLongPress={80}
        style={styles.handle}
      >
        <Icon name={onMove ? 'reorder-two-outline' : 'ellipsis-horizontal'} color="outline" />
      </Pressable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 4,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOW.row,
  },
  piece: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 8, paddingRight: 0 },
  mount: { padding: 6, borderRadius: 12, backgroundColor: colors.inset },
  words: { flex: 1 },
  handle: { width: TOUCH + 4, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
