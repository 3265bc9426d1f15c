import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useReportError } from '@/components/use-action';
import type { SyncState } from '@/core/sync/sync';
import { useIsPro, usePegline, useSetting } from '@/hooks/pegline';

import { when } from '../backup/when';
import { SyncNotice } from './sync-notice';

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
  const reportError = useReportError();
  const state = useStore(sync.state);
  const isPro = useIsPro();
  const isOn = useSetting('syncEnabled') && isPro;
  const lastSyncAt = useSetting('lastSyncAt');

  if (!services.syncStore) {
    return (
      <Row
        icon="cloud-offline-outline"
        label="Sync isn’t available"
        detail="It needs an iPhone or iPad. Use Backup to move your library."
        onPress={() => navigation.navigate('Backup')}
      />
    );
  }
  const offer = isPro ? 'The same art on all your devices' : 'Part of Pro';
  return (
    <>
      <Row
        role="switch"
        icon={isOn && state.phase === 'idle' ? 'cloud-done-outline' : 'cloud-outline'}
        label="iCloud sync"
        detail={isOn ? statusOf(state, lastSyncAt) : offer}
        checked={isOn}
        onPress={() => void sync.setEnabled(!isOn).catch(reportError)}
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
      {isOn && <SyncNotice state={state} />}
    </>
  );
}
