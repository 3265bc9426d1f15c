import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import noop from 'lodash/noop';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { toast } from '@/components/ui/toast';
import { messageOf } from '@/core/base/errors';
import { CancelledError } from '@/core/base/work';
import type { Pegline } from '@/core/pegline';
import { MAX_NOTE_MS, type Recorder } from '@/core/voice/take';
import { recordVoiceNote } from '@/core/voice/voice-notes';

/** How many of the latest levels the meter shows. */
export const METER_BARS = 36;

export type Phase =
  | { name: 'starting' | 'saving' | 'refused' }
  | { name: 'recording'; durationMs: number; levels: number[] }
  | { name: 'unsaved'; reason: string; retry(wanted: boolean): void };

export interface Request {
  artworkId: string;
  stopper: AbortController;
}

interface Recording {
  /** Set from Record until the note is saved or given up. */
  request: Request | null;
  /** The piece that `phase` is about. */
  artworkId: string | null;
  phase: Phase | null;
}

/** The app's one recording. It lives outside the screens, so that leaving one can't cut its saving short. */
export const useRecording = create<Recording>(() => ({ request: null, artworkId: null, phase: null }));

const enter = (phase: Phase): void => useRecording.setState({ phase });

export function startRecording(artworkId: string): void {
  if (useRecording.getState().request) return;
  const request = { artworkId, stopper: new AbortController() };
  useRecording.setState({ request, artworkId, phase: { name: 'starting' } });
}

/** Stops and keeps the recording, if one is being made for this piece. */
export function stopRecording(artworkId: string): void {
  const { request } = useRecording.getState();
  if (request?.artworkId === artworkId) request.stopper.abort();
}

/** Notes are heard with the ringer off too, and pause other apps' sound. */
export const setAudioMode = (mode: 'record' | 'play'): Promise<void> =>
  setAudioModeAsync({
    allowsRecording: mode === 'record',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });

function offerRetry(error: unknown): Promise<boolean> {
  toast('Your voice note isn’t saved yet. You can try again under its artwork.', { tone: 'error' });
  return new Promise<boolean>((retry) => enter({ name: 'unsaved', reason: messageOf(error), retry })).finally(
    () => enter({ name: 'saving' }),
  );
}

async function record(pegline: Pegline, recorder: Recorder, { artworkId, stopper }: Request): Promise<void> {
  // Left alone, the recorder would only pause, and a kill in the background would leave its file unplayable.
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && stopper.abort());
  let levels: number[] = [];
  try {
    await setAudioMode('record');
    const note = await recordVoiceNote(pegline, artworkId, recorder, {
      stop: stopper.signal,
      onSound(durationMs, level) {
        levels = [...levels, level].slice(-METER_BARS);
        enter({ name: 'recording', durationMs, levels });
      },
      onStopped: () => enter({ name: 'saving' }),
      shouldRetry: offerRetry,
    });
    toast(note.durationMs === MAX_NOTE_MS ? 'That’s five minutes. Voice note saved' : 'Voice note saved');
  } finally {
    leaving.remove();
    await setAudioMode('play').catch(noop);
  }
}

/** Sees a request through, from asking for the microphone to telling the user how it ended. */
export async function fulfil(pegline: Pegline, recorder: Recorder, request: Request): Promise<void> {
  let phase: Phase | null = null;
  try {
    const { granted } = await requestRecordingPermissionsAsync();
    if (granted) await record(pegline, recorder, request);
    else phase = { name: 'refused' };
  } catch (error) {
    if (!(error instanceof CancelledError)) toast(messageOf(error), { tone: 'error' });
  }
  useRecording.setState({ request: null, phase });
}
