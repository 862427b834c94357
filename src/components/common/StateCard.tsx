import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface StateCardProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** An empty, error or not-found state. Its children are the buttons that lead out of it. */
export function StateCard({ title, message, icon, illustration, children }: StateCardProps) {
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-2 self-center px-4 pb-16 pt-6">
      <View className="pb-3">
        {illustration}
        {icon && (
          <View className="h-20 w-20 items-center justify-center rounded-full bg-selected">
            <Icon name={icon} size={32} tone="primary" />
          </View>
        )}
      </View>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
      <View className="gap-3 self-stretch pt-3">{children}</View>
    </View>
  );
}
