import { useId } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { TABLE_COLORS } from '@/theme/palettes';

/** The green reading table. */
export function TableSurface({ className = '', children, ...viewProps }: ViewProps) {
  const gradientId = useId();
  return (
    <View className={`overflow-hidden bg-table-edge ${className}`} {...viewProps}>
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx="50%" cy="38%" r="85%" fx="50%" fy="38%">
              <Stop offset={0} stopColor={TABLE_COLORS.table} />
              <Stop offset={1} stopColor={TABLE_COLORS['table-edge']} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
