import { undoRemoval, type Removal } from '@/core/library/recently-deleted';
import { usePegline } from '@/hooks/pegline';

import { toast } from './ui/toast';
import { useReportError } from './use-action';

export type OfferUndo = (message: string, removal: Removal) => void;

/** Says what has just been deleted or taken out of a list, with the way to take it back. */
export function useUndo(): OfferUndo {
  const pegline = usePegline();
  const reportError = useReportError();
  return (message, removal) => {
    const onPress = (): void => void undoRemoval(pegline, removal).catch(reportError);
    if (removal.length > 0) toast(message, { action: { label: 'Undo', onPress } });
  };
}
