import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { useSetting } from '@/hooks/pegline';

import { useBackupWork } from './tasks';
import { when } from './when';

export function BackupRow(): ReactNode {
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');
  const work = useBackupWork();
  const last = lastBackupAt === null ? 'No backup yet' : `Last made ${when(lastBackupAt)}`;
  return (
    <Row
      icon="archive-outline"
      label="Backup"
      detail={work?.label ?? last}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
