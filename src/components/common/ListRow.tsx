import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row of a `RowGroup`. It is a button when it has `onPress`. */
export function ListRow(props: ListRowProps) {
  const { title, description, icon, value, trailing, isDestructive, onPress } = props;
  const tone = isDestructive ? 'danger' : 'foreground';
  // Beside a value, large text would break the title in the middle of a word.
  const isValueBelow = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <View className="min-w-20 flex-1">
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {!!value && isValueBelow && (
          <AppText variant="label" tone="muted">
            {value}
          </AppText>
        )}
        {!!description && (
          <AppText variant="label" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {!!value && !isValueBelow && (
        <AppText variant="label" tone="muted" className="max-w-[60%] shrink text-right">
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && !isDestructive && <Icon name="next" tone="muted" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
