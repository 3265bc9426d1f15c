import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { recordVoiceNote } from '@/core/voice/voice-notes';

import { testFolder } from './library';

/**
 * A recorder that behaves as expo-audio's Swift and Kotlin read: it stops by itself when the time is up, forgets
 * its duration once stopped, and after an interruption reports nothing. `headStartMs` spares a test the wait.
 */
export function standInRecorder(uri: string | null, headStartMs = 0) {
  const listeners = new Set<(report) => void>();
  let startedAt = 0;
  let interruptedAfter = null;
  let limit;
  const elapsed = () => Date.now() - startedAt + headStartMs;
  const recorder = {
    uri,
    isRecording: false,
    async prepareToRecordAsync() {},
    record({ forDuration }) {
      recorder.isRecording = true;
      startedAt = Date.now();
      limit = setTimeout(recorder.stop, forDuration * 1000);
    },
    interrupt() {
      interruptedAfter = elapsed();
      recorder.isRecording = false;
    },
    getStatus: () => ({
      durationMillis: recorder.isRecording ? elapsed() : (interruptedAfter ?? 0),
      metering: -25,
    }),
    async stop() {
      clearTimeout(limit);
      if (recorder.isRecording) listeners.forEach((listener) => listener({ isFinished: true, url: uri }));
      recorder.isRecording = false;
      interruptedAfter = null;
    },
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return recorder;
}

/** Records a note of about ten seconds whose file holds `words`. */
export function tell(
  { pegline },
  artworkId,
  words,
  { whileRecording = (): unknown => null, shouldRetry = async () => false } = {},
) {
  const file = join(testFolder(), 'take.m4a');
  writeFileSync(file, words);
  const stopper = new AbortController();
  let meanwhile;
  return recordVoiceNote(pegline, artworkId, standInRecorder(pathToFileURL(file).href, 10_000), {
    stop: stopper.signal,
    onSound: () => (meanwhile ??= Promise.resolve(whileRecording()).then(() => stopper.abort())),
    onStopped() {},
    shouldRetry,
  });
}
