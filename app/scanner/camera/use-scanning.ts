import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { haptic } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { addPhotos, listCards } from '@/core/scanning/batch';
import { createShutter } from '@/core/scanning/shutter';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

import { useImport } from '../use-import';
import { useLeaveQuestion } from '../use-leave-question';

interface Scanning {
  count: number;
  /** A shot has not reached the disk yet. */
  shooting: boolean;
  /** The picker or the system's scanner is in front. */
  covered: boolean;
  /** Resolves with the shot's id. */
  shoot(capture: () => Promise<string>): Promise<string>;
  finish(): void;
  importPhotos(): void;
  openSystemScanner?: () => void;
}

/** What the Scanner's buttons do. Every way out first lets the shots under way reach the disk. */
export function useScanning(replaces: string | undefined): Scanning {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { scanWithSystem } = useServices();
  const { run } = useAction();
  const [shutter] = useState(() => createShutter(pegline));
  const [covered, setCovered] = useState(false);
  const shooting = useStore(shutter.pending, (pending) => pending > 0);
  const count = useRecords((records) => listCards(records).length);
  const overReview = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Review'));
  useLeaveQuestion({
    ask: !overReview && (count > 0 || shooting),
    waitFor: shooting ? shutter.settled : undefined,
  });

  // Goes back to Review if it lies beneath, and otherwise gives it the Scanner's place.
  const openReview = (): void => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Review'));
  };
  const pick = useImport(openReview, replaces);
  const cover = (work: () => Promise<void>): void =>
    run(async () => {
      await shutter.settled();
      setCovered(true);
      await work().finally(() => setCovered(false));
    });

  return {
    count,
    shooting,
    covered,
    async shoot(capture) {
      const id = await shutter.press(capture, replaces);
      haptic('commit');
      AccessibilityInfo.announceForAccessibility(
        counted(listCards(pegline.store.getState()).length, 'piece'),
      );
      return id;
    },
    finish: () => run(() => shutter.settled().then(openReview)),
    importPhotos: () => cover(pick),
    openSystemScanner:
      scanWithSystem &&
      (() =>
        cover(async () => {
          const pages = await scanWithSystem();
          await addPhotos(
            pegline,
            pages.map((page) => ({ ...page, source: 'scan', precropped: true })),
          );
          if (pages.length > 0) openReview();
        })),
  };
}
