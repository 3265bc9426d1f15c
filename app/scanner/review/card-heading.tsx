import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Dot } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listCardIds } from '@/core/scanning/batch';
import type { Labels } from '@/core/scanning/labels';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { useBriefByline } from '../labels/use-labels';

/** A card's number, title, child and date. A tap goes to label it, and the cards after it. */
export function CardHeading({
  id,
  number,
  labels,
}: {
  id: string;
  number: number;
  labels: Labels;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { store, intake } = usePegline();
  const { byline, dot } = useBriefByline(labels);
  const title = labels.title || 'Add a title';
  const label = (): void => {
    const ids = listCardIds(store.getState()).filter((each) => !(each in intake.problems.getState()));
    navigation.navigate('Label', { ids, startAt: id });
  };
  return (
    <Touchable aria-label={`Label: ${title}, ${byline}`} onPress={label} style={styles.heading}>
      <View style={styles.number}>
        <Text variant="smallLabel" color="secondary">
          {number}
        </Text>
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text
            variant="cardTitle"
            color={labels.title ? 'title' : 'secondary'}
            numberOfLines={1}
            style={styles.words}
          >
            {title}
          </Text>
          <Icon name="create-outline" size={20} />
        </View>
        <View style={styles.line}>
          {dot && <Dot colour={dot} size={8} />}
          <Text
            variant="meta"
            color="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.words}
          >
            {byline}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingLeft: 4,
    paddingRight: 10,
  },
  number: {
    minWidth: 32,
    paddingVertical: 6,
    paddingHorizontal: 6,
    alignItems: 'center',
    borderRadius: 32,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
