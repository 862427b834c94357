import { View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';

export function IconTile({ icon }: { icon: IconName }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-selected">
      <Icon name={icon} size={19} tone="primary" />
    </View>
  );
}
