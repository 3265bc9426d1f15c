import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtMount } from '@/components/art/art-mount';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TOUCH } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { bylineOf } from '@/core/library/captions';
import { daysLeft } from '@/core/library/countdown';
import type { DeletedItem } from '@/core/library/recently-deleted';
import type { Pegline } from '@/core/pegline';
import { unlessPurged } from '@/core/storage/tables';
import { formatDuration } from '@/core/voice/voice-notes';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

const SIDE = 96;
/** With this many days or fewer left, the count is shown in red. */
const LAST_DAYS = 3;

interface Description {
  name: string;
  detail: string;
  /** A piece has its picture instead. */
  icon?: IconName;
}

export function describeDeleted({ store }: Pegline, { table, record }: DeletedItem): Description {
  const { children, artworks } = store.rows;
  switch (table) {
    case 'artworks':
      return {
        name: record.title || 'Untitled',
        detail: bylineOf(record, unlessPurged(children.get(record.childId ?? ''))),
      };
    case 'voiceNotes':
      return {
        name: unlessPurged(artworks.get(record.artworkId))?.title || 'Untitled',
        detail: `Voice note · ${formatDuration(record.durationMs)}`,
        icon: 'mic-outline',
      };
    case 'children': {
      const taken = [...store.getState().deleted.values()].filter(
        (item) => item.record.deletedWith === record.id,
      );
      const detail = taken.length > 0 ? `Child, with ${counted(taken.length, 'piece')}` : 'Child';
      return { name: record.name, detail, icon: 'happy-outline' };
    }
    case 'albums':
      return { name: record.name, detail: 'Album', icon: 'albums-outline' };
    case 'books':
      return { name: record.title, detail: 'Art book', icon: 'book-outline' };
    case 'exhibitions':
      return { name: record.name, detail: 'Exhibition', icon: 'easel-outline' };
  }
}

interface Props {
  item: DeletedItem;
  onRestore(): void;
  onPurge(): void;
}

export function DeletedCard({ item, onRestore, onPurge }: Props): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const { name, detail, icon } = describeDeleted(pegline, item);
  // A piece that was already deleted when sync brought it has only its photo.
  const hasPicture = useRecords(({ pictures }) => pictures.has(item.record.id));
  const days = daysLeft(pegline, item);
  const actions = [
    { label: 'Restore', color: 'accent', onPress: onRestore },
    { label: 'Delete now', color: 'danger', onPress: onPurge },
  ] as const;
  return (
    <Card role="group" aria-label={`${name}, ${detail}`} style={styles.card}>
      {hasPicture && !icon ? (
        <ArtMount id={item.record.id} side={SIDE} />
      ) : (
        <View style={styles.tile}>
          {icon && <Icon name={icon} size={36} color="accent" />}
          {item.table === 'artworks' && (
            <Image
              source={pegline.services.files.uri(item.record.originalPath)}
              contentFit="contain"
              cachePolicy="memory"
              accessibilityLabel=""
              style={styles.photo}
            />
          )}
        </View>
      )}
      <View style={styles.words}>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" color="secondary">
          {detail}
        </Text>
        <Text variant="meta" color={days <= LAST_DAYS ? 'danger' : 'secondary'}>
          {days === 0 ? 'Last day' : `${counted(days, 'day')} left`}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, color, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Text variant="smallLabel" color={color}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', padding: 12, gap: 14 },
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
  },
  photo: { width: '86%', height: '86%' },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -10,
    marginRight: 4,
  },
  action: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
}));
