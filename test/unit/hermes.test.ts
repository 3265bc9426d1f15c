import { runInThisContext } from 'node:vm';

import { expect, test } from 'vitest';

import { differenceInHermes, NO_HERMES } from '../support/hermes';

// The pixel jobs themselves are compared in `worklets.test.ts`. These show that the comparison can fail.

const skia = { Surface: { Make: (width) => ({ width: () => width, draw: () => undefined }) } };

function compare(code: string) {
  const run = Object.assign(runInThisContext(code), { __initData: { code } });
  return differenceInHermes({ run, worklet: run, skia });
}

test.for([
  ['nothing', 'skia => skia.Surface.Make(Math.hypot(3, 4)).width()', undefined],
  [
    'a loop variable that outlives its pass',
    '() => { const later = []; for (let x = 0; x < 2; x++) later.push(() => x); return later[0](); }',
    'job.result is 0 in Node and 2 in Hermes.',
  ],
  [
    'other pixels handed to Skia',
    'skia => skia.Surface.Make(1).draw(Uint8Array.of(7, globalThis.HermesInternal ? 9 : 7))',
    'job.asked.4.0.1 is 7 in Node and 9 in Hermes.',
  ],
])('the comparison with Hermes finds %s', async ([, code, difference], { skip }) => {
  skip(!!NO_HERMES, NO_HERMES);
  expect(await compare(code)).toBe(difference);
});

test('a method that Hermes lacks fails there', async ({ skip }) => {
  skip(!!NO_HERMES, NO_HERMES);
  await expect(compare('() => [2, 1].toSorted()')).rejects.toThrow('not a function');
});
