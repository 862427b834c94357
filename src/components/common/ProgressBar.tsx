import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
  isOnTable?: boolean;
}

export function ProgressBar({ label, value, maximum, isOnTable = false }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      className={`h-[5px] overflow-hidden rounded-full ${isOnTable ? 'bg-table-edge' : 'bg-border'}`}
    >
      <View
        className={`h-full rounded-full ${isOnTable ? 'bg-highlight' : 'bg-primary'}`}
        style={{ width: `${maximum > 0 ? (100 * value) / maximum : 0}%` }}
      />
    </View>
  );
}
