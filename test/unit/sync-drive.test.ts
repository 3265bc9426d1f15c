import once from 'lodash/once';
import { expect, onTestFinished, test, vi } from 'vitest';

import { CancelledError } from '@/core/base/work';
import { deleteArtworks, editArtworks, voiceNoteOf } from '@/core/library/artworks';
import { refreshEntitlement } from '@/core/pro/purchases';
import { pathNamed } from '@/core/sync/file-names';

import { openDrive } from '../support/clouds';
import { addOneOfEach, addPiece, addVoiceNote, expectSame, openDevice, syncAll } from '../support/devices';
import { refusal } from '../support/drive-stand-in';
import { emptyRecentlyDeleted, expectWhole, openLibrary } from '../support/library';

async function inStep() {
  const drive = await openDrive();
  const [a, b] = [await openDevice(drive.newStore()), await openDevice(drive.newStore())];
  const ids = await addOneOfEach(a.pegline);
  await syncAll(a, b);
  const batches = () => drive.stored().filter(({ name }) => name === 'records.json');
  const relaunch = (device) => device.reopen({ wrap: () => ({ syncStore: drive.newStore() }) });
  return { ...drive, a, b, ids, batches, relaunch };
}

const run = ({ pegline: { sync } }) => sync.run().then(sync.state.getState);
const purge = ({ pegline }, ids) => deleteArtworks(pegline, ids).then(() => emptyRecentlyDeleted(pegline));

async function retitle(device, id, title) {
  await editArtworks(device.pegline, [id], { title });
  await syncAll(device);
}

/** Timers run as usual, but the test can also skip ahead. */
function takeClock() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

test('a listed record brings its parent and its files along, though no listing shows them', async () => {
  const { server, a, b } = await inStep();
  server.lag = () => Infinity;
  const id = await addPiece(a.pegline);
  await syncAll(a, b);
  expect(b.records().artworks.has(id)).toBe(false);

  server.lag = (name) => (pathNamed(name) ? Infinity : 0);
  await addVoiceNote(a.pegline, id, 'listed');
  await syncAll(a, b);
  await expectSame(a, b);
  expect(server).toMatchObject({ uploads: 5, downloads: 5 });
});

test('a record that is seen before its parent is kept, and a batch that is listed late is still read', async () => {
  const { server, catchUp, a, b } = await inStep();
  const [id, spare] = [await addPiece(a.pegline), await addPiece(a.pegline)];
  await syncAll(a);
  const note = await addVoiceNote(a.pegline, id, 'early');
  await syncAll(a);
  // The purge moves the piece to a batch that isn't listed yet.
  server.lag = () => Infinity;
  await purge(a, [spare]);
  await syncAll(a, b, b);
  await b.pegline.recovery.sweep();
  expect([b.records().artworks.has(id), b.pegline.store.names(note.filePath)]).toEqual([false, true]);

  catchUp();
  await syncAll(b, a);
  await expectSame(a, b);
  expect(voiceNoteOf(b.records(), id)).toEqual(note);
});

test('a record that is seen before its file gets it once it is listed', async () => {
  const { server, stored, catchUp, a, b, relaunch } = await inStep();
  const id = await addPiece(a.pegline);
  const { originalPath } = a.records().artworks.get(id);
  await syncAll(a);
  server.folder().remove(stored().find(({ name }) => pathNamed(name) === originalPath));
  server.lag = () => Infinity;
  const sender = await relaunch(a);
  await syncAll(sender, b);
  expect([...b.records().lostFiles.keys()]).toEqual([originalPath]);
  catchUp();
  await syncAll(b);
  await expectSame(sender, b);
});

test.each(['writer', 'purger'])(
  'words that a purge could not see are cleared by the %s alone',
  async (who) => {
    const { server, words, paths, catchUp, a, b, ids, relaunch } = await inStep();
    server.lag = () => Infinity;
    await retitle(b, ids[0], 'Unlisted');
    await purge(a, [ids[0]]);
    await syncAll(a);
    expect(words()).toContain('Unlisted');
    catchUp();
    await syncAll(await relaunch(who === 'writer' ? b : a));
    expect(words()).not.toMatch(/Unlisted|Our house/);
    expect(paths()).toHaveLength(1);
  },
);

