import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { PhoneFrame, shouldShowPhoneFrame } from './frame/PhoneFrame';
import { loadPreviewServices } from './loadPreviewServices';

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
