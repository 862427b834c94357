'use no memo';

import { Directory, File, Paths } from 'expo-file-system';
import {
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import application from '@/constants/application.json';
import type { WidgetHost } from '@/domain/services/WidgetHost';
import { findWidgetDraw, type WidgetSnapshot } from '@/domain/widget/WidgetSnapshot';

import { writeFileAtomically } from '../filesystem/writeFileAtomically';
import { createImageStore, IMAGE_DIRECTORY_NAME } from './createImageStore';
import { DailyDrawWidget } from './DailyDrawWidget';

const getImageDirectory = () => new Directory(Paths.document, IMAGE_DIRECTORY_NAME);
const getSnapshotFile = () => new File(Paths.document, 'widget-snapshot.json');

export const androidWidgetHost: WidgetHost = {
  ...createImageStore(getImageDirectory),
  writeSnapshot: (snapshot) =>
    writeFileAtomically(getSnapshotFile(), new TextEncoder().encode(JSON.stringify(snapshot))),
  reloadWidgets: () =>
    requestWidgetUpdate({ widgetName: application.androidWidgetName, renderWidget: renderToday }),
  requestPin: () => requestPinWidget({ widgetName: application.androidWidgetName }),
};

/** Runs headless, with no database and no mounted screen. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction !== 'WIDGET_DELETED') task.renderWidget(await renderToday(task.widgetInfo));
}

async function renderToday({ width, height }: WidgetInfo) {
  const draw = findWidgetDraw(await readSnapshot(), new Date());
  return <DailyDrawWidget draw={draw} width={width} height={height} getImageUri={getImageUri} />;
}

/** An unreadable snapshot counts as none, because throwing would leave an old draw on screen. */
async function readSnapshot(): Promise<WidgetSnapshot | null> {
  try {
    return JSON.parse(await getSnapshotFile().text());
  } catch {
    return null;
  }
}

/** The library strips `file://` and opens the rest as a path, without percent-decoding it. */
function getImageUri(fileName: string): string {
  return decodeURIComponent(new File(getImageDirectory(), fileName).uri);
}
