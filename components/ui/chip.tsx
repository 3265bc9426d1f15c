import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A child's crayon colour, shown beside the name. */
export function Dot({ colour, size = 12 }: { colour: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colour }} />;
}

interface ChipProps {
  label?: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  dot?: string;
  /** For a chip whose label alone doesn't say what it does. */
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  dot,
  spokenLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onRose' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {dot ? <Dot colour={dot} /> : icon && <Icon name={icon} size={18} color={ink} />}
      {!!label && (
        <Text variant="smallLabel" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().chips}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.rose, borderColor: colors.rose },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
