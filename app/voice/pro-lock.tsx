import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export function ProLock({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Card aria-label="Voice note. Locked: part of Pro" onPress={onPress} style={styles.card}>
      <IconTile name="mic-outline" />
      <View style={styles.words}>
        <Text variant="cardTitle">Voice note</Text>
        <Text variant="small" color="secondary">
          The story, in their own words
        </Text>
      </View>
      <View style={styles.badge}>
        <Icon name="lock-closed" size={13} color="onRose" />
        <Text variant="smallLabel" color="onRose">
          Pro
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.rose,
  },
}));
