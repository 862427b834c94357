import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/infrastructure/createDeviceServices';

registerRootComponent(() => createElement(App, { createServices: createDeviceServices }));
