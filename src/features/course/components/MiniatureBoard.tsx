import type { ComponentProps } from 'react';

import { fitLabelledBoard } from '@/components/cards/fitLabelledBoard';
import { SpreadBoard } from '@/components/cards/SpreadBoard';
import { getLessonSpread } from '@/content/lessons';
import type { BoardBlock, TechniqueBlock } from '@/domain/entities/Lesson';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import { useDefaultDeck } from '@/queries/decks';

import { useFigureConstraints } from '../hooks/useFigureConstraints';

interface MiniatureBoardProps extends Pick<
  ComponentProps<typeof SpreadBoard>,
  'highlights' | 'onPressCard' | 'onLongPressCard'
> {
  block: BoardBlock | TechniqueBlock;
}

export function MiniatureBoard({ block, ...boardProps }: MiniatureBoardProps) {
  const { layoutType, positions } = getLessonSpread(block.spreadId);
  const constraints = useFigureConstraints();
  // The labels of a grid would be cut short at this size, and the lessons explain its positions.
  const layoutProps =
    layoutType === 'grid'
      ? { layout: fitBoardLayout(positions, constraints) }
      : fitLabelledBoard(positions, constraints);
  return (
    <SpreadBoard
      deck={useDefaultDeck()}
      positions={positions}
      placements={block.placements}
      {...layoutProps}
      {...boardProps}
    />
  );
}
