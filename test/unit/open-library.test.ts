import { expect, onTestFinished, test, vi } from 'vitest';

import { openLibraryOnce } from '@/app/open-library';
import { createNodeServices } from '@/dev/node/services';

import { testFolder } from '../support/library';

test('an app that is mounted again gets the library that is open, and a failed opening is tried again', async () => {
  const services = createNodeServices(testFolder());
  onTestFinished(services.close);
  vi.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('locked'));

  await expect(openLibraryOnce(services)).rejects.toThrow('locked');
  const [first, second] = await Promise.all([openLibraryOnce(services), openLibraryOnce(services)]);
  expect(second).toBe(first);
});
