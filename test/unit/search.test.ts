import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createAlbum, listAlbums, updateAlbum } from '@/core/library/albums';
import { editArtworks, rotatePieces } from '@/core/library/artworks';
import { browse, EVERYTHING, idsIn } from '@/core/library/browse';
import { deleteChild, updateChild } from '@/core/library/children';
import { addPieces, ALBUM, deleteCollection } from '@/core/library/collections';
import { fold } from '@/core/library/fold';
import { byCapture, ordering } from '@/core/library/ordering';
import { splitTags, suggestTags } from '@/core/library/tags';

import { openLibrary } from '../support/library';

/** Twelve pieces, which results name by their place in `ids`. Even ones are Zoë's and odd ones Søren's. */
async function library() {
  const opened = await openLibrary({ pro: true, samples: { pieces: 12 } });
  const places = (ids) => ids.map((id) => opened.ids.indexOf(id));
  const run = (query) => browse({ ...EVERYTHING, ...query })(opened.records());
  return {
    ...opened,
    find: (query) => places(idsIn(run(typeof query === 'string' ? { text: query } : query))),
    sections: (query) => run(query).map(({ title, ids }) => [title, places(ids)]),
    edit: (place, change) => editArtworks(opened.pegline, [opened.ids[place]], change),
  };
}

