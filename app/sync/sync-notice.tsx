import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/components/use-action';
import { messageOf } from '@/core/base/errors';
import type { PauseReason } from '@/core/services/sync-store';
import type { SyncState } from '@/core/sync/sync';
import { usePegline } from '@/hooks/pegline';

const KEPT = 'Your changes are kept until then.';

const MESSAGES: Record<PauseReason, string> = {
  signedOut: `You’re signed out of iCloud. Sync carries on once you sign in, in the Settings app. ${KEPT}`,
  unreachable: `iCloud can’t be reached. Pegline will try again when you next open it. ${KEPT}`,
  busy: `iCloud is busy. Pegline will try again shortly. ${KEPT}`,
  quota: `Your iCloud storage is full. Sync carries on once there is room. ${KEPT}`,
  newerVersion: `Another of your devices has a newer Pegline. Update this one to carry on. ${KEPT}`,
  accountChanged: 'This device now uses a different iCloud account. Nothing goes to it unless you say so.',
  erased: 'Pegline’s data was removed from iCloud. Your library is still on this device.',
};

const UPLOAD_QUESTION = {
  title: 'Upload your library?',
  message:
    'Every piece and voice note here will be copied to the iCloud account that is signed in now, and any Pegline art already there will be added to this device.',
  confirmLabel: 'Upload',
};

/** Why sync has stopped, and the way on. */
export function SyncNotice({ state }: { state: SyncState }): ReactNode {
  const { sync } = usePegline();
  const { run } = useAction();
  const tryAgain = <Button kind="soft" label="Try again" onPress={() => run(sync.run)} />;
  if (state.phase === 'failed') {
    return (
      <Notice tone="error" message={messageOf(state.error)}>
        {tryAgain}
      </Notice>
    );
  }
  if (state.phase !== 'paused') return null;

  const upload = (): void => run(async () => (await confirm(UPLOAD_QUESTION)) && sync.startAfresh());
  const ways: Partial<Record<PauseReason, ReactNode>> = {
    signedOut: tryAgain,
    unreachable: tryAgain,
    quota: tryAgain,
    accountChanged: <Button kind="soft" label="Sync with this account" onPress={upload} />,
    erased: <Button kind="soft" label="Upload it again" onPress={upload} />,
  };
  return (
    <Notice icon="pause-circle-outline" message={MESSAGES[state.reason]}>
      {ways[state.reason]}
    </Notice>
  );
}
