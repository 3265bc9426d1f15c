import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/round-button';
import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAction, useReportError } from '@/components/use-action';
import type { VoiceNote } from '@/core/storage/records';
import { useServices } from '@/hooks/services';
import { useStayAwake } from '@/hooks/stay-awake';

import { setAudioMode } from './recording';
import { Scrubber } from './scrubber';

interface Props {
  note: VoiceNote;
  /** Recording again needs Pro. */
  locked: boolean;
  onReplace(): void;
  onDelete(): void;
}

export function NotePlayer({ note, locked, onReplace, onDelete }: Props): ReactNode {
  const { files } = useServices();
  const player = useAudioPlayer(files.uri(note.filePath), { updateInterval: 100 });
  const { playing, currentTime, error } = useAudioPlayerStatus(player);
  const focused = useIsFocused();
  const reportError = useReportError();
  const { run } = useAction();
  const seek = (positionMs: number): void => void player.seekTo(positionMs / 1000).catch(reportError);

  useStayAwake(playing);
  useEffect(() => {
    if (playing && !focused) player.pause();
  }, [player, playing, focused]);
  useEventListener(player, 'playbackStatusUpdate', ({ didJustFinish }) => {
    if (!didJustFinish) return;
    // Android would play on from wherever it is sent.
    player.pause();
    seek(0);
  });

  const play = (): void => run(() => setAudioMode('play').then(() => player.play()));

  return (
    <>
      <View style={[styles.line, styles.heading]}>
        <Text variant="cardTitle" style={styles.title}>
          Voice note
        </Text>
        <IconButton
          icon={locked ? 'lock-closed-outline' : 'mic-outline'}
          label={locked ? 'Record again. Locked: part of Pro' : 'Record again'}
          onPress={onReplace}
        />
        <IconButton icon="trash-outline" label="Delete voice note" onPress={onDelete} />
      </View>
      {error ? (
        <Notice tone="error" message="This recording can’t be played. Its file may be damaged." />
      ) : (
        <View style={[styles.line, styles.transport]}>
          {playing ? (
            <RoundButton icon="pause" label="Pause voice note" onPress={() => player.pause()} />
          ) : (
            <RoundButton icon="play" label="Play voice note" onPress={play} />
          )}
          <Scrubber positionMs={currentTime * 1000} durationMs={note.durationMs} onSeek={seek} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  heading: { marginVertical: -8, marginRight: -8 },
  title: { flex: 1 },
  transport: { gap: 18 },
});
