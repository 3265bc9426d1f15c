import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { choose } from '@/components/ui/dialogs';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { rotateAll } from '@/core/scanning/adjustments';
import { deletedIds, setBinned } from '@/core/scanning/bin';
import { usePegline } from '@/hooks/pegline';

import { useImport } from '../use-import';

/** What can be done to the whole batch at once. */
export function BatchMenu(): ReactNode {
  const pegline = usePegline();
  const importPhotos = useImport();
  const { run } = useAction();

  const open = async (): Promise<void> => {
    const deleted = deletedIds(pegline.store.getState());
    const bringBack = {
      value: () => setBinned(pegline, deleted, false),
      label: `Bring back ${counted(deleted.length, 'deleted piece')}`,
      icon: 'trash-bin-outline',
    } as const;
    const command = await choose('Whole batch', [
      { value: () => rotateAll(pegline, 90), label: 'Rotate all right', icon: 'arrow-redo-outline' },
      { value: () => rotateAll(pegline, 270), label: 'Rotate all left', icon: 'arrow-undo-outline' },
      { value: importPhotos, label: 'Import from photos', icon: 'images-outline' },
      ...(deleted.length > 0 ? [bringBack] : []),
    ]);
    await command?.();
  };
  return <IconButton icon="ellipsis-horizontal" label="More" onPress={() => run(open)} />;
}
