import { afterEach, describe, expect, test, vi } from 'vitest';

import { messageOf, NoSpaceError } from '@/core/base/errors';
import { deleteArtworks, voiceNoteOf } from '@/core/library/artworks';
import { listDeleted, restoreDeleted } from '@/core/library/recently-deleted';
import { LimitError } from '@/core/pro/limits';
import { refreshEntitlement } from '@/core/pro/purchases';
import { MAX_NOTE_MS, recordTake } from '@/core/voice/take';
import { deleteVoiceNote, formatDuration } from '@/core/voice/voice-notes';

import { atEveryStep, FAULTS, faultyDisk } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary } from '../support/library';
import { standInRecorder, tell } from '../support/recorder';

const ONE_PIECE = { pro: true, samples: { pieces: 1 } };

/** What a piece's note says, read back from its file. */
async function heard({ pegline, records }, id) {
  const note = voiceNoteOf(records(), id);
  return note && new TextDecoder().decode(await pegline.services.files.read(note.filePath));
}

describe('a take', () => {
  afterEach(() => void vi.useRealTimers());

  /** Records for `ms`, does `then`, and lets the clock run on. */
  async function takeAfter(ms, then, recorder = standInRecorder('file:///take.m4a')) {
    vi.useFakeTimers();
    const stopper = new AbortController();
    const sounds = [];
    const outcome = recordTake(recorder, {
      stop: stopper.signal,
      onSound: (...sound) => sounds.push(sound),
      onStopped() {},
    }).catch(messageOf);
    await vi.advanceTimersByTimeAsync(ms);
    then({ recorder, stopper });
    await vi.advanceTimersByTimeAsync(10_000);
    expect(vi.getTimerCount()).toBe(0);
    expect(recorder.isRecording).toBe(false);
    return { outcome: await outcome, sounds };
  }
  const stop = ({ stopper }) => stopper.abort();

  test('has the length that it had when it was stopped', async () => {
    const { outcome, sounds } = await takeAfter(10_050, stop);
    expect(outcome).toEqual({ uri: 'file:///take.m4a', durationMs: 10_050 });
    expect(sounds.at(-1)).toEqual([10_000, 0.5]);
  });

  test('is kept at five minutes', async () => {
    const { outcome } = await takeAfter(MAX_NOTE_MS - 50, () => {});
    expect(outcome).toEqual({ uri: 'file:///take.m4a', durationMs: 300_000 });
  });

  test('is kept when a call interrupts it, though no report ever comes', async () => {
    const { outcome } = await takeAfter(42_000, ({ recorder }) => recorder.interrupt());
    expect(outcome).toEqual({ uri: 'file:///take.m4a', durationMs: 42_000 });
  });

  test('is kept on leaving the app, where no timer runs', async () => {
    const { outcome } = await takeAfter(7000, ({ stopper }) => {
      vi.clearAllTimers();
      stopper.abort();
    });
    expect(outcome).toEqual({ uri: 'file:///take.m4a', durationMs: 7000 });
  });

  test('is refused with its cause when it holds nothing', async () => {
    expect((await takeAfter(300, stop)).outcome).toMatch(/too short/);
    expect((await takeAfter(0, ({ recorder }) => recorder.interrupt())).outcome).toMatch(
      /microphone is busy/,
    );
    expect((await takeAfter(5000, stop, standInRecorder(null))).outcome).toMatch(/stopped working/);
  });
});

test.each([
  [0, '0:00'],
  [10_999, '0:10'],
  [65_000, '1:05'],
  [MAX_NOTE_MS, '5:00'],
])('%i ms reads %s', (ms, text) => expect(formatDuration(ms)).toBe(text));

