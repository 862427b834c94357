import { Pressable, View } from 'react-native';

import { ListRow } from '../common/ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a `RowGroup` that toggles wherever it is pressed. */
export function SwitchRow({ title, description, value, onChange }: SwitchRowProps) {
  const toggle = (
    <View
      className={`h-[31px] w-[51px] justify-center rounded-full px-[3px] ${value ? 'items-end bg-primary' : 'items-start bg-outline'}`}
    >
      <View className="h-[25px] w-[25px] rounded-full bg-surface" />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="active:opacity-70"
    >
      <ListRow title={title} description={description} trailing={toggle} />
    </Pressable>
  );
}
