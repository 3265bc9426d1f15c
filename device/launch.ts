import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { Billing } from '@/core/pro/billing';
import type { Services } from '@/hooks/services';

import { deviceServices } from './services';
import { androidWidgetTask } from './widget/android';
import { widgetHost } from './widget/host';

/** Starts the app on a phone. Call it at the top level of the entry file, where Android looks for the widget task. */
export function launchOnPhone(app: ComponentType<{ services: Services }>, billing?: Billing): void {
  const services = { ...deviceServices, widgetHost, billing };
  registerRootComponent(() => createElement(app, { services }));
  registerWidgetTaskHandler(androidWidgetTask);
}
