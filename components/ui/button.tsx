import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GAP, RADIUS, SHADOW, TOUCH, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LOOKS = {
  main: { ground: 'accent', ink: 'onAccent' },
  soft: { ground: 'rose', ink: 'onRose' },
  quiet: { ground: 'inset', ink: 'text' },
  plain: { ground: null, ink: 'accent' },
  danger: { ground: 'danger', ink: 'onAccent' },
  disabled: { ground: 'inset', ink: 'secondary' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** From 0 to 1, drawn inside the button while it is busy. */
  progress?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  disabled,
  busy,
  progress,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      feel={kind === 'main' || kind === 'danger' ? 'commit' : 'select'}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground] },
        ground === 'accent' && styles.raised,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="label" color={ink} centred style={styles.label}>
        {label}
      </Text>
      {busy && progress !== undefined && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${progress * 100}%`, backgroundColor: colors[ink] }]} />
        </View>
      )}
    </Touchable>
  );
}

/** Equal buttons side by side, which stack when there is no room. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={styles.inRow} />
      ))}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Sets the icon on a disc of this colour. */
  ground?: ColorName;
  instant?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'title',
  ground,
  instant,
  disabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      instant={instant}
      onPress={onPress}
      disabled={disabled}
      style={[styles.disc, ground && { backgroundColor: colors[ground] }, disabled && styles.dimmed]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: RADIUS.button,
    paddingHorizontal: 20,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  raised: { boxShadow: SHADOW.button },
  label: { flexShrink: 1 },
  track: { position: 'absolute', left: RADIUS.button, right: RADIUS.button, bottom: 5 },
  progress: { height: 3, borderRadius: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  inRow: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  disc: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.35 },
});
