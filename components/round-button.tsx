import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SHADOW } from '@/constants/theme';
import { useColors } from '@/hooks/theme';

import { Icon } from './ui/icon';
import { Touchable } from './ui/touchable';

const SIDE = 56;

interface Props {
  icon: 'play' | 'pause' | 'stop' | 'mic';
  label: string;
  onPress(): void;
  busy?: boolean;
}

/** The main control of a player or a recorder. */
export function RoundButton({ icon, label, onPress, busy }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      feel="commit"
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: icon === 'stop' ? colors.danger : colors.accent },
        icon === 'play' && styles.play,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon name={icon} size={26} color="onAccent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.button,
  },
  // A triangle looks centred only when it is a little to the right.
  play: { paddingLeft: 3 },
});
