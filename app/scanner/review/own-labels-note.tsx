import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { listCards } from '@/core/scanning/batch';
import { followBatch, hasOwn, type ChildAndDate } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useOfferUndo } from '../use-offer-undo';
import { Shortcut } from './shortcut';

const FIELD_NAMES = { childId: 'child', madeOn: 'date' };

/** Says how many cards don't follow the batch. Once the batch's child or date is `changed`, it offers that to them too. */
export function OwnLabelsNote({ changed }: { changed?: keyof ChildAndDate }): ReactNode {
  const pegline = usePegline();
  const offerUndo = useOfferUndo();
  const { run } = useAction();
  const { labelled, missed } = useRecords((records) => ({
    labelled: listCards(records).filter((card) => hasOwn(card, 'childId') || hasOwn(card, 'madeOn')).length,
    missed: listCards(records).filter((card) => changed && hasOwn(card, changed)).length,
  }));
  if (labelled === 0) return null;

  const field = missed > 0 ? changed : undefined;
  const what = field ? FIELD_NAMES[field] : 'child or date';
  return (
    <View style={styles.line}>
      <Text variant="meta" color="secondary" style={styles.words}>
        {`${counted(missed || labelled, 'piece has its', 'pieces have their')} own ${what}.`}
      </Text>
      {field && (
        <Shortcut
          label="Set for all"
          onPress={() =>
            run(async () => offerUndo(`${upperFirst(what)} set for all`, await followBatch(pegline, field)))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
});
