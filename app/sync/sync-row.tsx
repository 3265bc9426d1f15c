import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useAction } from '@/components/use-action';
import type { SyncState } from '@/core/sync/sync';
import { useIsPro, usePegline, useSetting } from '@/hooks/pegline';

import { when } from '../backup/when';
import { SyncNotice } from './sync-notice';
import { SYNCED_DEVICES } from './synced-devices';

function statusOf(state: SyncState, lastSyncAt: number | null): string {
  const last = lastSyncAt === null ? 'Not synced yet' : `Last synced ${when(lastSyncAt)}`;
  if (state.phase === 'idle') return last;
  if (state.phase !== 'syncing') return `Paused\n${last}`;
  if (!state.transfer) return `Checking…\n${last}`;
  const { direction, progress } = state.transfer;
  return `${direction === 'sending' ? 'Sending' : 'Receiving'}… ${Math.floor(progress * 100)}%\n${last}`;
}

export function SyncRow(): ReactNode {
  const { services, sync } = usePegline();
  const navigation = useNavigation();
  const { run } = useAction();
  const state = useStore(sync.state);
  const isPro = useIsPro();
  const isOn = useSetting('syncEnabled') && isPro;
  const lastSyncAt = useSetting('lastSyncAt');

  if (!services.syncStore) {
    return (
      <Row
        icon="cloud-offline-outline"
        label="Sync isn’t available"
        detail="It needs a phone or tablet. Use Backup to move your library."
        onPress={() => navigation.navigate('Backup')}
      />
    );
  }
  const { cloudName } = services.syncStore;
  const offer = isPro ? `The same art on your ${SYNCED_DEVICES[cloudName]}` : 'Part of Pro';
  return (
    <>
      <Row
        role="switch"
        icon={isOn && state.phase === 'idle' ? 'cloud-done-outline' : 'cloud-outline'}
        label={`${cloudName} sync`}
        detail={isOn ? statusOf(state, lastSyncAt) : offer}
        checked={isOn}
        onPress={() => run(() => sync.setEnabled(!isOn))}
      />
      {isOn && (state.phase === 'idle' || state.phase === 'syncing') && (
        <Button
          kind="quiet"
          icon="sync-outline"
          label="Sync now"
          busy={state.phase === 'syncing'}
          onPress={sync.run}
        />
      )}
      {isOn && <SyncNotice state={state} cloud={services.syncStore} />}
    </>
  );
}
