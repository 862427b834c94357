import { Text } from 'react-native';

import type { TextStyle } from '@/domain/export/measureText';
import { TABLE_COLORS } from '@/theme/palettes';

const FACE_CLASSES = { heading: 'font-heading', text: 'font-text' };

interface CanvasTextProps {
  text: string;
  textStyle: TextStyle;
  color: keyof typeof TABLE_COLORS;
  /** Points per layout unit. */
  unit: number;
}

/** Text of an export view, which follows neither the theme nor the system font scale. */
export function CanvasText({ text, textStyle, color, unit }: CanvasTextProps) {
  return (
    <Text
      allowFontScaling={false}
      className={`text-center ${FACE_CLASSES[textStyle.face]}`}
      style={{
        color: TABLE_COLORS[color],
        fontSize: textStyle.fontSize * unit,
        lineHeight: textStyle.lineHeight * unit,
      }}
    >
      {text}
    </Text>
  );
}
