import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { handleWidgetTask } from '@/infrastructure/widget/androidWidgetHost';

/** The library's native module. Everything above it is the library's own code. */
export const nativeWidgetModule = jest.mocked(AndroidWidget);

/** Runs the registered headless task as Android does, and describes the tree that it draws. */
export async function runWidgetTask(overrides = {}) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(handleWidgetTask);
  const [, getTask] = registerTask.mock.lastCall;
  nativeWidgetModule.drawWidgetById.mockClear();
  await getTask()({ widgetAction: 'WIDGET_UPDATE', width: 320, height: 180, ...overrides });
  return describeDrawnWidget();
}

export function describeDrawnWidget() {
  const root = nativeWidgetModule.drawWidgetById.mock.lastCall?.[0].light;
  if (!root) return null;
  const flatten = (node) => [node, ...(node.children ?? []).flatMap(flatten)];
  const findProps = (type) =>
    flatten(root).flatMap((node) => (node.type === type ? [node.props] : []));
  return {
    ...root.props,
    texts: findProps('TextWidget').map(({ text }) => text),
    images: findProps('ImageWidget'),
  };
}
