import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { configureReanimatedLogger } from 'react-native-reanimated';

import { App } from '@/App';

import { PhoneFrame, shouldShowPhoneFrame } from './frame/PhoneFrame';
import { loadPreviewServices } from './loadPreviewServices';

// The web build of the bottom sheet reads a shared value while rendering, which strict mode reports.
configureReanimatedLogger({ strict: false });

async function startPreview() {
  if (shouldShowPhoneFrame()) {
    registerRootComponent(PhoneFrame);
    return;
  }
  const services = await loadPreviewServices();
  // The end-to-end tests and benchmarks store their fixtures through this global.
  Object.assign(window, { previewServices: services });
  registerRootComponent(() => <App createServices={() => services} />);
}

void startPreview();
