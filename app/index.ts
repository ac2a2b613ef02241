import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { connectFirebase } from './services/connection';
import type { AppDependencies } from './services/dependencies';
import { readFirebaseSettings } from './settings';

const settings = readFirebaseSettings();

// The operator adds `mediaStore` and `pushGateway` here. See docs/deploying.md.
const dependencies: AppDependencies = { connect: () => connectFirebase(settings) };

registerRootComponent(() => createElement(App, dependencies));
