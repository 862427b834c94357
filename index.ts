import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/App';
import { createDeviceServices } from '@/infrastructure/createDeviceServices';
import { handleWidgetTask } from '@/infrastructure/widget/androidWidgetHost';

registerRootComponent(() => createElement(App, { createServices: createDeviceServices }));
registerWidgetTaskHandler(handleWidgetTask);
