import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { LessonBlock } from '@/domain/entities/Lesson';
import { getItemAt } from '@/domain/getItemAt';
import { courseStrings } from '@/strings/course';

import { CardsFigure } from './CardsFigure';
import { Figure } from './Figure';
import { MiniatureBoard } from './MiniatureBoard';
import { TechniqueFigure } from './TechniqueFigure';

interface LessonBodyProps {
  blocks: LessonBlock[];
  onOpenCard: (cardNumber: number) => void;
}

/** Memoized, because a lesson can hold four tableaux of 36 cards. */
export const LessonBody = memo(function LessonBody({ blocks, onOpenCard }: LessonBodyProps) {
  return blocks.map((block, index) => <Block key={index} block={block} onOpenCard={onOpenCard} />);
});

interface BlockProps {
  block: LessonBlock;
  onOpenCard: (cardNumber: number) => void;
}

function Block({ block, onOpenCard }: BlockProps) {
  switch (block.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="title" className="pt-3">
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <AppText>{block.text}</AppText>;
    case 'tip':
      return (
        <View className="gap-1.5 rounded-2xl bg-selected p-4">
          <AppText variant="overline" tone="accent">
            {courseStrings.tip}
          </AppText>
          <AppText>{block.text}</AppText>
        </View>
      );
    case 'cards':
      return <CardsFigure block={block} onOpenCard={onOpenCard} />;
    case 'board':
      return (
        <Figure caption={block.caption}>
          <MiniatureBoard
            block={block}
            highlights={{
              originIndex: null,
              highlightedIndexes: block.highlightedPositions.map((position) => position - 1),
            }}
            onPressCard={(index) => onOpenCard(getItemAt(block.placements, index))}
          />
        </Figure>
      );
    case 'technique':
      return <TechniqueFigure block={block} onOpenCard={onOpenCard} />;
  }
}
