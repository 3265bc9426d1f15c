import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { deviceServices } from '@/device/services';

import { createLocalBilling } from '../local-billing';

const services = { ...deviceServices, billing: createLocalBilling(deviceServices.keyValues) };

registerRootComponent(() => createElement(App, { services }));
