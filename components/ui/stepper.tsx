import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/theme';

import { IconButton } from './button';
import { Text } from './text';

interface Props {
  value: number;
  min: number;
  max: number;
  /** How the value reads, if not as the bare number. */
  text?: string;
  lessLabel: string;
  moreLabel: string;
  onChange(value: number): void;
}

export function Stepper({ value, min, max, text, lessLabel, moreLabel, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        instant
        icon="remove"
        ground="inset"
        label={lessLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="sheetTitle" centred style={styles.value}>
        {text ?? value}
      </Text>
      <IconButton
        instant
        icon="add"
        ground="inset"
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
}));
