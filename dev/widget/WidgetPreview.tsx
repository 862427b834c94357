import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { findWidgetDraw, type WidgetSnapshot } from '@/domain/widget/WidgetSnapshot';
import { DailyDrawWidget } from '@/infrastructure/widget/DailyDrawWidget';
import { FONT_ASSETS } from '@/theme/fonts';

import { readSharedStorage, WIDGET_CHANNEL_NAME } from '../stand-ins/browserWidgetHost';
import { simulatedClock } from '../stand-ins/simulatedClock';
import { convertWidgetToHtml } from './convertWidgetToHtml';

const WIDGET_SIZE = { width: 280, height: 170 };

/** Draws the Android widget from the stored snapshot. `onOpen` receives the path of its link. */
export function WidgetPreview({ onOpen }: { onOpen: (path: string) => void }) {
  useFonts(FONT_ASSETS);
  const [snapshot, setSnapshot] = useState<WidgetSnapshot | null>(null);
  const [urisByFileName, setUrisByFileName] = useState(new Map<string, string>());

  useEffect(() => {
    async function reloadWidget() {
      const storage = await readSharedStorage();
      const images = [...storage.imagesByFileName];
      setSnapshot(storage.snapshot);
      setUrisByFileName(new Map(images.map(([name, blob]) => [name, URL.createObjectURL(blob)])));
    }
    const channel = new BroadcastChannel(WIDGET_CHANNEL_NAME);
    channel.onmessage = reloadWidget;
    void reloadWidget();
    return () => channel.close();
  }, []);

  useEffect(
    () => () => urisByFileName.forEach((uri) => URL.revokeObjectURL(uri)),
    [urisByFileName],
  );

  const draw = findWidgetDraw(snapshot, simulatedClock.getNow());
  const getImageUri = (fileName: string) => urisByFileName.get(fileName) ?? '';
  return (
    <button
      className="widget"
      aria-label={draw?.day.accessibilityLabel}
      style={WIDGET_SIZE}
      onClick={() => onOpen(draw ? draw.day.url.replace(/^\w+:\//, '') : '/')}
    >
      {convertWidgetToHtml(
        <DailyDrawWidget draw={draw} getImageUri={getImageUri} {...WIDGET_SIZE} />,
      )}
    </button>
  );
}
