import Feather from '@expo/vector-icons/Feather';

import { ICON_GLYPHS, type IconName } from '@/theme/icons';
import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeScope';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

export function Icon({ name, size = 20, tone = 'foreground' }: IconProps) {
  return <Feather aria-hidden name={ICON_GLYPHS[name]} size={size} color={usePalette()[tone]} />;
}
