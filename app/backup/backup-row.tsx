import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { useSetting } from '@/hooks/pegline';

import { when } from './when';

export function BackupRow(): ReactNode {
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');
  return (
    <Row
      icon="archive-outline"
      label="Backup"
      detail={lastBackupAt === null ? 'No backup yet' : `Last made ${when(lastBackupAt)}`}
      onPress={() => navigation.navigate('Backup' as never)}
    />
  );
}
