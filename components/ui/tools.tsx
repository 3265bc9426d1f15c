import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADIUS, SHADOW, TOUCH, type ColorName } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToolProps {
  icon: IconName;
  label: string;
  /** Where the label is cut short to fit. */
  spokenLabel?: string;
  /** Set it, true or false, on a tool that can be in effect. */
  checked?: boolean;
  role?: 'switch' | 'radio';
  /** With a colour of its own, the icon shows for itself that the tool is in effect. */
  color?: ColorName;
  /** It may be tapped in quick succession. */
  instant?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** An icon over its name. */
export function Tool({
  icon,
  label,
  spokenLabel,
  checked,
  role,
  color,
  busy,
  ...press
}: ToolProps): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  const lit = checked && !color;
  return (
    <Touchable
      {...press}
      role={checked === undefined ? 'button' : (role ?? 'checkbox')}
      aria-label={spokenLabel}
      aria-checked={checked}
      style={styles.tool}
    >
      <View style={[styles.pill, lit && styles.lit, press.disabled && styles.dimmed]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          <Icon name={icon} size={22} color={lit ? 'onRose' : color} />
        )}
      </View>
      <Text variant="tab" color={press.disabled ? 'secondary' : 'text'} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tools in a row. With large text they wrap onto more lines. */
export function Tools({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tools}>{children}</View>;
}

/** Tools on a card of their own. */
export function Toolbar({ tools }: { tools: ToolProps[] }): ReactNode {
  return (
    <Card style={useStyles().bar}>
      <Tools>
        {tools.map((tool) => (
          <Tool key={tool.label} {...tool} />
        ))}
      </Tools>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: 4,
    paddingTop: 0,
    paddingBottom: 2,
    borderRadius: RADIUS.row,
    boxShadow: SHADOW.row,
  },
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: { flexGrow: 1, minWidth: TOUCH, alignItems: 'center', padding: 2 },
  pill: { width: TOUCH - 4, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  lit: { backgroundColor: colors.rose },
  dimmed: { opacity: 0.35 },
}));
