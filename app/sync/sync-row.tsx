import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';

export function SyncRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon="cloud-offline-outline"
      label="Sync isn’t available here"
      detail="It needs iCloud. To move your library to another device, use a backup."
      onPress={() => navigation.navigate('Backup' as never)}
    />
  );
}
