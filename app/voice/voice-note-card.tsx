import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { voiceNoteOf } from '@/core/library/artworks';
import { requirePro } from '@/core/pro/limits';
import { deleteVoiceNote } from '@/core/voice/voice-notes';
import { useIsPro, usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

import { NotePlayer } from './note-player';
import { NoteRecorder } from './note-recorder';
import { ProLock } from './pro-lock';
import { startRecording, stopRecording, useRecording } from './recording';

const REPLACE = {
  title: 'Replace this voice note?',
  message: 'Once the new one is saved, this one goes to Recently Deleted.',
  confirmLabel: 'Record',
};
const DELETE = {
  title: 'Delete this voice note?',
  message: 'The recording goes to Recently Deleted. The artwork stays.',
  confirmLabel: 'Delete',
  danger: true,
};
const DISCARD = { ...DELETE, message: 'It was never saved, so it can’t be brought back.' };

/** A piece's voice note: the Pro lock, the recorder or the player. */
export function VoiceNoteCard({ artworkId }: { artworkId: string }): ReactNode {
  const pegline = usePegline();
  const { openSystemSettings } = useServices();
  const isPro = useIsPro();
  const note = useRecords((records) => voiceNoteOf(records, artworkId));
  // An unsaved note holds the microphone, so every piece shows it until it is settled.
  const phase = useRecording((recording) =>
    recording.artworkId === artworkId || recording.phase?.name === 'unsaved' ? recording.phase : null,
  );
  const offerUndo = useUndo();
  const { run } = useAction();
  useFocusEffect(useCallback(() => () => stopRecording(artworkId), [artworkId]));

  const record = (): void =>
    run(async () => {
      requirePro(pegline, 'voiceNotes');
      if (!note || (await confirm(REPLACE))) startRecording(artworkId);
    });
  const remove = (): void =>
    run(
      async () =>
        (await confirm(DELETE)) && offerUndo('Voice note deleted', await deleteVoiceNote(pegline, artworkId)),
    );

  if (phase?.name === 'unsaved') {
    const discard = (): void => run(async () => (await confirm(DISCARD)) && phase.retry(false));
    return (
      <Card>
        <Notice tone="error" message={`Your last recording isn’t saved yet. ${phase.reason}`} />
        <ButtonRow
          buttons={[
            { label: 'Discard', kind: 'quiet', onPress: discard },
            { label: 'Try again', onPress: () => phase.retry(true) },
          ]}
        />
      </Card>
    );
  }

  const busy = !!phase && phase.name !== 'refused';
  if (!isPro && !note && !busy) return <ProLock onPress={record} />;
  return (
    <Card>
      {note && !busy ? (
        <NotePlayer key={note.filePath} note={note} locked={!isPro} onReplace={record} onDelete={remove} />
      ) : (
        <NoteRecorder phase={phase} onRecord={record} onStop={() => stopRecording(artworkId)} />
      )}
      {phase?.name === 'refused' && (
        <Notice
          tone="error"
          icon="mic-off-outline"
          message="Pegline needs the microphone to record. Allow it in Settings, then try again."
        >
          <Button kind="soft" label="Open Settings" onPress={() => run(openSystemSettings)} />
        </Notice>
      )}
    </Card>
  );
}
