'use no memo';

import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type ImageWidgetSource,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import type { WidgetDraw } from '@/domain/widget/WidgetSnapshot';
import { widgetStrings } from '@/strings/widget';
import { CARD_RADIUS_RATIO } from '@/theme/metrics';
import { TABLE_COLORS } from '@/theme/palettes';

const COLORS = TABLE_COLORS as Record<keyof typeof TABLE_COLORS, HexColor>;
const PADDING = 12;
const CARD_MARGIN = 5;
const TITLE_HEIGHT = 22;
const NAME_HEIGHT = 20;
/** A launcher can report a size of 0, and Android throws on a bitmap of that size. */
const MIN_CARD_WIDTH = 30;

const TABLE_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
  padding: PADDING,
  borderRadius: 24,
  backgroundGradient: { from: COLORS.table, to: COLORS['table-edge'], orientation: 'TOP_BOTTOM' },
};

const TEXT_STYLE: TextWidgetStyle = {
  fontFamily: 'Figtree_600SemiBold',
  color: COLORS['on-table'],
  textAlign: 'center',
};

interface DailyDrawWidgetProps {
  draw: WidgetDraw | null;
  /** In dp, as is `height`. */
  width: number;
  height: number;
  getImageUri: (fileName: string) => string;
}

/** The Android widget. The library calls it as a plain function, so it must use no hook. */
export function DailyDrawWidget({ draw, width, height, getImageUri }: DailyDrawWidgetProps) {
  if (!draw) {
    return (
      <FlexWidget
        style={TABLE_STYLE}
        clickAction="OPEN_APP"
        accessibilityLabel={widgetStrings.openApp}
      >
        <TextWidget text={widgetStrings.openApp} style={{ ...TEXT_STYLE, fontSize: 16 }} />
      </FlexWidget>
    );
  }

  const columnWidth = (width - 2 * PADDING) / draw.cards.length;
  const maxCardHeight = height - 2 * PADDING - TITLE_HEIGHT - NAME_HEIGHT;
  const fittedWidth = Math.min(columnWidth - 2 * CARD_MARGIN, maxCardHeight * CARD_ASPECT_RATIO);
  const cardWidth = Math.max(MIN_CARD_WIDTH, Math.floor(fittedWidth));

  return (
    <FlexWidget
      style={TABLE_STYLE}
      clickAction="OPEN_URI"
      clickActionData={{ uri: draw.day.url }}
      accessibilityLabel={draw.day.accessibilityLabel}
    >
      <TextWidget
        text={draw.day.title.toUpperCase()}
        maxLines={1}
        allowFontScaling={false}
        style={{ ...TEXT_STYLE, height: TITLE_HEIGHT, fontSize: 11, color: COLORS.highlight }}
      />
      <FlexWidget style={{ flexDirection: 'row' }}>
        {draw.cards.map(({ name, imageFileName }) => (
          <CardColumn key={name} name={name} uri={getImageUri(imageFileName)} width={cardWidth} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function CardColumn({ name, uri, width }: { name: string; uri: string; width: number }) {
  const height = Math.round(width / CARD_ASPECT_RATIO);
  const radius = width * CARD_RADIUS_RATIO;
  return (
    <FlexWidget style={{ alignItems: 'center', marginHorizontal: CARD_MARGIN }}>
      <ImageWidget
        // The native side also accepts file:// URIs, which the library's type omits.
        image={uri as ImageWidgetSource}
        imageWidth={width}
        imageHeight={height}
        radius={radius}
        style={{ width, height, borderRadius: radius, backgroundColor: COLORS.paper }}
      />
      <TextWidget
        text={name}
        maxLines={1}
        allowFontScaling={false}
        style={{ ...TEXT_STYLE, height: NAME_HEIGHT, paddingTop: 4, fontSize: 12 }}
      />
    </FlexWidget>
  );
}
