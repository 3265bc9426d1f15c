import { expect, test } from 'vitest';

import { openLibrary } from '../support/library';

const on = (id) => ({ wrap: () => ({ phoneId: async () => id }) });

test.each([
  ['another phone', 'old', 'new', false],
  ['the same phone', 'old', 'old', true],
  ['a phone that can’t say which it is', 'old', null, true],
  ['the phone of a version that never asked', null, 'old', true],
])(
  'settings that are opened on %s stay, and only another phone gets a new id',
  async (_, first, then, keepsId) => {
    const library = await openLibrary(on(first));
    const chosen = { defaultPaper: 'letter', autoShutter: true, syncEnabled: true };
    await library.pegline.settings.update(chosen);
    const reopened = await library.reopen(on(then));
    const settings = reopened.pegline.settings.getState();
    expect(settings).toMatchObject({ ...chosen, phoneId: then ?? first });
    expect(settings.deviceId === library.pegline.settings.getState().deviceId).toBe(keepsId);
    expect((await reopened.reopen(on(then))).pegline.settings.getState().deviceId).toBe(settings.deviceId);
  },
);
