import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { TextDecoder } from 'node:util';

import { beforeAll, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import { App } from '@/app/app';
import { dismissOverlays } from '@/components/ui/overlays';
import { openPegline } from '@/core/pegline';
import { refreshEntitlement } from '@/core/pro/purchases';
import { sampleJpeg } from '@/dev/art/samples';
import { nodeSkia } from '@/dev/node/pixels';
import { createNodeServices, scratchFolder } from '@/dev/node/services';
import { loadSampleLibrary } from '@/dev/sample-library';
import { DayPicker } from '@/device/day-picker';
import { usePegline } from '@/hooks/pegline';

import { WALKS } from '../support/tour';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo has no native side for these two. The browser tests record and play through the real expo-audio.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));

configure({ asyncUtilTimeout: 60_000 });

beforeAll(async () => {
  // CanvasKit needs Node's decoder to start. The app itself keeps the phone's, which knows only UTF-8.
  const phones = globalThis.TextDecoder;
  globalThis.TextDecoder = TextDecoder;
  await nodeSkia();
  globalThis.TextDecoder = phones;
});

async function servicesFor(folder, { pro = false, samples, firstLaunch }) {
  const node = createNodeServices(folder);
  const pegline = await openPegline(node);
  await node.billing.set({ owned: pro });
  await refreshEntitlement(pegline);
  await pegline.settings.update({ onboarded: !firstLaunch });
  if (samples) await loadSampleLibrary(pegline, sampleJpeg, samples);

  const photo = await sampleJpeg('thumb', 0);
  writeFileSync(join(folder, 'photo.jpg'), photo);
  function View({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      capture: async () => pathToFileURL(join(folder, 'photo.jpg')).href,
      sample: async () => ({ photo, turn: 0 }),
    }));
    useEffect(() => void onReady(), [onReady]);
    return null;
  }
  return {
    ...node,
    DayPicker,
    camera: { View, requestAccess: async () => true, hasAccess: async () => true },
    recoverPickedPhotos: async () => [],
    share: async () => {},
    interceptBack: () => () => {},
  };
}

const laidOut = new WeakSet();

/** Nothing is laid out under Jest, so views that wait for their size are given one. */
function layOut() {
  for (const view of screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } },
    });
  }
}

const topmost = (query) =>
  waitFor(() => {
    layOut();
    return query().at(-1);
  });

const control = (name, role = 'button') =>
  topmost(() => screen.getAllByRole(role, { name, disabled: false }));

test.each(Object.entries(WALKS))('every screen mounts in %s', async (_, { start, walk }) => {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const folder = scratchFolder();
  const services = await servicesFor(folder, start);
  const opened = jest.fn();
  function Probe() {
    opened(usePegline());
    return null;
  }
  render(
    <App services={services}>
      <Probe />
    </App>,
  );
  await waitFor(() => expect(opened).toHaveBeenCalled());
  try {
    await walk({
      async tap(name, role) {
        const target = await control(name, role);
        await act(async () => fireEvent.press(target));
      },
      hold: async (name) => fireEvent(await control(name), 'longPress'),
      type: async (label, text) =>
        fireEvent.changeText(await topmost(() => screen.getAllByLabelText(label)), text),
      look: (_, text) => topmost(() => screen.getAllByText(text)),
    });
    // Background work lands between the test's steps, which React remarks on.
    expect(errors.mock.calls.filter(([message]) => !/act\(/.test(message))).toEqual([]);
  } finally {
    screen.unmount();
    dismissOverlays();
    const [{ intake, pictureMaker }] = opened.mock.lastCall;
    await intake.settled();
    await pictureMaker.settled();
    await services.close();
    rmSync(folder, { recursive: true });
    errors.mockRestore();
  }
});
