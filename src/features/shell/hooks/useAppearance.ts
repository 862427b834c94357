import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '@/domain/entities/AppSettings';
import { PALETTES, type ColorScheme } from '@/theme/palettes';

/** Resolves `appearance` to a scheme, and applies it to the keyboard, pickers and root view. */
export function useAppearance(appearance: Appearance): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].background), [scheme]);
  return scheme;
}
