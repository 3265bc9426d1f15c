import { registerRootComponent } from 'expo';
import { Image } from 'expo-image';
import attempt from 'lodash/attempt';
import { createElement, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { Billing } from '@/core/services/billing';
import type { Services } from '@/hooks/services';

import { deleteCopies, listPickerCopies } from './picker-cache';
import { deviceServices } from './services';
import { androidWidgetTask } from './widget/android';
import { widgetHost } from './widget/host';

/** On iOS, the cache of decoded pictures has no limit of its own. */
const PICTURE_CACHE_BYTES = 150e6;

/** Starts the app on a phone. Call it at the top level of the entry file, where Android looks for the widget task. */
export function launchOnPhone(app: ComponentType<{ services: Services }>, billing?: Billing): void {
  if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: PICTURE_CACHE_BYTES });
  // What an import left when the app was killed in the middle of it.
  attempt(() => deleteCopies(listPickerCopies()));
  const services = { ...deviceServices, widgetHost, billing };
  registerRootComponent(() => createElement(app, { services }));
  registerWidgetTaskHandler(androidWidgetTask);
}
