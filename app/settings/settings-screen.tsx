import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useIsPro } from '@/hooks/pegline';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Screen tab title="Settings">
      <Row
        icon="sparkles-outline"
        label="Pegline Pro"
        detail={isPro ? 'Active' : 'You have the free version'}
        onPress={() => navigation.navigate('Upgrade', {})}
      />
    </Screen>
  );
}