test('a purge that is cut off at any request loses nothing, and the next sync finishes it', async () => {
  const { server, newStore, words, a, b } = await inStep();
  for (let allowed = 0, isCut = true; isCut; allowed++) {
    const doomed = await addPiece(a.pegline, { title: 'Doomed' });
    await retitle(a, [...a.records().artworks.keys()][0], `Kept ${allowed}`);
    await purge(a, [doomed]);
    const last = server.requests + allowed;
    server.trouble = () => void (server.online = server.requests <= last);
    isCut = (await run(a)).phase !== 'idle';
    Object.assign(server, { online: true, trouble() {} });

    const reader = newStore();
    reader.connect(new AbortController().signal);
    expect(JSON.stringify(await reader.pull(null))).toContain(`Kept ${allowed}`);
    await syncAll(a);
    expect(words()).not.toContain('Doomed');
  }
  await syncAll(b);
  await expectSame(a, b);
});

test('small batches are joined, by two devices at once too, and a sync with no news is three requests', async () => {
  const { server, newStore, batches, a, b, ids } = await inStep();
  for (let edit = 0; edit < 40; edit++)
    await Promise.all([retitle(a, ids[0], `A ${edit}`), retitle(b, ids[1], `B ${edit}`)]);
  const c = await openDevice(newStore());
  await syncAll(c, b, a);
  expect(batches().length).toBeLessThan(35);
  expect(ids.map((id) => c.records().artworks.get(id).title)).toEqual(['A 39', 'B 39']);
  await expectSame(a, c);
  server.requests = 0;
  await syncAll(a);
  expect(server.requests).toBe(3);
});

test('a file that is there twice under one name is read, and both copies go with its piece', async () => {
  const { server, stored, newStore, paths, a, ids } = await inStep();
  for (const file of stored()) server.folder().add({ ...file, id: `${file.id}-twin` });
  const c = await openDevice(newStore());
  await syncAll(c);
  await expectSame(a, c);
  await purge(a, ids);
  await syncAll(a);
  expect(paths()).toEqual([]);
});

test('an upload whose answer is lost is tried again, and makes no second file', async () => {
  const { server, paths, a } = await inStep();
  const answered = new Set();
  server.trouble = (request) =>
    request.startsWith('PUT') && !answered.has(request) && answered.add(request) ? 'forget' : undefined;
  await addPiece(a.pegline);
  await syncAll(a);
  expect([answered.size, paths().length]).toEqual([2, 4]);
});

test.each([
  [refusal(403, 'userRateLimitExceeded'), 5, 60],
  [refusal(500, 'backendError'), 5, 60],
  [refusal(429, 'rateLimitExceeded', { 'Retry-After': '600' }), 1, 600],
])('after $status, sync backs off, pauses, and carries on unasked', async (answer, tries, seconds) => {
  const { server, a } = await inStep();
  takeClock();
  Object.assign(server, { requests: 0, trouble: () => answer });
  expect(await run(a)).toEqual({ phase: 'paused', reason: 'busy' });
  await run(a);
  expect(server.requests).toBe(tries);
  server.trouble = () => undefined;
  vi.advanceTimersByTime(seconds * 1000);
  await expect.poll(a.pegline.sync.state.getState, { timeout: 30_000 }).toEqual({ phase: 'idle' });
});

test('a refusal that waiting won’t cure is reported in Drive’s words', async () => {
  const { server, a } = await inStep();
  server.trouble = () => refusal(403, 'accessNotConfigured');
  expect(await run(a)).toMatchObject({
    phase: 'failed',
    error: { message: 'Drive says accessNotConfigured' },
  });
});

test.each(['hang', 'stall', 'cut'])(
  'a request that meets a %s pauses sync, whichever it is',
  async (trouble) => {
    const { server, a, b } = await inStep();
    await addPiece(a.pegline);
    await syncAll(a);
    await addPiece(b.pegline);
    takeClock();
    const spoilt = new Set();
    server.trouble = (request) => {
      const kind = request.replace(/[?&]q=.*|upload_id=.*/, '');
      if (spoilt.has(kind)) return undefined;
      spoilt.add(kind);
      if (trouble !== 'cut') setImmediate(() => vi.advanceTimersByTime(60_000));
      return trouble;
    };
    const states = [];
    while (states.at(-1)?.phase !== 'idle' && states.length < 40) {
      states.push(await run(b));
      await expectWhole(b.pegline);
    }
    expect(states.length).toBeGreaterThan(6);
    for (const state of states.slice(0, -1))
      expect(state).toEqual({ phase: 'paused', reason: 'unreachable' });
    server.trouble = () => undefined;
    await syncAll(a);
    await expectSame(a, b);
  },
);

