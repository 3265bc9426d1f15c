import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowLine, type Line } from '@/components/ui/row';
import type { CloudName } from '@/core/services/sync-store';
import { useServices } from '@/hooks/services';

import { SYNCED_DEVICES } from '../sync/synced-devices';

const syncThrough = (cloud: CloudName): Line => ({
  icon: 'cloud-outline',
  label: 'Sync',
  detail: `Your ${SYNCED_DEVICES[cloud]}, through your ${cloud}`,
});

const benefitsWith = (cloud: CloudName | undefined): Line[] => [
  { icon: 'infinite-outline', label: 'No limits', detail: 'Children, albums, exhibitions and books' },
  { icon: 'print-outline', label: 'Print-ready books', detail: '300 dpi, with no watermark' },
  { icon: 'mic-outline', label: 'Voice notes', detail: 'Each story, in their own words' },
  ...(cloud ? [syncThrough(cloud)] : []),
  { icon: 'chatbubble-ellipses-outline', label: 'Priority support', detail: 'Your questions come first' },
];

/** What Pro gives on this device. It takes the focus so that a keyboard can scroll to it. */
export function Benefits({ owned }: { owned: boolean }): ReactNode {
  const { syncStore } = useServices();
  return (
    <Card role="list" tabIndex={0} style={styles.card}>
      {benefitsWith(syncStore?.cloudName).map((benefit) => (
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
