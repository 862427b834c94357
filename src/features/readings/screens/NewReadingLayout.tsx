import { Stack } from 'expo-router';

/** Groups setup and shuffle, so that the dealt reading replaces both in the root stack. */
export function NewReadingLayout() {
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
