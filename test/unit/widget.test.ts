import { expect, onTestFinished, test, vi } from 'vitest';

import { artworkIdIn } from '@/core/base/links';
import { deleteArtworks, editArtworks, rotatePieces } from '@/core/library/artworks';
import { FEED_FILE, HOUR, pieceAt } from '@/core/widget/feed';
import { publishToWidgets } from '@/core/widget/publisher';

import { openLibrary } from '../support/library';

async function withWidget(pieces: number) {
  const library = await openLibrary({ samples: { pieces, favourites: false } });
  const folder = new Map();
  const feed = () => JSON.parse(folder.get(FEED_FILE) ?? '[]');
  const missing = [];
  const change = (edit) => async (name, content?) => {
    edit(name, content);
    missing.push(...feed().filter(({ file }) => !folder.has(file)));
  };
  const host = {
    list: async () => [...folder.keys()],
    write: vi.fn(change((name, content) => folder.set(name, content))),
    remove: change((name) => folder.delete(name)),
    reload: vi.fn(async () => {}),
  };
  const { flush, stop } = publishToWidgets(library.pegline, host);
  onTestFinished(stop);
  await flush();
  return {
    ...library,
    host,
    folder,
    feed,
    missing,
    flush,
    shown: () => feed().map(({ link }) => artworkIdIn(link)),
  };
}

test('the widget shows the newest ten pieces, or the newest favourites once there are any', async () => {
  const { pegline, ids, shown, folder, missing } = await withWidget(12);
  expect(shown()).toEqual(ids.slice(0, 10));
  expect(folder.get(FEED_FILE)).not.toContain('Zoë');

  await editArtworks(pegline, [ids[11], ids[3]], { favourite: true });
  await expect.poll(() => folder.size, { timeout: 30_000 }).toBe(3);
  expect(shown()).toEqual([ids[3], ids[11]]);
  expect(missing).toEqual([]);
});

test('a turned piece reaches the widget turned, and a deleted one leaves no picture behind', async () => {
  const { pegline, ids, feed, folder, flush } = await withWidget(1);
  const [before] = feed();
  await rotatePieces(pegline, 'artworks', ids);
  const { thumbPath } = await pegline.pictureMaker.finish(ids[0]);
  await flush();
  expect(feed()).toMatchObject([{ width: before.height, height: before.width }]);
  expect(folder.get(feed()[0].file)).toEqual(await pegline.services.files.read(thumbPath));

  await deleteArtworks(pegline, ids);
  await flush();
  expect([...folder]).toEqual([[FEED_FILE, '[]']]);
});

test('widgets reload only for a change that they show, and a failed write is tried again', async () => {
  const { pegline, ids, host, feed, flush } = await withWidget(1);
  await editArtworks(pegline, ids, { note: 'Not on the widget' });
  await flush();
  expect(host.reload).toHaveBeenCalledTimes(1);

  host.write.mockRejectedValueOnce(new Error('ENOSPC'));
  await editArtworks(pegline, ids, { title: 'Renamed' });
  await flush();
  await flush();
  expect(feed()).toMatchObject([{ title: 'Renamed' }]);
  expect(host.reload).toHaveBeenCalledTimes(2);
});

test('the piece changes on the hour and comes round again', () => {
  const times = [0, HOUR - 1, HOUR, 2 * HOUR, 3 * HOUR];
  expect(times.map((time) => pieceAt(['a', 'b', 'c'], time))).toEqual(['a', 'a', 'b', 'c', 'a']);
  expect(pieceAt([], HOUR)).toBeUndefined();
});

test.each([
  ['pegline://artwork/1f-a', '1f-a'],
  ['pegline:///artwork/1f-a/?from=widget', '1f-a'],
  ['pegline://artwork/', null],
  ['pegline://artwork/../settings', null],
  ['pegline://', null],
])('the deep link %s names the piece %s', (link, id) => expect(artworkIdIn(link)).toBe(id));
