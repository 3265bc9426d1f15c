import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { choose, confirm } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { COLUMN_WIDTH, GAP, GUTTER } from '@/constants/theme';
import { counted, quoted } from '@/core/base/words';
import { DAYS_KEPT } from '@/core/library/countdown';
import { listDeleted, purgeDeleted, restoreDeleted, type DeletedItem } from '@/core/library/recently-deleted';
import { usePegline, useRecords } from '@/hooks/pegline';

import { DeletedCard, describeDeleted } from './deleted-card';

export function RecentlyDeletedScreen(): ReactNode {
  const pegline = usePegline();
  const items = useRecords(listDeleted);
  const { run } = useAction();

  const nameOf = (chosen: DeletedItem[]): string => {
    if (chosen.length > 1) return counted(chosen.length, 'item');
    const name = quoted(describeDeleted(pegline, chosen[0]).name);
    return chosen[0].table === 'voiceNotes' ? `The voice note of ${name}` : name;
  };
  const restore = async (chosen: DeletedItem[]): Promise<void> => {
    await restoreDeleted(pegline, chosen);
    toast(`${nameOf(chosen)} restored`);
  };
  const purge = async (chosen: DeletedItem[]): Promise<void> => {
    const art =
      chosen.length > 1 ? 0 : items.filter(({ record }) => record.deletedWith === chosen[0].record.id).length;
    const sure = await confirm({
      title: 'Delete for good?',
      message: `${nameOf(chosen)}${art > 0 ? ` and their ${counted(art, 'piece')}` : ''} will be erased here and on any device that syncs. This can’t be undone. Backups keep their copy.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (sure) await purgeDeleted(pegline, chosen);
  };
  const openMenu = async (): Promise<void> => {
    const act = await choose('Recently Deleted', [
      { value: restore, label: 'Restore all', icon: 'arrow-undo-outline' },
      { value: purge, label: 'Delete all now', icon: 'trash-outline', danger: true },
    ]);
    await act?.(items);
  };

  if (items.length === 0) {
    return (
      <Screen fill title="Recently Deleted">
        <EmptyState
          scene="bareLine"
          title="Nothing deleted"
          message={`Whatever you delete waits here for ${DAYS_KEPT} days, in case you change your mind.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      fill
      title="Recently Deleted"
      subtitle={`${counted(items.length, 'item')}, kept for ${DAYS_KEPT} days`}
      actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={() => run(openMenu)} />}
    >
      <FlatList
        data={items}
        keyExtractor={({ table, record }) => table + record.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <DeletedCard
            item={item}
            onRestore={() => run(() => restore([item]))}
            onPurge={() => run(() => purge([item]))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: GAP,
    padding: GUTTER,
    paddingTop: 4,
  },
});
