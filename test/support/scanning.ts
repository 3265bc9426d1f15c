import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { counted } from '@/core/base/words';
import { sampleJpeg } from '@/dev/art/samples';

import { button, expect, heading, sheet } from './browser';

/** A card in Review, counted from 1. */
export const card = (page: Page, number: number) =>
  page.getByRole('group', { name: `Piece ${number}`, exact: true });

export const counter = (page: Page, count: number) =>
  page.getByText(`${counted(count, 'piece')} scanned`, { exact: true });

/** From any tab. */
export async function openScanner(page: Page, way: 'Scan' | 'Batch scan' = 'Batch scan') {
  await button(page, 'Add').click();
  await button(sheet(page), new RegExp(`^${way}`)).click();
}

/** From any tab to Review, with that many shots from the sample camera. */
export async function scanPieces(page: Page, count: number) {
  await openScanner(page);
  for (let shot = 0; shot < count; shot++) await button(page, 'Take photo').click();
  await expect(counter(page, count)).toBeVisible();
  await button(page, 'Done').click();
  await expect(heading(page, 'Review')).toBeVisible();
}

export const jpegFile = (name: string, bytes: Uint8Array) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(bytes),
});

/** Photos of generated drawings on a table, as the picker takes them. */
export const tablePhotos = (count: number) =>
  Promise.all(range(count).map(async (seed) => jpegFile(`IMG_${seed}.jpg`, await sampleJpeg('photo', seed))));

/** Answers the photo picker that the "Import from photos" button on screen opens. */
export async function pickFiles(page: Page, files: ReturnType<typeof jpegFile>[]) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Import from photos/)
      .last()
      .click(),
  ]);
  await picker.setFiles(files);
  await expect(heading(page, 'Review')).toBeVisible();
}

/** From any tab to Review, with these files or that many generated photos. */
export async function importPieces(page: Page, files: number | ReturnType<typeof jpegFile>[]) {
  await button(page, 'Add').click();
  await expect(sheet(page)).toBeVisible();
  await pickFiles(page, typeof files === 'number' ? await tablePhotos(files) : files);
}

/** From Review to the Library. */
export async function savePieces(page: Page, count: number) {
  await button(page, `Save ${counted(count, 'piece')}`).click();
  await expect(heading(page, 'Library')).toBeVisible({ timeout: 150_000 });
}

/** The batch's drafts in order, once every shot has been looked at and every edit written. */
export const draftsIn = (page: Page) =>
  page.evaluate(async () => {
    const { intake, store } = window.dev.pegline;
    await intake.settled();
    const drafts = await store.write((tx) => tx.all('drafts'));
    return drafts.filter(({ binned }) => !binned).sort((a, b) => a.position - b.position);
  });

/** The saved pieces, oldest first. */
export const artworksIn = (page: Page) =>
  page.evaluate(async () => {
    const artworks = await window.dev.pegline.store.write((tx) => tx.all('artworks'));
    return artworks.sort((a, b) => a.createdAt - b.createdAt);
  });

export async function handleCentre(page: Page, name: string) {
  const { x, y, width, height } = await page.getByRole('radio', { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a handle of the corner editor by so many points. */
export async function dragHandle(
  page: Page,
  name: string,
  dx: number,
  dy: number,
  whileHeld?: () => Promise<unknown>,
) {
  await page.getByRole('radio', { name }).hover();
  const { x, y } = await handleCentre(page, name);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 6 });
  await whileHeld?.();
  await page.mouse.up();
}