test('Play services that never answers pauses sync too', async () => {
  const { auth, a } = await inStep();
  takeClock();
  auth.getToken = () => new Promise(() => vi.advanceTimersByTime(60_000));
  expect(await run(a)).toEqual({ phase: 'paused', reason: 'unreachable' });
  await expect(a.pegline.sync.allowAccess()).rejects.toThrow('can’t be reached');
});

test('a token that is renewed for another account in the middle of an upload sends nothing there', async () => {
  const { server, a } = await inStep();
  await addPiece(a.pegline);
  const switchAccount = vi.fn().mockImplementationOnce(() => {
    server.user = 'another';
    return refusal(401, 'authError');
  });
  server.trouble = (request) => (request.startsWith('POST') ? switchAccount() : undefined);
  expect(await run(a)).toEqual({ phase: 'paused', reason: 'accountChanged' });
  expect(switchAccount).toHaveBeenCalledOnce();
});

test('only the owner’s own tap opens Google’s question, and declining leaves sync off', async () => {
  const { server, newStore } = await openDrive();
  const device = await openLibrary({ pro: true, wrap: () => ({ syncStore: newStore() }) });
  const { sync, settings } = device.pegline;
  Object.assign(server, { consent: 'willDecline', online: false });
  await expect(sync.setEnabled(true)).rejects.toThrow('Try again when you’re online.');
  server.online = true;
  await sync.setEnabled(true);
  expect(settings.getState().syncEnabled).toBe(false);
  server.consent = 'willGive';
  await sync.setEnabled(true);
  await syncAll(device);

  server.consent = 'willGive';
  expect(await run(device)).toEqual({ phase: 'paused', reason: 'signedOut' });
  await sync.allowAccess();
  expect(sync.state.getState()).toEqual({ phase: 'idle' });
});

test('with sync off, nothing is asked of Google, even if the store is called', async () => {
  const { server, auth, newStore } = await openDrive();
  const [syncStore, getToken] = [newStore(), vi.spyOn(auth, 'getToken')];
  const { pegline } = await openLibrary({ pro: true, wrap: () => ({ syncStore }) });
  onTestFinished(pegline.sync.watch());
  await addOneOfEach(pegline);
  await pegline.sync.run();
  await expect(syncStore.pull(null)).rejects.toBeInstanceOf(CancelledError);
  expect([server.requests, getToken.mock.calls]).toEqual([0, []]);
});

test.each([
  ['switching sync off', ({ pegline }) => pegline.sync.setEnabled(false)],
  [
    'the end of Pro',
    ({ pegline, billing }) => billing.set({ owned: false }).then(() => refreshEntitlement(pegline)),
  ],
])('%s ends the request under way, and no other follows', async (_, stop) => {
  const { server, network, a } = await inStep();
  await addPiece(a.pegline);
  const send = vi.spyOn(network, 'send');
  const stopOnce = once(() => stop(a));
  server.trouble = (request) => (request.startsWith('PUT') && stopOnce() ? 'hang' : undefined);
  expect(await run(a)).toEqual({ phase: 'idle' });
  await expect(a.pegline.services.syncStore.pull(null)).rejects.toBeInstanceOf(CancelledError);
  expect(send.mock.lastCall).toMatchObject([{ method: 'PUT' }, { signal: { aborted: true } }]);
});

test('a batch from a newer Pegline pauses sync; one that can’t be read is passed over and left alone', async () => {
  const { server, batches, a, ids } = await inStep();
  const plant = (id, text) => server.folder().add({ id, name: 'records.json', content: Buffer.from(text) });
  plant('odd', '{"version":');
  await purge(a, ids);
  expect(await run(a)).toEqual({ phase: 'idle' });
  plant('newer', '{"version":3}');
  expect(await run(a)).toEqual({ phase: 'paused', reason: 'newerVersion' });
  expect(batches().map(({ id }) => id)).toEqual(expect.arrayContaining(['odd', 'newer']));
});
