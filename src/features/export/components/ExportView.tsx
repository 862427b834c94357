import { useCallback, useRef, type Ref } from 'react';
import { PixelRatio, View } from 'react-native';

import type { Deck } from '@/domain/entities/Deck';
import { getPixelSize, type ExportCanvas } from '@/domain/export/ExportCanvas';
import type { ExportedCard } from '@/domain/export/ExportedReading';
import {
  CAPTION_GAP,
  getCaptionWidth,
  IMAGE_MARGIN,
  IMAGE_TEXT_STYLES,
  type ImageHeading,
} from '@/domain/export/layOutBoardImage';
import { getItemAt } from '@/domain/getItemAt';
import { TABLE_COLORS } from '@/theme/palettes';

import { CanvasText } from './CanvasText';
import { ExportCardImage } from './ExportCardImage';

/** A view at zero opacity would be captured as transparent. */
const OFF_SCREEN_LEFT = -10_000;
const FRAME_INSET = 14;
const BADGE_SIZE = 13;
const BADGE_TEXT_STYLE = { face: 'text', fontSize: 8, lineHeight: BADGE_SIZE } as const;

export interface ExportScene {
  deck: Deck;
  cards: ExportedCard[];
  canvas: ExportCanvas;
  /** Without a heading, the cards are only numbered, for the PDF's legend. */
  heading?: ImageHeading;
}

interface ExportViewProps extends ExportScene {
  ref: Ref<View>;
  /** Called a frame after the last card is drawn. */
  onReady: () => void;
}

/** The board as it is exported: mounted off screen, with one physical pixel per output pixel. */
export function ExportView({ deck, cards, canvas, heading, ref, onReady }: ExportViewProps) {
  const markCardDrawn = useDrawnCards(cards.length, onReady);
  const pixelRatio = PixelRatio.get();
  const pixelSize = getPixelSize(canvas);
  const unit = canvas.scale / pixelRatio;
  const { board, boardTop } = canvas;
  const captionWidth = getCaptionWidth(board.columnWidth);
  const boardLeft = (canvas.width - board.width) / 2;

  function renderCard(card: ExportedCard, index: number) {
    const { left, top } = getItemAt(board.offsets, index);
    const style = {
      left: (boardLeft + left) * unit,
      top: (boardTop + top) * unit,
      width: board.cardWidth * unit,
    };
    return (
      <View key={card.cardNumber} className="absolute items-center" style={style}>
        <ExportCardImage
          deck={deck}
          cardNumber={card.cardNumber}
          width={board.cardWidth * unit}
          onDrawn={markCardDrawn}
        />
        {heading ? (
          <Caption card={card} width={captionWidth} unit={unit} />
        ) : (
          <PositionBadge positionNumber={index + 1} unit={unit} />
        )}
      </View>
    );
  }

  return (
    <View aria-hidden className="absolute top-0" style={{ left: OFF_SCREEN_LEFT }}>
      <View
        ref={ref}
        collapsable={false}
        testID="export-view"
        style={{
          width: pixelSize.width / pixelRatio,
          height: pixelSize.height / pixelRatio,
          backgroundColor: TABLE_COLORS['table-edge'],
        }}
      >
        {heading && <FramedHeading {...heading} unit={unit} />}
        {cards.map(renderCard)}
      </View>
    </View>
  );
}

function Caption({ card, width, unit }: { card: ExportedCard; width: number; unit: number }) {
  const { cardName, label } = IMAGE_TEXT_STYLES;
  return (
    <View style={{ width: width * unit, paddingTop: CAPTION_GAP * unit }}>
      <CanvasText text={card.cardName} textStyle={cardName} color="on-table" unit={unit} />
      <CanvasText text={card.label} textStyle={label} color="on-table-muted" unit={unit} />
    </View>
  );
}

function PositionBadge({ positionNumber, unit }: { positionNumber: number; unit: number }) {
  const size = BADGE_SIZE * unit;
  return (
    <View
      className="absolute bg-highlight"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        right: -2 * unit,
        bottom: -2 * unit,
      }}
    >
      <CanvasText
        text={String(positionNumber)}
        textStyle={BADGE_TEXT_STYLE}
        color="ink"
        unit={unit}
      />
    </View>
  );
}

function FramedHeading({ title, subtitle, unit }: ImageHeading & { unit: number }) {
  const frameStyle = { margin: FRAME_INSET * unit, borderWidth: unit, borderRadius: 12 * unit };
  return (
    <>
      <View className="absolute inset-0 border-highlight opacity-50" style={frameStyle} />
      <View style={{ padding: IMAGE_MARGIN * unit }}>
        <CanvasText text={title} textStyle={IMAGE_TEXT_STYLES.title} color="on-table" unit={unit} />
        <CanvasText
          text={subtitle}
          textStyle={IMAGE_TEXT_STYLES.subtitle}
          color="highlight"
          unit={unit}
        />
      </View>
    </>
  );
}

/** Counts in a ref, so that 36 loads do not render 36 cards 36 times. */
function useDrawnCards(cardCount: number, onReady: () => void) {
  const drawnCardNumbersRef = useRef(new Set<number>());
  return useCallback(
    (cardNumber: number) => {
      if (drawnCardNumbersRef.current.add(cardNumber).size === cardCount) {
        requestAnimationFrame(onReady);
      }
    },
    [cardCount, onReady],
  );
}
