import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';

import { App } from '@/app/app';

import { DevTools } from './dev-tools';
import { serveFiles } from './files';
import { webServices } from './services';

const root =
  location.search === '?checks'
    ? createElement(lazy(() => import('./checks')))
    : createElement(App, { services: webServices }, createElement(DevTools));

void serveFiles().then(() => registerRootComponent(() => root));
