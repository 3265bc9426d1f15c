import { toast } from '@/components/ui/toast';
import { useReportError } from '@/components/use-action';
import type { Undo } from '@/core/scanning/cards';

/** Says what has just been done to some cards, with the way to take it back. */
export function useOfferUndo(): (message: string, undo: Undo) => void {
  const reportError = useReportError();
  return (message, undo) =>
    toast(message, { action: { label: 'Undo', onPress: () => undo().catch(reportError) } });
}
