import AxeBuilder from '@axe-core/playwright';

import { expect, openApp, test } from '../support/browser';
import { WALKS } from '../support/tour';
import { visitorOf } from '../support/walks/in-browser';

// With SCREENSHOTS naming a folder, the walks also run at two more sizes and save a picture of each stop.
const folder = process.env.SCREENSHOTS;
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
].slice(0, folder ? undefined : 1);

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const viewport of SIZES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
      test.use({
        colorScheme,
        viewport,
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: folder ? 2 : 1,
      });

      for (const [name, { start, walk }] of Object.entries(WALKS)) {
        test(`axe finds no serious fault in ${name}`, async ({ page }) => {
          await openApp(page, start);
          const visitor = visitorOf(page);
          await walk({
            ...visitor,
            async look(stop, text) {
              await visitor.look(stop, text);
              await expect.poll(() => seriousFaults(page), { message: stop }).toEqual([]);
              if (folder)
                await page.screenshot({ path: `${folder}/${viewport.width}-${colorScheme}/${stop}.png` });
            },
          });
        });
      }
    });
  }
}
