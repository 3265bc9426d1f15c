import { Skia } from '@shopify/react-native-skia';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactNode } from 'react';
import { create } from 'zustand';

import { App } from '@/app/app';
import { deviceServices, phoneDatabase } from '@/device/services';
import { createSyncStore } from '@/device/sync-store';
import type { Services } from '@/hooks/services';

import { CHECKS_DATABASE } from '../contract/check';
import { ChecksScreen } from '../contract/checks-screen';

/** The library stays open meanwhile, so the checks get a database and a way to the cloud of their own. */
const checked = {
  ...deviceServices,
  openDatabase: phoneDatabase(CHECKS_DATABASE),
  syncStore: createSyncStore(),
};

const useShowsChecks = create(() => false);

void registerDevMenuItems([
  {
    name: 'Show or hide the service checks',
    shouldCollapse: true,
    callback: () => useShowsChecks.setState((shows) => !shows),
  },
]);

export function Root({ services }: { services: Services }): ReactNode {
  return useShowsChecks() ? (
    <ChecksScreen isPhone services={checked} skia={async () => Skia} />
  ) : (
    <App services={services} />
  );
}
