import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Dot } from './chip';
import { Icon, IconTile, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  dot?: string;
  /** Without it, the row only informs. */
  onPress?: () => void;
  /** A button ends in a chevron, a switch in a toggle, and the others in a tick. */
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
  danger?: boolean;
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

export function Row({
  label,
  detail,
  icon,
  dot,
  onPress,
  role = 'button',
  checked = false,
  danger,
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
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
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <RowEnd role={role} checked={checked} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    paddingVertical: 14,
    paddingHorizontal: 18,
    gap: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOW.row,
  },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.success, alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card },
}));
