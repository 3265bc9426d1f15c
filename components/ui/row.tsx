import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Dot } from './chip';
import { Icon, IconTile, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Line {
  label: string;
  detail?: string;
  icon?: IconName;
  dot?: string;
  danger?: boolean;
}

/** An icon beside a label and its detail: the inside of a row, which cards use too. */
export function RowLine({
  label,
  detail,
  icon,
  dot,
  danger,
  children,
}: Line & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {dot ? (
        <Dot colour={dot} size={16} />
      ) : (
        icon && <IconTile name={icon} color={danger ? 'danger' : 'accent'} />
      )}
      <View style={styles.words}>
        <Text variant="label" color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface RowProps extends Line {
  /** Without it, the row only informs. */
  onPress?: () => void;
  /** A button ends in a chevron, a switch in a toggle, and the others in a tick. */
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
}

function RowEnd({ role, checked }: Pick<RowProps, 'role' | 'checked'>): ReactNode {
  const styles = useStyles();
  if (role === 'button') return <Icon name="chevron-forward" size={20} color="outline" />;
  if (role !== 'switch')
    return (
      <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} color={checked ? 'accent' : 'outline'} />
    );
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
}

export function Row({ onPress, role = 'button', checked = false, ...line }: RowProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      onPress={onPress}
      style={styles.row}
    >
      <RowLine {...line}>
        <RowEnd role={role} checked={checked} />
      </RowLine>
    </Touchable>
  ) : (
    <View style={styles.row}>
      <RowLine {...line} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    paddingVertical: 14,
    paddingHorizontal: 18,
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOW.row,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.success, alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card },
}));
