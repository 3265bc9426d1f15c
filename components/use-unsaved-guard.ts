import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { confirm } from './ui/dialogs';

interface UnsavedGuard {
  /** For each field's prop of that name. */
  onUnsaved(unsaved: boolean): void;
  hasUnsaved: boolean;
  /** Asks, if need be, before some other way of leaving the fields. */
  mayLeave(): Promise<boolean>;
}

/** A field's side of the guard: reports for as long as it holds unsaved text. */
export function useTellUnsaved(isUnsaved: boolean, onUnsaved: UnsavedGuard['onUnsaved'] | undefined): void {
  const tell = useEffectEvent((unsaved: boolean) => onUnsaved?.(unsaved));
  useEffect(() => {
    if (!isUnsaved) return;
    tell(true);
    return () => tell(false);
  }, [isUnsaved]);
}

/** Keeps count of the fields that hold unsaved text. A sheet calls `mayLeave` before it closes. */
export function useUnsavedFields(): UnsavedGuard {
  const [fields, setFields] = useState(0);
  const hasUnsaved = fields > 0;
  const mayLeave = async (): Promise<boolean> =>
    !hasUnsaved ||
    confirm({
      title: 'Leave without saving?',
      message: 'Some of what you typed isn’t saved. The note under it says why.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      danger: true,
    });
  return { hasUnsaved, mayLeave, onUnsaved: (unsaved) => setFields((count) => count + (unsaved ? 1 : -1)) };
}

/** Asks before leaving a screen whose fields hold unsaved text. */
export function useUnsavedGuard(): UnsavedGuard {
  const navigation = useNavigation();
  const guard = useUnsavedFields();
  usePreventRemove(guard.hasUnsaved, async ({ data }) => {
    if (await guard.mayLeave()) navigation.dispatch(data.action);
  });
  return guard;
}
