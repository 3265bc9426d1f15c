import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

import { middleOf } from './grid';

/** Two taps 150 ms apart. Like a finger, the second doesn't wait for the app to answer the first. */
export async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const [x, y] = await middleOf(target);
  const input = await target.page().context().newCDPSession(target.page());
  const tap = (shift: number) =>
    (['mousePressed', 'mouseReleased'] as const).map((type) =>
      input.send('Input.dispatchMouseEvent', {
        type,
        x: x + shift,
        y: y + shift,
        button: 'left',
        clickCount: 1,
      }),
    );
  const first = tap(0);
  await sleep(150);
  await Promise.all([...first, ...tap(3)]);
  await input.detach();
}
