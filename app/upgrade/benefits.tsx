import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/services';

interface Benefit {
  icon: IconName;
  title: string;
  detail: string;
}

const SYNC: Benefit = {
  icon: 'cloud-outline',
  title: 'Sync',
  detail: 'Your own devices, through your iCloud',
};

const BENEFITS: Benefit[] = [
  { icon: 'infinite-outline', title: 'No limits', detail: 'Children, albums, exhibitions and books' },
  { icon: 'print-outline', title: 'Print-ready books', detail: '300 dpi, with no watermark' },
  { icon: 'mic-outline', title: 'Voice notes', detail: 'Each story, in their own words' },
  SYNC,
  { icon: 'chatbubble-ellipses-outline', title: 'Priority support', detail: 'Your questions come first' },
];

/** What Pro gives on this device. It takes the focus so that a keyboard can scroll to it. */
export function Benefits({ owned }: { owned: boolean }): ReactNode {
  const { syncStore } = useServices();
  return (
    <Card role="list" tabIndex={0} style={styles.card}>
      {BENEFITS.filter((benefit) => benefit !== SYNC || syncStore).map(({ icon, title, detail }) => (
        <View key={title} role="listitem" style={styles.benefit}>
          <IconTile name={icon} />
          <View style={styles.words}>
            <Text variant="label">{title}</Text>
            <Text variant="small" color="secondary">
              {detail}
            </Text>
          </View>
          {owned && <Icon name="checkmark-circle" size={22} color="success" />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
