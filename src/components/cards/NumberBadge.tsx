import { Text, View, type ViewStyle } from 'react-native';

const COLOR_CLASSES = {
  highlight: { badge: 'bg-highlight', text: 'text-ink' },
  paper: { badge: 'bg-paper', text: 'text-ink' },
  dimmed: { badge: 'bg-table-edge', text: 'text-on-table-muted' },
};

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
      className={`items-center justify-center rounded-full ${COLOR_CLASSES[variant].badge}`}
      style={{ width: size, height: size, ...style }}
    >
      <Text
        allowFontScaling={false}
        className={`font-text-strong ${COLOR_CLASSES[variant].text}`}
        style={{ fontSize: size * 0.62 }}
      >
        {value}
      </Text>
    </View>
  );
}
