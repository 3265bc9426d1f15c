import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GAP, TOUCH } from '@/constants/theme';

export function SystemScannerButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="smallLabel" color="accent" centred>
        System scanner
      </Text>
      <Text variant="tab" color="secondary" centred>
        Colours may change, and the crop can’t be widened
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH, alignSelf: 'center', paddingHorizontal: GAP },
});
