import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { choose } from '@/components/ui/dialogs';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { colourAll, rotateAll } from '@/core/scanning/adjustments';
import { listCards } from '@/core/scanning/batch';
import { binnedIds, setBinned } from '@/core/scanning/bin';
import { usePegline } from '@/hooks/pegline';

import { useImport } from '../use-import';

/** What can be done to the whole batch at once. */
export function BatchMenu(): ReactNode {
  const pegline = usePegline();
  const importPhotos = useImport();
  const { run } = useAction();

  const open = async (): Promise<void> => {
    const bright = listCards(pegline.store.getState()).every(({ colour }) => colour !== 'asShot');
    const binned = binnedIds(pegline.store.getState());
    const bringBack = {
      value: () => setBinned(pegline, binned, false),
      label: `Bring back ${counted(binned.length, 'deleted piece')}`,
      icon: 'trash-bin-outline',
    } as const;
    const command = await choose('Whole batch', [
      { value: () => rotateAll(pegline, 90), label: 'Rotate all right', icon: 'arrow-redo-outline' },
      { value: () => rotateAll(pegline, 270), label: 'Rotate all left', icon: 'arrow-undo-outline' },
      {
        value: () => colourAll(pegline, bright ? 'asShot' : 'auto'),
        label: bright ? 'Turn off Brighten paper' : 'Brighten paper on all',
        detail: bright
          ? 'Back to the colours as photographed'
          : 'Lifts lamplight and soft shadow from white paper',
        icon: 'sunny-outline',
      },
      { value: importPhotos, label: 'Import from photos', icon: 'images-outline' },
      ...(binned.length > 0 ? [bringBack] : []),
    ]);
    await command?.();
  };
  return <IconButton icon="ellipsis-horizontal" label="More" onPress={() => run(open)} />;
}
