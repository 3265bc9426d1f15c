import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/components/use-action';
import { messageOf } from '@/core/base/errors';
import type { CloudName, PauseReason, SyncStore } from '@/core/services/sync-store';
import type { SyncState } from '@/core/sync/sync';
import { usePegline } from '@/hooks/pegline';

const KEPT = 'Your changes are kept until then.';

const SIGNED_OUT: Record<CloudName, string> = {
  iCloud: 'You’re signed out of iCloud. Sync carries on once you sign in, in the Settings app.',
  'Google Drive':
    'Pegline has no access to its folder in your Google Drive. Sync carries on once you allow it.',
};

const messagesFor = (cloud: CloudName): Record<PauseReason, string> => ({
  signedOut: `${SIGNED_OUT[cloud]} ${KEPT}`,
  unreachable: `${cloud} can’t be reached. Pegline will try again shortly. ${KEPT}`,
  busy: `${cloud} is busy. Pegline will try again shortly. ${KEPT}`,
  quota: `Your ${cloud} storage is full. Sync carries on once there is room. ${KEPT}`,
  newerVersion: `Another of your devices has a newer Pegline. Update this one to carry on. ${KEPT}`,
  accountChanged: `This device now uses a different ${cloud} account. Nothing goes to it unless you say so.`,
  erased: `Pegline’s data was removed from ${cloud}. Your library is still on this device.`,
});

const askToUpload = (cloud: CloudName): Promise<boolean> =>
  confirm({
    title: 'Upload your library?',
    message: `Every piece and voice note here will be copied to the ${cloud} account that is signed in now, and any Pegline art already there will be added to this device.`,
    confirmLabel: 'Upload',
  });

/** Why sync has stopped, and the way on. */
export function SyncNotice({ state, cloud }: { state: SyncState; cloud: SyncStore }): ReactNode {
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

  const upload = (): void => run(async () => (await askToUpload(cloud.cloudName)) && sync.startAfresh());
  const ways: Partial<Record<PauseReason, ReactNode>> = {
    signedOut: cloud.askConsent ? (
      <Button kind="soft" label="Allow access" onPress={() => run(sync.allowAccess)} />
    ) : (
      tryAgain
    ),
    unreachable: tryAgain,
    quota: tryAgain,
    accountChanged: <Button kind="soft" label="Sync with this account" onPress={upload} />,
    erased: <Button kind="soft" label="Upload it again" onPress={upload} />,
  };
  return (
    <Notice icon="pause-circle-outline" message={messagesFor(cloud.cloudName)[state.reason]}>
      {ways[state.reason]}
    </Notice>
  );
}
