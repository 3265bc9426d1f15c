import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowLine, type Line } from '@/components/ui/row';
import { useServices } from '@/hooks/services';

const SYNC: Line = {
  icon: 'cloud-outline',
  label: 'Sync',
  detail: 'Your own devices, through your iCloud',
};

const BENEFITS: Line[] = [
  { icon: 'infinite-outline', label: 'No limits', detail: 'Children, albums, exhibitions and books' },
  { icon: 'print-outline', label: 'Print-ready books', detail: '300 dpi, with no watermark' },
  { icon: 'mic-outline', label: 'Voice notes', detail: 'Each story, in their own words' },
  SYNC,
  { icon: 'chatbubble-ellipses-outline', label: 'Priority support', detail: 'Your questions come first' },
];

/** What Pro gives on this device. It takes the focus so that a keyboard can scroll to it. */
export function Benefits({ owned }: { owned: boolean }): ReactNode {
  const { syncStore } = useServices();
  return (
    <Card role="list" tabIndex={0} style={styles.card}>
      {BENEFITS.filter((benefit) => benefit !== SYNC || syncStore).map((benefit) => (
        <View key={benefit.label} role="listitem">
          <RowLine {...benefit}>
            {owned && <Icon name="checkmark-circle" size={22} color="success" />}
          </RowLine>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
