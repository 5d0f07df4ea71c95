import '@/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createDevDependencies } from './devDependencies';

const dependencies = createDevDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
