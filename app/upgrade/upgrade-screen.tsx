import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { LIMIT_MESSAGES, type Limit } from '@/core/pro/limits';
import { purchasePro, restorePro } from '@/core/pro/purchases';
import { usePegline } from '@/hooks/pegline';

export function UpgradeScreen({ route }: StaticScreenProps<{ limit?: Limit }>): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { run, busy } = useAction();
  const { limit } = route.params;
  const unlock = (how: typeof purchasePro): void => run(() => how(pegline).then(navigation.goBack));
  return (
    <Screen
      title="Upgrade"
      footer={
        <ButtonRow
          buttons={[
            { label: 'Restore', kind: 'quiet', onPress: () => unlock(restorePro) },
            { label: 'Purchase', busy, onPress: () => unlock(purchasePro) },
          ]}
        />
      }
    >
      {limit && <Notice message={LIMIT_MESSAGES[limit]} />}
      <Row icon="infinite-outline" label="No limits" detail="Children, albums, exhibitions and art books" />
      <Row icon="print-outline" label="Print-ready books" detail="300 dpi, with no watermark" />
    </Screen>
  );
}
