import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TOUCH } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme';

interface Props {
  icon: IconName;
  label: string;
  /** Where the label is cut short to fit. */
  spokenLabel?: string;
  /** Set it, true or false, on a tool that can be in effect. */
  checked?: boolean;
  role?: 'button' | 'switch' | 'radio';
  busy?: boolean;
  onPress(): void;
}

/** An icon over its name. */
export function Tool({
  icon,
  label,
  spokenLabel,
  checked,
  role = 'button',
  busy,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { title } = useColors();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={checked}
      onPress={onPress}
      style={styles.tool}
    >
      <View style={[styles.pill, checked && styles.checked]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={title} />
        ) : (
          <Icon name={icon} size={22} color={checked ? 'onRose' : 'title'} />
        )}
      </View>
      <Text variant="tab" centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function Tools({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tools}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: { flexGrow: 1, minWidth: TOUCH, alignItems: 'center', gap: 2, padding: 2 },
  pill: { width: TOUCH, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.rose },
}));
