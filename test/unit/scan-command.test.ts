import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { photographInKitchen } from '@/dev/art/kitchen';
import { photographOnTable } from '@/dev/art/table-photo';

import { FOUR_CENTRES, photoOfFour } from '../support/batch';
import { testFolder } from '../support/library';
import { card, cardStoredAs, expectCard } from '../support/photo-files';
import { colourAt, decodePixels, drawn, jpegOf } from '../support/pictures';

async function scan(...args) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'dev/commands/scan.ts',
    ...args,
  ]);
  return JSON.parse(stdout);
}

function folderWith(files) {
  const folder = testFolder();
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);
  return folder;
}

test('scan crops what it can read, and names the rest', async () => {
  const { photo, corners } = photographOnTable(3, { width: 600, height: 800 });
  const folder = folderWith({ 'empty.jpg': '', 'sheet.jpeg': jpegOf(photo) });
  const out = join(folder, 'out');
  const answers = await scan(folder, join(folder, 'gone.jpg'), '--out', out);

  const { width, height } = await decodePixels(readFileSync(join(out, 'sheet.jpg')));
  expect(answers).toEqual({
    'empty.jpg': { error: '“empty.jpg” is empty.' },
    'gone.jpg': { error: '“gone.jpg” can’t be found.' },
    'sheet.jpeg': {
      width,
      height,
      takenOn: null,
      corners: corners.map(({ x, y }) => [expect.closeTo(x, 1), expect.closeTo(y, 1)]),
    },
  });
});

test('scan overwrites nothing, even in the folder that it reads', async () => {
  const files = {
    'cat.jpg': cardStoredAs(6),
    'cat.png': card({ size: { width: 200, height: 100 } }).encodeSync('png'),
  };
  const folder = folderWith(files);
  expect(await scan(folder, '--out', folder, '--no-crop')).toEqual({
    'cat.jpg': { corners: null, width: 320, height: 240, takenOn: '2020-05-06', file: 'cat-2.jpg' },
    'cat.png': { corners: null, width: 200, height: 100, takenOn: null, file: 'cat-3.jpg' },
  });
  for (const [name, bytes] of Object.entries(files)) expect(readFileSync(join(folder, name))).toEqual(bytes);
  await expectCard(readFileSync(join(folder, 'cat-2.jpg')));
});

test('scan answers for two photos of one name, and doesn’t write the same picture twice', async () => {
  const [one, other] = [1, 2].map(() => folderWith({ 'cat.jpg': jpegOf(card()) }));
  const out = testFolder();
  expect(Object.keys(await scan(one, other, '--out', out, '--no-crop'))).toEqual([
    'cat.jpg',
    join(other, 'cat.jpg'),
  ]);
  expect(readdirSync(out)).toEqual(['cat.jpg']);
});

const FRAME = { width: 480, height: 640 };

test.each([
  [[], { cropped: true, white: true }],
  [['--as-shot'], { cropped: true, white: false }],
  [['--no-crop'], { cropped: false, white: false }],
  [['--no-crop', '--brighten'], { cropped: false, white: true }],
])('scan %j gives %j', async (flags, expected) => {
  const lamplit = drawn(FRAME, '#5A3A22', (context) => {
    Object.assign(context, { fillStyle: '#C9C0B0' }).fillRect(40, 40, 400, 560);
    Object.assign(context, { fillStyle: '#303030', font: '150px sans-serif' }).fillText('Zoë', 110, 280);
  });
  const out = testFolder();
  const answers = await scan(folderWith({ 'a.jpg': jpegOf(lamplit) }), '--out', out, ...flags);
  const paper = colourAt(await decodePixels(readFileSync(join(out, 'a.jpg'))), 0.5, 0.7);
  expect({ cropped: !!answers['a.jpg'].corners, white: Math.min(...paper) > 240 }).toEqual(expected);
});

test('scan writes each of several pieces, and cuts out a craft', async () => {
  const craft = jpegOf(photographInKitchen(0, FRAME, { kind: 'craft' }).photo);
  const out = testFolder();
  const answers = await scan(
    folderWith({ 'four.jpg': photoOfFour(), 'craft.jpg': craft }),
    '--out',
    out,
    '--cut-out',
  );

  const { pieces, corners, outline } = answers['four.jpg'];
  const centres = pieces.map(({ corners: [a, , c] }) => ({ x: (a[0] + c[0]) / 2, y: (a[1] + c[1]) / 2 }));
  expect(centres).toEqual(
    FOUR_CENTRES.map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })),
  );
  expect(pieces.map((piece) => piece.corners)).toContainEqual(corners);
  expect(readdirSync(out).sort()).toEqual(['craft.jpg', ...pieces.map(({ file }) => file), 'four.jpg']);
  expect(outline).toBeNull();
  expect(answers['craft.jpg'].corners).toBeNull();
  expect(answers['craft.jpg'].outline.length).toBeGreaterThan(12);
});
