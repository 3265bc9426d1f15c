import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SHADOW, TOUCH, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export interface Tool {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  /** Set, true or false, on a tool that is a toggle. */
  checked?: boolean;
  disabled?: boolean;
}

/** A card of labelled icons. With large text they wrap onto more lines. */
export function Toolbar({ tools }: { tools: Tool[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.max(TOUCH, 52 * Math.min(2, fontScale));
  return (
    <View style={styles.bar}>
      {tools.map(({ label, icon, onPress, color, checked, disabled }) => (
        <Touchable
          key={label}
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          disabled={disabled}
          onPress={onPress}
          style={[styles.tool, { minWidth }]}
        >
          <View style={disabled && styles.dimmed}>
            <Icon name={icon} size={22} color={color} />
          </View>
          <Text variant="tab" color={disabled ? 'secondary' : 'text'} centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOW.row,
  },
  tool: {
    flex: 1,
    minHeight: 52,
    paddingVertical: 5,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.35 },
}));
