import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import noop from 'lodash/noop';

import { setAudioMode } from '@/app/voice/recording';
import { recordTake, type Recorder, type Take } from '@/core/voice/take';

import { needed, type Subject } from './check';

async function record(recorder: Recorder, ms: number): Promise<Take> {
  needed((await requestRecordingPermissionsAsync()).granted, 'The microphone was not allowed');
  await setAudioMode('record');
  const stopper = new AbortController();
  const onSound = (durationMs: number): void => void (durationMs >= ms && stopper.abort());
  return recordTake(recorder, { stop: stopper.signal, onSound, onStopped: noop }).finally(() =>
    setAudioMode('play'),
  );
}

function play(uri: string): Promise<number> {
  const player = createAudioPlayer(uri, { updateInterval: 100 });
  let reached = 0;
  return new Promise<number>((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error }) => {
      reached = Math.max(reached, currentTime);
      if (error) reject(new Error(error));
      if (didJustFinish) resolve(Math.round(reached * 1000));
    });
    player.play();
  }).finally(() => player.remove());
}

/** expo-audio, which lends a recorder only to a component. */
export function useSound(): Subject['sound'] {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  return { record: (ms) => record(recorder, ms), play };
}
