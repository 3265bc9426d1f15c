import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP, RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** With `onPress`, the whole card is a button. */
export function Card({ style, onPress, ...props }: ViewProps & { onPress?: () => void }): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...props} style={[styles.card, style]} />
  );
}

interface ChoiceCardProps {
  title: string;
  detail: string;
  /** An icon tile or a miniature. */
  picture: ReactNode;
  selected: boolean;
  onPress(): void;
}

export function ChoiceCard({ title, detail, picture, selected, onPress }: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      aria-label={`${title}. ${detail}`}
      onPress={onPress}
      style={[styles.choice, selected && styles.chosen]}
    >
      {picture}
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        color={selected ? 'accent' : 'outline'}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 16,
    gap: GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  choice: { borderWidth: 2, flexDirection: 'row', alignItems: 'center', gap: 14 },
  chosen: { borderColor: colors.accent },
  words: { flex: 1, gap: 2 },
}));
