import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function BackupScreen(): ReactNode {
  return (
    <Screen title="Backup">
      <Text>No backup yet</Text>
    </Screen>
  );
}
