import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { messageOf } from '@/core/base/errors';
import { CancelledError } from '@/core/base/work';
import { LimitError } from '@/core/pro/limits';

import { setOverlaysAside } from './ui/overlays';
import { toast } from './ui/toast';

/** Tells the user why something failed: a free limit opens Upgrade, anything else is a message. */
export function useReportError(): (error: unknown) => void {
  const navigation = useNavigation();
  return (error) => {
    if (error instanceof LimitError) {
      setOverlaysAside(true);
      navigation.navigate('Upgrade', { limit: error.limit });
    } else if (!(error instanceof CancelledError)) {
      toast(messageOf(error), { tone: 'error' });
    }
  };
}

export interface Action {
  /** Does the work and reports its failure. A call while it is busy, such as a double tap, is ignored. */
  run(work: () => Promise<unknown>): void;
  busy: boolean;
}

export function useAction(): Action {
  const reportError = useReportError();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const mark = (value: boolean): void => {
    running.current = value;
    setBusy(value);
  };
  return {
    busy,
    run: (work) => {
      if (running.current) return;
      mark(true);
      new Promise((resolve) => resolve(work())).catch(reportError).finally(() => mark(false));
    },
  };
}
