import { chromiumOptions } from '@/dev/node/chromium';
import { loadExhibition } from '@/dev/node/sample-exhibition';

import {
  artCells,
  button,
  expect,
  heading,
  openApp,
  openTab,
  relaunch,
  sheet,
  test,
} from '../support/browser';

test.use({
  launchOptions: chromiumOptions('--use-fake-device-for-media-stream'),
  permissions: ['microphone'],
});

const notes = (page) => page.evaluate(() => [...window.dev.pegline.store.getState().voiceNotes.values()]);
const noteFiles = (page) => page.evaluate(() => window.dev.pegline.services.files.list('voice'));
const duration = (page) => page.getByTestId('note-duration');
const position = async (page) => Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
const pastTwoSeconds = (page) => expect(page.getByRole('timer')).toHaveText(/^0:(?!0[01])/);

async function openPiece(page, samples = {}) {
  const ids = await openApp(page, { pro: true, samples: { pieces: 2, ...samples } });
  await artCells(page).first().click();
  return ids;
}

async function startRecording(page) {
  await button(page, 'Record a voice note').click();
  await pastTwoSeconds(page);
}

async function recordNote(page) {
  await startRecording(page);
  await button(page, 'Stop recording').click();
  await expect(duration(page)).toBeVisible();
}

test('check 8: voice notes are locked on the free tier; on Pro, 10 s are recorded and played', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 1 } });
  await artCells(page).first().click();
  await button(page, 'Voice note. Locked: part of Pro').click();
  await expect(heading(page, 'Upgrade')).toBeVisible();
  await expect(page.getByText('Recording voice notes is part of Pro.')).toBeVisible();
  await button(page, 'Purchase').click();

  await button(page, 'Record a voice note').click();
  // Stop is pressed from inside the page, where a busy machine can't add a second.
  await page.waitForFunction(() => {
    if (document.querySelector('[role=timer]')?.textContent !== '0:10') return false;
    document.querySelector<HTMLElement>('[aria-label="Stop recording"]').click();
    return true;
  });
  await expect(duration(page)).toHaveText('0:10');

  await relaunch(page);
  await artCells(page).first().click();
  await expect(duration(page)).toHaveText('0:10');
  const sound = await page.evaluate(
    async (path) => {
      const { buffer } = await window.dev.pegline.services.files.read(path);
      const audio = await new AudioContext().decodeAudioData(buffer as ArrayBuffer);
      return { seconds: audio.duration, audible: audio.getChannelData(0).some((sample) => sample > 0.01) };
    },
    (await notes(page))[0].filePath,
  );
  expect(sound).toEqual({ seconds: expect.closeTo(10, -0.8), audible: true });

  await button(page, 'Play voice note').click();
  await expect.poll(() => position(page)).toBeGreaterThan(0);
  await expect(button(page, 'Play voice note')).toBeVisible();
  await expect.poll(() => position(page)).toBe(0);
  await page.getByRole('slider').click();
  await expect.poll(() => position(page)).toBeGreaterThan(3);
});

test('a note is replaced only after a question and once the new one is saved, and can be deleted', async ({
  page,
}) => {
  await openPiece(page);
  await recordNote(page);
  const [old] = await notes(page);
  await button(page, 'Record again').click();
  await button(sheet(page), 'Record').click();
  await pastTwoSeconds(page);

  await page.evaluate(() => {
    const { files } = window.dev.pegline.services;
    const { adopt } = files;
    files.adopt = async () => {
      files.adopt = adopt;
      throw new Error('ENOSPC');
    };
  });
  await button(page, 'Stop recording').click();
  await expect(page.getByText('Not enough space')).toBeVisible();
  expect(await notes(page)).toEqual([old]);
  await button(page, 'Try again').click();
  await expect(duration(page)).toBeVisible();
  const [{ filePath }] = await notes(page);
  expect(filePath).not.toBe(old.filePath);
  // The old one waits in Recently Deleted.
  expect(await noteFiles(page)).toHaveLength(2);

  await button(page, 'Delete voice note').click();
  await button(sheet(page), 'Delete').click();
  await expect(button(page, 'Record a voice note')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(duration(page)).toBeVisible();
});

const LEAVING = {
  'the screen': (page) => button(page, 'Back').click(),
  'for the next piece': (page) => button(page, 'Next piece').click(),
  'the app': (page) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
};
for (const [what, leave] of Object.entries(LEAVING)) {
  test(`leaving ${what} stops the recording and keeps it`, async ({ page }) => {
    const [first] = await openPiece(page);
    await startRecording(page);
    await leave(page);
    await expect(page.getByText('Voice note saved')).toBeVisible();
    expect(await notes(page)).toMatchObject([{ artworkId: first }]);
  });
}

test('a recording stops at five minutes and is kept', async ({ page }) => {
  await page.clock.install();
  await openPiece(page);
  await startRecording(page);
  await page.clock.fastForward('05:00');
  await expect(duration(page)).toHaveText('5:00');
});

test('after a lapse, 3 children, 12 albums and the voice note stay, and recording is locked', async ({
  page,
}) => {
  await openPiece(page, { children: 3, albums: 12 });
  await recordNote(page);
  await page.evaluate(() => window.dev.setStore({ owned: false }));
  await button(page, 'Play voice note').click();
  await page.waitForSelector('[aria-label="Pause voice note"]');
  await button(page, /^Record again/).click();
  await expect(heading(page, 'Upgrade')).toBeVisible();

  await relaunch(page);
  await openTab(page, 'Settings');
  await expect(button(page, /^Pegline Pro/)).toContainText('free version');
  await expect(button(page, /^Children/)).toContainText('Zoë, Søren, Mina');
  await openTab(page, 'Albums');
  await expect(button(page, /^Album 12/)).toBeVisible();
  await button(page, 'New album').click();
  await expect(page.getByText('The free version holds 10 albums.')).toBeVisible();
});

test.describe('with the microphone refused', () => {
  test.use({ permissions: [] });
  test('the card explains, and links to Settings', async ({ page }) => {
    await openPiece(page);
    await button(page, 'Record a voice note').click();
    await expect(page.getByRole('alert')).toContainText('Pegline needs the microphone');
    await expect(button(page, 'Open Settings')).toBeVisible();
    expect(await notes(page)).toEqual([]);
  });
});

test('a slideshow plays a piece’s voice note, and its slide waits for the end', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener(
        'ended',
        () => (window.endedOn ??= document.body.innerText.match(/\d of 2/)[0]),
        true,
      );
      return play.call(this);
    };
  });
  const ids = await openApp(page, { pro: true, samples: { pieces: 2 } });
  await artCells(page).first().click();
  await button(page, 'Record a voice note').click();
  await expect(page.getByText(/^0:(0[5-9]|[1-5]\d)/)).toBeVisible();
  await button(page, 'Stop recording').click();
  await expect(duration(page)).toBeVisible();
  await loadExhibition(page, 'Stories', ids);
  await relaunch(page);
  await openTab(page, 'Exhibitions');
  await button(page, /^Stories,/).click();
  for (const seconds of [4, 3]) {
    await button(page, 'One second less').click();
    await expect(page.getByText(`${seconds} seconds`)).toBeVisible();
  }
  await page.getByRole('switch', { name: 'Play voice notes' }).click();
  await button(page, 'Play').click();
  await expect(page.getByText('2 of 2')).toBeAttached();
  expect(await page.evaluate('window.endedOn')).toBe('1 of 2');
});
