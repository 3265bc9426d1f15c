import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsPro } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

/** Whether the user has Pro, and the way to it. */
export function PlanCard(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Card onPress={() => navigation.navigate('Upgrade', {})} style={styles.card}>
      <View style={styles.seal}>
        <Icon name={isPro ? 'ribbon' : 'sparkles'} size={26} />
      </View>
      <View style={styles.words}>
        <Text variant="sheetTitle" color="onRose">
          Pegline Pro
        </Text>
        <Text variant="small" color="onRose">
          {isPro ? 'Active. Thank you!' : 'You have the free version. See what Pro adds.'}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="onRose" />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 18,
    borderColor: colors.rose,
    backgroundColor: colors.rose,
  },
  seal: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
