import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { deviceServices } from '@/device/services';

registerRootComponent(() => createElement(App, { services: deviceServices }));
