import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/ui/illustrations';
import { Notice } from '@/components/ui/notice';
import { setOverlaysAside } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LIMIT_MESSAGES, type Limit } from '@/core/pro/limits';
import { useIsPro } from '@/hooks/pegline';

import { Benefits } from './benefits';
import { Checkout } from './checkout';

export function UpgradeScreen({ route }: StaticScreenProps<{ limit?: Limit }>): ReactNode {
  const isPro = useIsPro();
  const { limit } = route.params;
  const { height, fontScale } = useWindowDimensions();
  useEffect(() => () => setOverlaysAside(false), []);
  // On a short screen or with large text, what Pro gives matters more than the picture.
  const roomy = height / fontScale > 760;
  return (
    <Screen title={isPro ? 'Your plan' : 'Upgrade'} footer={!isPro && <Checkout />}>
      {limit && !isPro && <Notice icon="lock-closed-outline" message={LIMIT_MESSAGES[limit]} />}
      <View style={styles.hero}>
        {roomy && <Illustration width={220} />}
        <Text role="heading" variant="tabTitle" centred>
          Pegline Pro
        </Text>
        <Text color="secondary" centred>
          {isPro ? 'Thank you. All of this is yours.' : 'Room for every artist in the house.'}
        </Text>
      </View>
      <Benefits owned={isPro} />
      <Text variant="meta" color="secondary" centred>
        Scanning is always free. If Pro ends, everything you made stays yours.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: 8 },
});