test('a note is saved, replaced and deleted, and its files go once they are purged', async () => {
  const library = await openLibrary(ONE_PIECE);
  const [id] = library.ids;
  await tell(library, id, 'a dragon');
  await tell(library, id, 'no, a horse');
  await expectWhole(library.pegline);

  const reopened = await library.reopen();
  expect(await heard(reopened, id)).toBe('no, a horse');
  await deleteVoiceNote(reopened.pegline, id);
  expect(listDeleted(reopened.records())).toHaveLength(2);
  await emptyRecentlyDeleted(reopened.pegline);
  expect(await reopened.pegline.services.files.list('voice')).toEqual([]);
  await tell(reopened, id, 'a dragon after all');
  expect(await heard(reopened, id)).toBe('a dragon after all');
});

test('the free tier and a full disk are refused before a word is said', async () => {
  const whileRecording = vi.fn();
  const free = await openLibrary({ samples: { pieces: 1 } });
  await expect(tell(free, free.ids[0], 'x', { whileRecording })).rejects.toThrow(LimitError);
  const full = await free.reopen({
    pro: true,
    wrap: ({ files }) => ({ files: { ...files, freeSpace: async () => 10e6 } }),
  });
  await expect(tell(full, free.ids[0], 'x', { whileRecording })).rejects.toThrow(NoSpaceError);
  expect(whileRecording).not.toHaveBeenCalled();
});

test('a note is kept if Pro lapses while it is recorded', async () => {
  const library = await openLibrary(ONE_PIECE);
  const whileRecording = () =>
    library.billing.set({ owned: false }).then(() => refreshEntitlement(library.pegline));
  await tell(library, library.ids[0], 'just in time', { whileRecording });
  expect(await heard(library, library.ids[0])).toBe('just in time');
});

test('a piece deleted while it is talked about has its note when it is restored', async () => {
  const library = await openLibrary(ONE_PIECE);
  const whileRecording = () => deleteArtworks(library.pegline, library.ids);
  await tell(library, library.ids[0], 'x', { whileRecording });
  expect(library.records().voiceNotes.size).toBe(0);
  await restoreDeleted(library.pegline, listDeleted(library.records()));
  expect(await heard(library, library.ids[0])).toBe('x');
  await expectWhole(library.pegline);
});

test.each([1, 3, 4, 5])('a save that fails at step %i can be tried again', async (step) => {
  const disk = faultyDisk('hiccup');
  const library = await openLibrary({ ...ONE_PIECE, wrap: disk.wrap });
  const shouldRetry = vi.fn(async () => true);
  disk.arm(step);
  await tell(library, library.ids[0], 'told only once', { shouldRetry });
  expect(shouldRetry).toHaveBeenCalledOnce();
  expect(await heard(library, library.ids[0])).toBe('told only once');
});

test.each([1, 2, 3, 4, 5])(
  'a recording whose save is killed at step %i is offered at the next launch',
  async (step) => {
    const disk = faultyDisk('kill');
    const library = await openLibrary({ ...ONE_PIECE, wrap: disk.wrap });
    disk.arm(step);
    await expect(tell(library, library.ids[0], 'told only once')).rejects.toThrow('kill');
    const relaunched = await library.reopen();
    expect(await relaunched.pegline.recovery.recover()).toMatchObject({ voiceNotes: 1, pieces: 0 });
    expect(await heard(relaunched, library.ids[0])).toBe('told only once');
    expect(formatDuration(voiceNoteOf(relaunched.records(), library.ids[0]).durationMs)).toMatch(/^0:1\d$/);
    await expectWhole(relaunched.pegline);
  },
);

describe.each(FAULTS)('with a fault (%s) at each step', (fault) => {
  const trial = (before, act, after) =>
    atEveryStep(fault, {
      library: ONE_PIECE,
      async prepare(library) {
        if (before) await tell(library, library.ids[0], before);
        return library.ids[0];
      },
      act,
      check: async (library, { error, prepared }) =>
        expect(await heard(library, prepared)).toBe(error ? before : after),
    });

  test('a first note is whole or absent', () =>
    trial(undefined, (library, id) => tell(library, id, 'new'), 'new'));
  test('the old note stays until the new one is saved', () =>
    trial('old', (library, id) => tell(library, id, 'new'), 'new'));
  test('a note is whole or deleted', () =>
    trial('old', ({ pegline }, id) => deleteVoiceNote(pegline, id), undefined));
});
