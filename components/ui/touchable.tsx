import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { takeTap } from './tap-guard';

type Haptic = 'select' | 'commit';

export function haptic(kind: Haptic): void {
  const { Light, Medium } = Haptics.ImpactFeedbackStyle;
  Haptics.impactAsync(kind === 'select' ? Light : Medium).catch(noop);
}

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  feel?: Haptic;
  /** It is meant to be tapped again and again, so no tap is taken for a slip. True of whatever is ticked. */
  instant?: boolean;
}

/** The base of every control: a button unless given another role, which shows and feels that it was pressed. */
export function Touchable({ onPress, style, feel = 'select', instant, ...props }: Props): ReactNode {
  const isInstant = instant ?? (props.role === 'checkbox' || props.role === 'switch');
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!isInstant && !takeTap(event)) return;
        haptic(feel);
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
