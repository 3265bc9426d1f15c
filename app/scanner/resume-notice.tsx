import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { counted } from '@/core/base/words';
import { listCards } from '@/core/scanning/batch';
import { useRecords } from '@/hooks/pegline';

/** The way back to a batch that was left, or cut short, before it was saved. */
export function ResumeNotice(): ReactNode {
  const navigation = useNavigation();
  const count = useRecords((records) => listCards(records).length);
  if (count === 0) return null;
  return (
    <Row
      icon="layers-outline"
      label="Finish your batch"
      detail={`${counted(count, 'piece')} not saved yet`}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
