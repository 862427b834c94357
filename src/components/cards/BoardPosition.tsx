import { memo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { BoardLayout } from '@/domain/layout/fitBoardLayout';

import { BoardCard, type BoardCardProps } from './BoardCard';
import { DealAnimation } from './DealAnimation';
import { PositionLabel } from './PositionLabel';

interface BoardPositionProps extends Omit<BoardCardProps, 'width'> {
  layout: BoardLayout;
  label: string;
  labelLineCount?: number;
  dealProgress?: SharedValue<number>;
}

/** A card with its label and deal animation. It skips rendering while `layout` is the same object. */
export const BoardPosition = memo(function BoardPosition(props: BoardPositionProps) {
  const { layout, label, labelLineCount, dealProgress, ...cardProps } = props;
  const content = (
    <>
      <BoardCard {...cardProps} width={layout.cardWidth} />
      {!!labelLineCount && (
        <PositionLabel label={label} lineCount={labelLineCount} layout={layout} />
      )}
    </>
  );

  if (!dealProgress) return content;
  return (
    <DealAnimation progress={dealProgress} layout={layout} index={cardProps.index}>
      {content}
    </DealAnimation>
  );
});
