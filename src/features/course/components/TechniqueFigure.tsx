import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/TextButton';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { getCard } from '@/content/cards';
import { getLessonSpread } from '@/content/lessons';
import type { TechniqueBlock } from '@/domain/entities/Lesson';
import { getItemAt } from '@/domain/getItemAt';
import { applyTechnique, TECHNIQUES } from '@/domain/techniques/techniques';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { courseStrings } from '@/strings/course';
import { techniqueStrings } from '@/strings/techniques';

import { Figure } from './Figure';
import { MiniatureBoard } from './MiniatureBoard';

interface TechniqueFigureProps {
  block: TechniqueBlock;
  onOpenCard: (cardNumber: number) => void;
}

/** A board on which the learner applies the lesson's technique to any card. */
export function TechniqueFigure({ block, onOpenCard }: TechniqueFigureProps) {
  const { technique, placements } = block;
  const exampleIndex = block.originPosition - 1;
  const [originIndex, setOriginIndex] = useState(exampleIndex);
  const [option, setOption] = useState(TECHNIQUES[technique].options?.[0]);

  const { layoutType, positions } = getLessonSpread(block.spreadId);
  const result = applyTechnique(technique, {
    layoutType,
    cells: positions,
    placements,
    significator: null,
    originIndex,
    option,
  });

  const { getTitle, getEmptyText, optionLabels } = techniqueStrings[technique];
  const getCardName = (index: number) => getCard(getItemAt(placements, index)).name;
  const originName = getCardName(originIndex);
  const entryCount = result.entries.length;
  const title = entryCount > 0 ? getTitle(originName, entryCount) : getEmptyText(originName);
  const cardNames = result.highlightedIndexes.map(getCardName).join(', ');
  useAnnouncement(originIndex === exampleIndex ? undefined : `${title} ${cardNames}`);

  const controls = (
    <>
      {optionLabels && option && (
        <SegmentedControl
          label={courseStrings.variant}
          options={optionLabels}
          value={option}
          onChange={setOption}
        />
      )}
      {originIndex !== exampleIndex && (
        <TextButton
          icon="undo"
          label={courseStrings.backToExample}
          onPress={() => setOriginIndex(exampleIndex)}
        />
      )}
    </>
  );

  return (
    <Figure caption={block.caption} controls={controls}>
      <MiniatureBoard
        block={block}
        highlights={result}
        onPressCard={setOriginIndex}
        onLongPressCard={(index) => onOpenCard(getItemAt(placements, index))}
      />
      <View className="px-4">
        <AppText variant="labelStrong" tone="highlight" className="text-center">
          {title}
        </AppText>
        <AppText variant="caption" tone="on-table" className="text-center">
          {cardNames}
        </AppText>
      </View>
    </Figure>
  );
}
