import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A bordered surface with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View className="rounded-2xl border border-border bg-surface px-4">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
