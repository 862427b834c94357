import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from './palettes';

const PaletteContext = createContext<Palette>(PALETTES.light);
const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) };

function createVariables(palette: Palette) {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--color-${token}`, hex])),
  );
}

/** Fills its parent, and makes the colour classes and `usePalette` below it follow `scheme`. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <View className="flex-1 bg-background" style={VARIABLES[scheme]}>
        {children}
      </View>
    </PaletteContext>
  );
}

/** Returns colour values, for components that do not accept `className`. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
