import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button, ButtonRow } from '@/components/ui/button';
import { inform } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/notice';
import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { describeLostFiles } from '@/core/backup/reports';
import { counted, listed } from '@/core/base/words';
import { createTask } from '@/core/base/work';
import { listLostFiles } from '@/core/library/lost-files';
import type { Pegline } from '@/core/pegline';
import { folderOf } from '@/core/storage/relations';
import { usePegline, useRecords, useSetting } from '@/hooks/pegline';

const recovering = createTask();

const countsOf = (photos: number, photoNoun: string, voiceNotes: number): string =>
  listed(
    compact([photos > 0 && counted(photos, photoNoun), voiceNotes > 0 && counted(voiceNotes, 'voice note')]),
  );

async function recover({ recovery }: Pegline): Promise<void> {
  const { pieces, shots, voiceNotes, damaged } = await recovering.run(recovery.recover);
  const outcome = `${countsOf(pieces + shots, 'piece', voiceNotes) || 'Nothing'} recovered`;
  if (damaged === 0) return toast(outcome);
  await inform(
    outcome,
    `${counted(damaged, 'file was', 'files were')} too damaged to use. A backup may hold a good copy.`,
  );
}

/** Offers the ways back after a damaged database, and for any photo or recording that has no piece. */
export function RecoveryNotice(): ReactNode {
  const pegline = usePegline();
  const navigation = useNavigation();
  const { run, busy } = useAction();
  const strays = useStore(pegline.recovery.strays);
  const percent = useStore(recovering.progress, (progress) => progress?.percent ?? 0);
  const wasDamaged = useSetting('databaseSetAside');
  if (strays.length === 0 && !wasDamaged) return null;

  const voiceNotes = strays.filter((path) => folderOf(path) === 'voice').length;
  const hasPhotos = strays.length > voiceNotes;
  const message = compact([
    wasDamaged && 'Your library’s records were damaged, and have been set aside.',
    strays.length > 0 &&
      `Pegline found ${countsOf(strays.length - voiceNotes, 'photo', voiceNotes)} that ${strays.length === 1 ? 'isn’t' : 'aren’t'} in your Library.`,
    (hasPhotos || wasDamaged) && 'A backup also brings back titles, dates and albums.',
  ]).join(' ');
  const toBackup = { label: 'Restore', kind: 'plain', onPress: () => navigation.navigate('Backup') } as const;
  const onward =
    strays.length > 0
      ? { label: 'Recover', busy, progress: percent / 100, onPress: () => run(() => recover(pegline)) }
      : { label: 'OK', onPress: () => run(() => pegline.settings.update({ databaseSetAside: false })) };
  return (
    <Notice icon="help-buoy-outline" message={message}>
      <ButtonRow buttons={[...(hasPhotos || wasDamaged ? [toBackup] : []), { ...onward, kind: 'soft' }]} />
    </Notice>
  );
}

/** Names the originals and recordings that this device has lost. It can be put away until the next launch. */
export function LostFilesNotice(): ReactNode {
  const navigation = useNavigation();
  const lost = useRecords(listLostFiles);
  const [isPutAway, setPutAway] = useState(false);
  if (lost.length === 0 || isPutAway) return null;
  return (
    <Notice icon="alert-circle-outline" message={describeLostFiles(lost)}>
      <Button kind="soft" label="Repair from a backup" onPress={() => navigation.navigate('Backup')} />
      <Button kind="plain" label="Not now" onPress={() => setPutAway(true)} />
    </Notice>
  );
}
