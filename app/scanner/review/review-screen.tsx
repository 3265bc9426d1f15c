import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { GAP } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { listCardIds } from '@/core/scanning/batch';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useLeaveQuestion } from '../use-leave-question';
import { BatchDetailsPanel } from './batch-details';
import { BatchMenu } from './batch-menu';
import { CardList } from './card-list';
import { BatchMarks } from './marks';
import { ProblemNotices } from './problem-notices';
import { TidyAllRow } from './tidy-all-row';
import { useSave } from './use-save';

export function ReviewScreen(): ReactNode {
  const navigation = useNavigation();
  const { intake } = usePegline();
  const problems = useStore(intake.problems);
  const everyId = useRecords(listCardIds);
  const [failed, ids] = partition(everyId, (id) => id in problems);
  const { save, busy, done } = useSave();
  const [view, setView] = useState({ overview: false, startAt: 0 });
  useLeaveQuestion({ ask: everyId.length > 0 });

  const scanMore = (): void => navigation.navigate('Scanner', { mode: 'batch' });

  if (everyId.length === 0) {
    return (
      <Screen fill title="Review">
        {!busy && (
          <EmptyState title="Nothing to review" message="Scan a piece, and it waits here until you save it.">
            <Button label="Scan" icon="scan-outline" onPress={scanMore} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      fill
      title="Review"
      actions={
        !busy && (
          <>
            {(ids.length > 1 || view.overview) && (
              <IconButton
                icon={view.overview ? 'grid' : 'grid-outline'}
                label={view.overview ? 'Show cards' : 'Show overview'}
                onPress={() => setView({ overview: !view.overview, startAt: 0 })}
              />
            )}
            <BatchMenu />
          </>
        )
      }
      footer={
        <View style={styles.buttons}>
          {!busy && <Button kind="quiet" label="Scan more" onPress={scanMore} style={styles.button} />}
          <Button
            label={
              busy
                ? `Saving ${Math.min(done + 1, ids.length)} of ${ids.length}`
                : `Save ${counted(ids.length, 'piece')}`
            }
            disabled={ids.length === 0}
            busy={busy}
            progress={done / Math.max(1, ids.length)}
            onPress={save}
            style={[styles.button, styles.save]}
          />
        </View>
      }
    >
      <View style={[styles.list, busy && styles.untouchable]}>
        <CardList
          {...view}
          ids={ids}
          onOpen={(startAt) => setView({ overview: false, startAt })}
          header={
            <>
              {ids.length > 0 && <BatchDetailsPanel ids={ids} />}
              <ProblemNotices ids={failed} />
              {ids.length > 1 && <TidyAllRow ids={ids} />}
              {ids.length > 1 && <BatchMarks />}
            </>
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  save: { flexGrow: 3 },
});
