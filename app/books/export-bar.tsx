import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRemovePieces } from '@/components/art/piece-list';
import { pickArtworks } from '@/components/pickers/library-picker';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { GAP, TOUCH } from '@/constants/theme';
import { obstacleOf, type Obstacle } from '@/core/books/obstacles';
import type { BookPlan } from '@/core/books/plan';
import { describeQuality } from '@/core/books/resolution';
import { BOOK } from '@/core/library/collections';
import { useAnnouncement } from '@/hooks/announcement';
import { useIsPro, useRecords } from '@/hooks/pegline';

import { askExportKind } from './export-choice-sheet';
import { EXPORT_KINDS } from './names';
import { askForRemedy, REMEDY_QUESTIONS } from './remedies';
import { useAddPieces } from './use-add-pieces';
import { useChangeBook } from './use-book';
import { cancelExport, useExportProgress, useIsExporting, useStartExport } from './use-export';
import { useKeyboardUp } from './use-keyboard-up';

function Reason({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="meta" color="danger" style={styles.note}>
      {message}
    </Text>
  );
}

function RemedyButton({ plan, obstacle }: { plan: BookPlan; obstacle: Obstacle }): ReactNode {
  const { book, pieces } = plan.contents;
  const change = useChangeBook(book.id);
  const addPieces = useAddPieces(plan.contents);
  const remove = useRemovePieces(BOOK, book.id);
  const hasMorePieces = useRecords(({ artworks }) => artworks.size > pieces.length);
  const { run } = useAction();
  const label = REMEDY_QUESTIONS[obstacle.kind];

  const mend = async (): Promise<void> => {
    const remedy = await askForRemedy(plan, obstacle, hasMorePieces);
    if (remedy === 'morePieces') return addPieces();
    if (remedy !== 'fewerPieces') return remedy && change(remedy);
    remove(
      (await pickArtworks({ title: 'Take out', verb: 'Take out', among: pieces.map(({ id }) => id) })) ?? [],
    );
  };
  return label && <Button kind="soft" label={label} onPress={() => run(mend)} />;
}

function Quality({ plan }: { plan: BookPlan }): ReactNode {
  // It takes every page to know, and typing shouldn't wait for that.
  const quality = describeQuality(useDeferredValue(plan), useIsPro());
  return (
    <Text variant="meta" color="secondary" style={styles.note}>
      {quality}
    </Text>
  );
}

function Progress({ progress }: { progress: number }): ReactNode {
  return (
    <>
      <View style={styles.line}>
        <Text variant="meta" color="secondary" centred style={styles.note}>
          Your book is being made. You can leave this screen.
        </Text>
      </View>
      <View style={styles.line}>
        <Button kind="quiet" label="Cancel" onPress={cancelExport} style={styles.second} />
        <Button
          busy
          label={`${Math.round(progress * 100)}%`}
          progress={progress}
          onPress={noop}
          style={styles.main}
        />
      </View>
    </>
  );
}

/** A screen's footer: what will be exported, anything that stands in the way, and the button that does it. */
export function ExportBar({ plan, withPreview }: { plan: BookPlan; withPreview?: boolean }): ReactNode {
  const { id, exportAs } = plan.contents.book;
  const navigation = useNavigation();
  const change = useChangeBook(id);
  const start = useStartExport(id);
  const progress = useExportProgress(id);
  const isBusy = useIsExporting();
  const isTyping = useKeyboardUp();
  const { run } = useAction();
  if (progress !== null) return <Progress progress={progress} />;
  // On a small phone, the bar and the keyboard together would leave no room for the field being typed in.
  if (isTyping) return null;

  const { name } = EXPORT_KINDS[exportAs];
  const obstacle = obstacleOf(plan);
  const reason = obstacle?.message ?? (isBusy ? 'Another book is being made.' : null);
  const changeKind = async (): Promise<void> => change({ exportAs: await askExportKind(plan) });

  return (
    <>
      <View style={styles.line}>
        <Chip
          label={name}
          spokenLabel={`Export as: ${name}`}
          trailingIcon="chevron-down"
          onPress={() => run(changeKind)}
        />
        {reason ? <Reason message={reason} /> : <Quality plan={plan} />}
      </View>
      {obstacle && <RemedyButton plan={plan} obstacle={obstacle} />}
      <View style={styles.line}>
        {withPreview && (
          <Button
            kind="quiet"
            label="Preview"
            disabled={plan.length === 0}
            onPress={() => navigation.navigate('BookPreview', { id })}
            style={styles.second}
          />
        )}
        <Button label="Export PDF" disabled={!!reason} onPress={start} style={styles.main} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    rowGap: 4,
  },
  note: { flex: 1, minWidth: 110 },
  second: { flexGrow: 1 },
  main: { flexGrow: 3, minWidth: 130 },
});