test.each([
  ['soren', 'Søren'],
  ['zoe', 'ZOË'],
  ['zoë', 'Zoe\u0308'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['gross', 'GROẞ'],
  ['aeble oeuf', 'Æble Œuf'],
  ['thor', 'Þór'],
  ['dung nguyen', 'Đũng Nguyễn'],
  ['istanbul isik', 'İstanbul ışık'],
  ['fish', 'ﬁｓｈ'],
  ["grandma's", 'Grandma’s'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['елка', 'Ёлка'],
  ['שלום', 'שָׁלוֹם'],
  ['محمد', 'مُحَمَّد'],
  ['ガ', 'ｶﾞ'],
  ['ねこ', 'ネコ'],
  ['احمد', 'أَحمد'],
  ['❤\uFE0F', '❤'],
])('"%s" finds "%s"', (typed, stored) => expect(fold(stored)).toBe(fold(typed)));

test.each([
  ['мои', 'мой'],
  ['і', 'ї'],
  ['か', 'が'],
  ['ハン', 'パン'],
  ['कल', 'काल'],
  ['ปา', 'ป่า'],
  ['하', '한'],
])('"%s" does not find "%s"', (typed, stored) => expect(fold(stored)).not.toContain(fold(typed)));

test('search looks in the title, note, tags, child and albums, and every word must match', async () => {
  const { find } = await library();
  expect(find('ROCK')).toEqual([1]);
  expect(find('broccoli')).toEqual([6]);
  expect(find('animals')).toEqual([3, 4, 6, 7]);
  expect(find('soren')).toEqual([1, 3, 5, 7, 9, 11]);
  expect(find('fridge')).toEqual([0, 4, 8]);
  expect(find('  animals zoe   fridge aquarium ')).toEqual([4]);
  expect(find('rocket zoe')).toEqual([]);
  expect(find('   ')).toHaveLength(12);
});

test('signs that mean something to SQL or a pattern are plain text', async () => {
  const { find, edit } = await library();
  await edit(2, { title: `100% "mine" a_b (it's) \\ [x] .*` });
  for (const text of ['%', '_', '"', "'", '(', '\\', '[x', '.*']) expect(find(text)).toEqual([2]);
});

test('a word is found without the signs typed around it', async () => {
  const { find, edit } = await library();
  await edit(2, { title: 'Été', tags: ['crayon'] });
  for (const text of ['ete, crayon', '#crayon', '“crayon”', 'Zoë’s crayon', "zoe's ete."])
    expect(find(text)).toEqual([2]);
});

test('a word is read as a date only when no text matches it', async () => {
  const { find, edit } = await library();
  for (const [place, madeOn] of ['2014-03-17', '2014', '2015-03'].entries()) await edit(place, { madeOn });
  expect([find('2014'), find('March 2015'), find('mar 2014'), find('2014-03')]).toEqual([
    [0, 1],
    [2],
    [0],
    [0],
  ]);
  await edit(5, { note: 'The 2014 holiday' });
  expect(find('2014')).toEqual([5]);
});

test('renaming a child or an album changes what a running search finds', async () => {
  const { pegline, records, find } = await library();
  const live = browse({ ...EVERYTHING, text: 'amelie hallway' });
  expect(live(records())).toEqual([]);
  await updateChild(pegline, 'sample-child-0', { name: 'Amélie', birthYear: null, colour: '#112233' });
  await updateAlbum(pegline, 'sample-album-0', { name: 'Hallway', childId: null });
  expect(idsIn(live(records()))).toHaveLength(3);
  expect([...find('zoe'), ...find('fridge')]).toEqual([]);
});

test('filters combine, and lapse with their child or album', async () => {
  const { pegline, find, edit } = await library();
  await edit(4, { childId: null });
  expect(find({ favourites: true })).toEqual([0, 5, 10]);
  expect(find({ childId: null })).toEqual([4]);
  expect(find({ albumId: null })).toEqual([3, 7, 11]);
  const both = { childId: 'sample-child-0', albumId: 'sample-album-0' };
  expect(find(both)).toEqual([0, 8]);
  expect(find({ ...both, favourites: true })).toEqual([0]);
  await deleteChild(pegline, both.childId, 'keep');
  await deleteCollection(pegline, ALBUM, both.albumId);
  expect(find(both)).toHaveLength(12);
});

test('sorts make sections, with the leftovers last and ties in capture order', async () => {
  const { pegline, ids, find, sections, edit } = await library();
  await edit(3, { madeOn: '2024-03', childId: null });
  await edit(4, { madeOn: '2024-03' });
  await edit(6, { madeOn: '2024-11-02' });
  await edit(7, { madeOn: '2023' });
  await addPieces(pegline, ALBUM, 'sample-album-2', [ids[4]]);
  const text = 'animals';

  expect(find({ text, sort: 'oldest' })).toEqual([7, 6, 4, 3]);
  expect(sections({ text, sort: 'madeNewest' })).toEqual([
    ['2024', [6, 4, 3]],
    ['2023', [7]],
  ]);
  expect(find({ text, sort: 'madeOldest' })).toEqual([7, 4, 3, 6]);
  expect(sections({ text, sort: 'child' })).toEqual([
    ['Zoë', [6, 4]],
    ['Søren', [7]],
    ['No child', [3]],
  ]);
  expect(sections({ text, sort: 'album' })).toEqual([
    ['Fridge door', [4]],
    ['Rainy days', [6, 4]],
    ['No album', [7, 3]],
  ]);
  expect(find({ text, sort: 'album' })).toEqual([4, 6, 7, 3]);
});

test('albums are listed by name, with numbers in order', async () => {
  const { pegline, records } = await openLibrary();
  for (const name of ['Year 10', 'Year 2', 'animals', 'École'])
    await createAlbum(pegline, { name, childId: null });
  expect(listAlbums(records()).map(({ name }) => name)).toEqual(['animals', 'École', 'Year 2', 'Year 10']);
});

test('an edit to one piece folds only that piece, and leaves the result the same object', async () => {
  const { pegline, ids, records, edit } = await library();
  await editArtworks(pegline, ids, { title: 'Café', note: '', tags: [] });
  const live = browse({ ...EVERYTHING, text: 'cafe' });
  const before = live(records());
  await edit(5, { title: 'Café noir', favourite: false });
  await rotatePieces(pegline, 'artworks', [ids[5]]);
  await pegline.pictureMaker.settled();

  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  expect(live(records())).toBe(before);
  expect(normalize.mock.contexts.map(String)).toEqual(['Café noir\n', 'cafe noir\n']);
});

test('an order that is kept up between edits equals one sorted afresh', () => {
  const step = fc.record({
    id: fc.nat(12).map(String),
    createdAt: fc.nat(5),
    does: fc.constantFrom('put', 'picture', 'remove'),
  });
  fc.assert(
    fc.property(fc.array(fc.array(step)), (writes) => {
      const order = ordering(byCapture);
      let state = { artworks: new Map(), pictures: new Map() };
      for (const steps of writes) {
        state = { artworks: new Map(state.artworks), pictures: new Map(state.pictures) };
        for (const { does, ...piece } of steps) {
          if (does === 'put') state.artworks.set(piece.id, piece);
          else if (does === 'remove') state.artworks.delete(piece.id);
          else if (!state.pictures.delete(piece.id)) state.pictures.set(piece.id, {});
        }
        const shown = [...state.artworks.values()].filter(({ id }) => state.pictures.has(id));
        expect(order(state)).toEqual(sortBy(shown, 'createdAt', 'id'));
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('tags are suggested by use and by what is typed, and kept once each', async () => {
  const { records, ids, edit } = await library();
  expect(suggestTags(records(), '', ['Garden'])).toEqual(['animals', 'sea', 'summer', 'family']);
  expect(suggestTags(records(), 'S', ['sea'])).toEqual(['summer', 'space']);
  await edit(0, { tags: splitTags(' sea,, Sea , pasta art') });
  expect(records().artworks.get(ids[0]).tags).toEqual(['sea', 'pasta art']);
  expect(suggestTags(records(), 'ar', [])).toEqual(['pasta art']);
});
