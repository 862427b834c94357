import { Text, View, type ViewStyle } from 'react-native';

const COLOR_CLASSES = { highlight: 'bg-highlight', paper: 'bg-paper' };

interface NumberBadgeProps {
  value: number;
  size: number;
  variant: keyof typeof COLOR_CLASSES;
  style?: ViewStyle;
}

export function NumberBadge({ value, size, variant, style }: NumberBadgeProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${COLOR_CLASSES[variant]}`}
      style={{ width: size, height: size, ...style }}
    >
      <Text
        allowFontScaling={false}
        className="font-text-strong text-ink"
        style={{ fontSize: size * 0.62 }}
      >
        {value}
      </Text>
    </View>
  );
}
