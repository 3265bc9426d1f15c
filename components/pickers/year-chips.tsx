import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH } from '@/constants/theme';
import type { MadeOn } from '@/core/base/made-on';
import type { Child } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { themedStyles } from '@/hooks/theme';

import { Chip, Chips } from '../ui/chip';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useAction } from '../use-action';
import { openChildForm } from './child-form';

const RECENT_YEARS = 8;
const OLDEST_AGE = 17;

function useThisYear(): number {
  const { now } = useServices();
  return useState(() => new Date(now()).getFullYear())[0];
}

export function YearChips({ year, onChoose }: { year: number; onChoose(year: number): void }): ReactNode {
  const thisYear = useThisYear();
  return (
    <Chips>
      {range(thisYear, thisYear - RECENT_YEARS).map((each) => (
        <Chip
          key={each}
          role="radio"
          label={String(each)}
          selected={each === year}
          onPress={() => onChoose(each)}
        />
      ))}
    </Chips>
  );
}

interface AgeProps {
  child: Child;
  madeOn: MadeOn;
  /** Is given the year in which the child reached that age. */
  onChoose(year: MadeOn): void;
}

/** Every age that the child has been. Without a birth year, it asks for that. */
export function AgeChips({ child, madeOn, onChoose }: AgeProps): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const { run } = useAction();
  const thisYear = useThisYear();
  const { name, birthYear } = child;
  if (birthYear === null) {
    return (
      <Touchable onPress={() => run(() => openChildForm(pegline, child))} style={styles.ask}>
        <Text variant="smallLabel" color="accent">
          {`Add ${name}’s birth year to date by age`}
        </Text>
      </Touchable>
    );
  }
  const question = `How old was ${name}?`;
  return (
    <View style={styles.group}>
      <Text aria-hidden variant="smallLabel" color="secondary" numberOfLines={1}>
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.ages}>
        {range(Math.min(thisYear - birthYear, OLDEST_AGE) + 1).map((age) => {
          const year = String(birthYear + age);
          const chosen = year === madeOn;
          return (
            <Touchable
              key={age}
              role="radio"
              aria-label={`${age === 0 ? 'Under 1' : `Age ${age}`}, ${year}`}
              aria-checked={chosen}
              onPress={() => onChoose(year)}
              style={[styles.age, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? 'onRose' : 'text'}>
                {age === 0 ? '<1' : age}
              </Text>
              <Text variant="tab" color={chosen ? 'onRose' : 'secondary'}>
                {year}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ask: { minHeight: TOUCH, justifyContent: 'center' },
  group: { gap: 6 },
  ages: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  age: {
    minWidth: 49,
    minHeight: 50,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.rose, borderColor: colors.rose },
}));
