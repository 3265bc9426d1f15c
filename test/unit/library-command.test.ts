import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { filesUnder, zero } from '../support/backups';
import { testFolder } from '../support/library';

const library = (...args) => spawnSync('npm', ['run', '-s', 'library', '--', ...args], { encoding: 'utf8' });

test('npm run library backs a library up, restores it elsewhere, and fails with the app’s message', () => {
  const [folder, drive] = [testFolder(), testFolder()];
  cpSync(join(__dirname, '../fixtures/version-1/library'), folder, { recursive: true });
  expect(library(folder, '--back-up', drive)).toMatchObject({ status: 0, stderr: '' });

  const { pieces } = JSON.parse(library(testFolder(), '--restore', drive).stdout);
  expect(pieces).toMatchObject([
    { title: 'Our house', note: '“Tall”\n🦕', madeOn: '2024-03-17', child: 'Zoë' },
    { title: '', child: null, voice: null },
  ]);
  expect(readFileSync(pieces[0].voice, 'utf8')).toBe('the story');

  zero(
    join(
      drive,
      filesUnder(drive).find((name) => /Originals.*house/.test(name)),
    ),
  );
  expect(library(testFolder(), '--restore', drive)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Our house.* is damaged/),
  });
});
