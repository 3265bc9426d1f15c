import noop from 'lodash/noop';

import { UserError } from '../base/errors';
import { throwIfCancelled } from '../base/work';

export const MAX_NOTE_MS = 5 * 60 * 1000;
/** Anything shorter is a slip of the thumb, which mustn't replace a note. */
const MIN_NOTE_MS = 1000;
const POLL_MS = 100;
/** iOS never reports the end of a recording that a call interrupted, though its file is whole. */
const REPORT_WAIT_MS = 3000;
const SILENCE_DB = -50;

interface Report {
  isFinished: boolean;
  /** Null if the file is unusable. */
  url: string | null;
}

/** What a take needs of expo-audio's recorder. */
export interface Recorder {
  /** Turns false, with no report, when a call or the system interrupts. */
  readonly isRecording: boolean;
  readonly uri: string | null;
  prepareToRecordAsync(): Promise<void>;
  record(options: { forDuration: number }): void;
  /** The duration is 0 once it has stopped. */
  getStatus(): { durationMillis: number; metering?: number };
  stop(): Promise<void>;
  addListener(event: 'recordingStatusUpdate', listener: (report: Report) => void): { remove(): void };
}

/** A finished recording, still in the recorder's own folder. */
export interface Take {
  uri: string;
  durationMs: number;
}

export interface TakeOptions {
  /** Ends the take and keeps it. */
  stop: AbortSignal;
  /** `level` runs from 0, silence, to 1. */
  onSound(durationMs: number, level: number): void;
  onStopped(): void;
}

/** Follows a running recorder until it should stop, and resolves with the length recorded. */
function listen(recorder: Recorder, { stop, onSound }: TakeOptions): Promise<number> {
  const startedAt = Date.now();
  let durationMs = 0;
  return new Promise((resolve) => {
    const sample = (): void => {
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      durationMs = Math.min(MAX_NOTE_MS, Math.max(durationMs, Math.round(durationMillis)));
      if (recorder.isRecording && !stop.aborted)
        return onSound(durationMs, Math.min(1, Math.max(0, 1 - metering / SILENCE_DB)));
      clearInterval(poll);
      stop.removeEventListener('abort', sample);
      const ranOut = !stop.aborted && Date.now() - startedAt > MAX_NOTE_MS - MIN_NOTE_MS;
      resolve(ranOut ? MAX_NOTE_MS : durationMs);
    };
    const poll = setInterval(sample, POLL_MS);
    // Android runs no timers in the background, so a stop can't wait for the next poll.
    stop.addEventListener('abort', sample);
  });
}

/** Records until told to stop, until the time is up or until the system takes the microphone. */
export async function recordTake(recorder: Recorder, options: TakeOptions): Promise<Take> {
  throwIfCancelled(options.stop);
  await recorder.prepareToRecordAsync();
  let settle: (uri: string | null) => void = noop;
  const file = new Promise<string | null>((resolve) => (settle = resolve));
  const reports = recorder.addListener('recordingStatusUpdate', ({ isFinished, url }) => {
    if (isFinished) settle(url);
  });

  recorder.record({ forDuration: MAX_NOTE_MS / 1000 });
  const durationMs = await listen(recorder, options);
  options.onStopped();
  // It may have stopped by itself already. Either way, its report says whether the file is good.
  await recorder.stop().catch(noop);
  const unreported = setTimeout(() => settle(recorder.uri), REPORT_WAIT_MS);
  const uri = await file;
  clearTimeout(unreported);
  reports.remove();

  if (durationMs < MIN_NOTE_MS) {
    throw new UserError(
      options.stop.aborted
        ? 'That was too short to keep. Record for a second or more.'
        : 'The microphone is busy. End any call, then try again.',
    );
  }
  if (!uri) throw new UserError('The microphone stopped working, so nothing was recorded. Please try again.');
  return { uri, durationMs };
}
