import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';

export function CompletionMark() {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
      <Icon name="check" size={15} tone="on-primary" />
    </View>
  );
}
