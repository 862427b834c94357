import '../global.css';

import { ExpoRoot } from 'expo-router';
import { useState } from 'react';

import { ServicesProvider } from '@/features/shell/components/ServicesProvider';
import type { AppServices } from '@/services/AppServices';

const ROUTE_MODULES = require.context('./app');

/** Calls `createServices` on first render, so that a headless task can load the bundle cheaply. */
export function App({ createServices }: { createServices: () => AppServices }) {
  const [services] = useState(createServices);
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={ROUTE_MODULES} />
    </ServicesProvider>
  );
}
