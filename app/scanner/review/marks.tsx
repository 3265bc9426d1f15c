import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { chooseColour } from '@/components/colour/colour-sheet';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { RADIUS, TOUCH } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { listCardIds } from '@/core/scanning/batch';
import {
  acceptFault,
  isDuplicate,
  MARK_NAMES,
  MARKS,
  marksOf,
  type Mark,
  type PhotoFault,
} from '@/core/scanning/marks';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { askAboutFault } from './fault-sheet';
import { useCardCommands } from './use-card-commands';

const ICONS: Record<Mark, IconName> = {
  inLibrary: 'copy-outline',
  inBatch: 'copy-outline',
  repeat: 'copy-outline',
  blurred: 'water-outline',
  glare: 'sunny-outline',
  edges: 'crop-outline',
  colour: 'color-wand-outline',
};

/** Leads through those of the cards that have the mark, until one is left as it was. */
function useRemedy(): (mark: Mark, ids: string[]) => Promise<void> {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { retake, remove } = useCardCommands();

  async function settleFault(id: string, fault: PhotoFault): Promise<void> {
    const answer = await askAboutFault(id, fault);
    if (answer === 'keep') await acceptFault(pegline, id, fault);
    if (answer === 'delete') await remove([id], 'Repeat deleted');
    if (answer === 'retake') retake(id);
  }

  return async (mark, ids) => {
    const isMarked = (id: string): boolean => marksOf(pegline.store.getState(), id).includes(mark);
    const marked = ids.filter(isMarked);
    if (isDuplicate(mark)) return remove(marked, `${counted(marked.length, 'photo')} skipped`);
    if (mark === 'edges') return navigation.navigate('Crop', { ids: marked });
    for (const id of marked) {
      if (isMarked(id)) await (mark === 'colour' ? chooseColour([id]) : settleFault(id, mark));
      if (isMarked(id)) return;
    }
  };
}

interface PillProps {
  mark: Mark;
  ids: string[];
  /** How many cards have the mark, where it stands for the whole batch. */
  count?: number;
}

function wordsFor(mark: Mark, count: number | undefined): string {
  if (!count) return MARK_NAMES[mark];
  return isDuplicate(mark) ? `${count} ${lowerFirst(MARK_NAMES[mark])}` : `${MARK_NAMES[mark]} · ${count}`;
}

/** Something to look at. A tap leads to its remedy. */
export function MarkPill({ mark, ids, count }: PillProps): ReactNode {
  const styles = useStyles();
  const remedy = useRemedy();
  const { run } = useAction();
  const words = wordsFor(mark, count);
  return (
    <Touchable
      aria-label={isDuplicate(mark) ? `${words}: Skip` : words}
      onPress={() => run(() => remedy(mark, ids))}
      style={styles.touch}
    >
      <View style={styles.pill}>
        <Icon name={ICONS[mark]} size={16} color="danger" />
        <Text variant="small" style={styles.words}>
          {words}
        </Text>
        {isDuplicate(mark) && (
          <Text variant="smallLabel" color="accent">
            Skip
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Each kind of mark in the batch, with how many cards have it. */
export function BatchMarks(): ReactNode {
  const styles = useStyles();
  const ids = useRecords(listCardIds);
  const counts = useRecords((records) => countBy(ids.flatMap((id) => marksOf(records, id))));
  const marks = MARKS.filter((mark) => counts[mark]);
  if (marks.length === 0) return null;
  return (
    <View role="group" aria-label="To check" style={styles.line}>
      {marks.map((mark) => (
        <MarkPill key={mark} mark={mark} ids={ids} count={counts[mark]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -6 },
  touch: { minHeight: TOUCH, flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
  },
  words: { flexShrink: 1 },
}));
