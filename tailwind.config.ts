import type { Config } from 'tailwindcss';

import { MAX_CONTENT_WIDTH } from './src/theme/metrics';
import { PALETTES } from './src/theme/palettes';

// ThemeScope assigns these variables.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // Tailwind's base styles give placeholders gray-400, which has too little contrast.
      colors: { ...colors, gray: { 400: 'var(--color-muted)' } },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
      fontFamily: {
        text: 'Figtree_400Regular',
        'text-strong': 'Figtree_600SemiBold',
        heading: 'Fraunces_500Medium',
        'heading-strong': 'Fraunces_600SemiBold',
      },
    },
  },
} satisfies Config;
