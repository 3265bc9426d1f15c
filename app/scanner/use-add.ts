import { useNavigation } from '@react-navigation/native';

import { choose } from '@/components/ui/dialogs';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { listCards } from '@/core/scanning/batch';
import { startAdding } from '@/core/scanning/labels';
import { usePegline } from '@/hooks/pegline';

import { useImport } from './use-import';

const askAboutKept = (count: number): Promise<'finish' | 'join' | undefined> =>
  choose(`${counted(count, 'piece')} not saved yet`, [
    {
      value: 'finish',
      label: 'Finish that batch first',
      detail: 'Review and save it',
      icon: 'layers-outline',
    },
    { value: 'join', label: 'Add to that batch', detail: 'New pieces are dated today', icon: 'add' },
  ]);

/** Starts a scan or an import. It never joins a kept batch without asking. */
export function useAdd(): (way: 'single' | 'batch' | 'import') => void {
  const navigation = useNavigation();
  const pegline = usePegline();
  const importPhotos = useImport();
  const { run } = useAction();
  return (way) =>
    run(async () => {
      const kept = listCards(pegline.store.getState()).length;
      const answer = kept > 0 ? await askAboutKept(kept) : 'join';
      if (answer === 'finish') navigation.navigate('Review');
      if (answer !== 'join') return;
      await startAdding(pegline);
      if (way === 'import') await importPhotos();
      else navigation.navigate('Scanner', { mode: way });
    });
}
