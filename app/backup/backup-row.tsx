import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { useSetting } from '@/hooks/pegline';

import { jobLabel, useJob } from './job';
import { when } from './when';

export function BackupRow(): ReactNode {
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');
  const job = useJob();
  const last = lastBackupAt === null ? 'No backup yet' : `Last made ${when(lastBackupAt)}`;
  return (
    <Row
      icon="archive-outline"
      label="Backup"
      detail={job ? jobLabel(job) : last}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
