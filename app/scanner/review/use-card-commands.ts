import { useNavigation } from '@react-navigation/native';

import { setBinned } from '@/core/scanning/bin';
import { usePegline } from '@/hooks/pegline';

import { useOfferUndo } from '../use-offer-undo';

interface CardCommands {
  retake(id: string): void;
  /** Deletes cards, and says so with an Undo. */
  remove(ids: string[], message: string): Promise<void>;
}

export function useCardCommands(): CardCommands {
  const navigation = useNavigation();
  const pegline = usePegline();
  const offerUndo = useOfferUndo();
  return {
    retake: (id) => navigation.navigate('Scanner', { mode: 'single', replaces: id }),
    async remove(ids, message) {
      await setBinned(pegline, ids, true);
      offerUndo(message, () => setBinned(pegline, ids, false));
    },
  };
}
