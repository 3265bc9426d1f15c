import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/constants/theme';

import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP, marginTop: GAP },
});
