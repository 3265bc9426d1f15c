import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';

import type { VoiceNote } from '@/core/storage/records';
import { useServices } from '@/hooks/services';

import { setAudioMode } from '../voice/recording';

/** A recording that never reports its end mustn't stop the show for good. */
const PATIENCE_MS = 5000;

interface Props {
  note: VoiceNote;
  playing: boolean;
  onEnd(): void;
}

/** Plays a slide's voice note once. */
export function SlideVoice({ note, playing, onEnd }: Props): null {
  const player = useAudioPlayer(useServices().files.uri(note.filePath));
  const { didJustFinish, error } = useAudioPlayerStatus(player);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (didJustFinish || error) end();
  }, [didJustFinish, error]);

  useEffect(() => {
    if (!playing) return player.pause();
    let isWanted = true;
    setAudioMode('play')
      .then(() => isWanted && player.play())
      .catch(() => end());
    const timer = setTimeout(() => end(), note.durationMs + PATIENCE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [player, playing, note.durationMs]);
  return null;
}
