import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GAP, GUTTER } from '@/constants/theme';

import { Illustration, type Scene } from './illustrations';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  scene?: Scene;
  /** The button that leads on. */
  children?: ReactNode;
}

/** Fills its parent: use it in a `<Screen fill>`. */
export function EmptyState({ title, message, scene, children }: Props): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stage}>
      <Illustration scene={scene} />
      <Text role="heading" variant="sheetTitle" centred style={styles.apart}>
        {title}
      </Text>
      <Text color="secondary" centred style={styles.message}>
        {message}
      </Text>
      <View style={styles.apart}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: GUTTER,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  message: { maxWidth: 320 },
  apart: { marginTop: 16, gap: GAP, maxWidth: '100%' },
});
