import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';

import { DevTools } from './dev-tools';
import { serveFiles } from './files';
import { webServices } from './services';

void serveFiles().then(() =>
  registerRootComponent(() => createElement(App, { services: webServices }, createElement(DevTools))),
);
