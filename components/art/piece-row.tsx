import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { GAP, RADIUS, SHADOW, TOUCH } from '@/constants/theme';
import { bylineOf, childOf } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { choose, type Option } from '../ui/dialogs';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { haptic, Touchable } from '../ui/touchable';
import { ArtPicture } from './art-picture';

const THUMBNAIL = { width: 48, height: 48 };

export interface Command extends Omit<Option<never>, 'value'> {
  run(): void;
}

export interface RowPlace {
  id: string;
  index: number;
  count: number;
  /** The first and last place that it can go to, if not anywhere. */
  reach?: [first: number, last: number];
  /** A line above the title, such as its page. */
  label?: string;
  /** One more control. */
  extra?: ReactNode;
  /** What its menu offers before the moves. */
  commands?: Command[];
  onMove(id: string, to: number): void;
  onRemove(): void;
}

/** The places that a row can be sent to without dragging. */
function movesOf({ id, index, count, reach: [first, last] = [0, count - 1], onMove }: RowPlace): Command[] {
  const moves: [wanted: boolean, to: number, label: string, icon: IconName][] = [
    [index > 1, 0, 'Move to the start', 'play-skip-back-outline'],
    [true, index - 1, 'Move up', 'arrow-up'],
    [true, index + 1, 'Move down', 'arrow-down'],
    [index < count - 2, count - 1, 'Move to the end', 'play-skip-forward-outline'],
  ];
  return moves.flatMap(([wanted, to, label, icon]) =>
    wanted && first <= to && to <= last ? { label, icon, run: () => onMove(id, to) } : [],
  );
}

interface RowProps extends RowPlace {
  title: string;
  detail: string;
  picture: ReactNode;
  /** What becomes of it once removed. */
  afterRemoval?: string;
}

/** A row of `SortableList`. A tap opens its menu; its handle, or a long press, drags it. */
export function SortableRow({ title, detail, picture, afterRemoval, ...place }: RowProps): ReactNode {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const { index, count, label, extra, commands = [], onRemove } = place;
  const moves = movesOf(place);
  const canMove = moves.length > 0;

  const lift = (): void => {
    haptic('commit');
    drag();
  };
  const openMenu = async (): Promise<void> => {
    const remove: Command = {
      label: 'Remove',
      detail: afterRemoval,
      icon: 'remove-circle-outline',
      danger: true,
      run: onRemove,
    };
    const options = [...commands, ...moves, remove].map(({ run, ...option }) => ({ ...option, value: run }));
    (await choose(title, options))?.();
  };

  return (
    <View testID="piece-row" style={styles.row}>
      <Touchable
        aria-label={`${title}, ${detail}. ${label ?? `${index + 1} of ${count}`}`}
        accessibilityHint="Opens its menu"
        onPress={openMenu}
        onLongPress={canMove ? lift : undefined}
        delayLongPress={300}
        style={styles.piece}
      >
        <View style={styles.mount}>{picture}</View>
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
            {detail}
          </Text>
        </View>
      </Touchable>
      {extra}
      <Touchable
        testID="piece-handle"
        aria-hidden
        tabIndex={-1}
        onPress={openMenu}
        onLongPress={canMove ? lift : undefined}
        delayLongPress={80}
        style={styles.handle}
      >
        <Icon name={canMove ? 'reorder-two-outline' : 'ellipsis-horizontal'} color="outline" />
      </Touchable>
    </View>
  );
}

export function PieceRow(place: RowPlace): ReactNode {
  const words = useRecords((records) => {
    const artwork = records.artworks.get(place.id);
    return {
      title: artwork?.title || 'Untitled',
      detail: artwork ? bylineOf(artwork, childOf(records, artwork)) : '',
    };
  });
  return (
    <SortableRow
      {...place}
      {...words}
      picture={<ArtPicture id={place.id} box={THUMBNAIL} />}
      afterRemoval="It stays in your Library"
    />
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
  mount: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  handle: {
    // A browser would otherwise take the finger for scrolling.
    touchAction: 'none',
    width: TOUCH + 4,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
