import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The real sheet waits for native layout events. This double renders in the same portal at once.
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetDouble'));

// FlashList renders only the items that fit its measured size, which is zero without a native view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listSize = { x: 0, y: 0, width: 390, height: 5000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listSize,
    measureFirstChildLayout: () => listSize,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

// expo-router's testing library installs Reanimated's mock. That mock lacks two functions, and its
// shared values change identity on every render, unlike the real ones.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = require('react');
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimatedMock,
    useSharedValue: (initialValue) => useState(reanimatedMock.useSharedValue(initialValue))[0],
    useReducedMotion: () => false,
    clamp: (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum),
  };
});

// Only the native module is replaced, so the library still builds the real widget tree.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(async () => [{ widgetId: 7, width: 320, height: 180 }]),
  },
}));

// React, the router and the native libraries report misuse through the console. A test that
// expects a message replaces the method with `jest.spyOn`.
const consoleMessages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
