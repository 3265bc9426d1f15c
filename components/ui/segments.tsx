import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value's label. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** Two or three choices side by side. */
export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="smallLabel" centred color={option === value ? 'onRose' : 'text'}>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    paddingHorizontal: 16,
    justifyContent: 'center',
    borderRadius: RADIUS.chip - 3,
  },
  chosen: { backgroundColor: colors.rose },
}));
