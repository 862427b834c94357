import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import type { Cell } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import { findVacantCell, moveCell } from '@/domain/layout/freeCells';
import { useServices } from '@/services/useServices';
import { wizardStrings } from '@/strings/spreads';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { LayoutCanvas } from './LayoutCanvas';

const MOVES = [
  { name: 'moveLeft', direction: { x: -1, y: 0 } },
  { name: 'moveUp', direction: { x: 0, y: -1 } },
  { name: 'moveDown', direction: { x: 0, y: 1 } },
  { name: 'moveRight', direction: { x: 1, y: 0 } },
] as const;

interface FreeLayoutEditorProps {
  cells: Cell[];
  onChange: (cells: Cell[]) => void;
}

/** The drag canvas, and buttons that select and move a card without dragging. */
export function FreeLayoutEditor({ cells, onChange }: FreeLayoutEditorProps) {
  const { haptics } = useServices();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.min(requestedIndex, cells.length - 1);
  const selectAdjacentCard = (offset: number) =>
    setRequestedIndex((selectedIndex + offset + cells.length) % cells.length);

  function moveCard(index: number, target: Cell) {
    haptics.play('pick');
    onChange(moveCell(cells, index, target));
    AccessibilityInfo.announceForAccessibility(
      wizardStrings.canvasCard(index + 1, target.x + 1, target.y + 1),
    );
  }

  return (
    <>
      <LayoutCanvas
        cells={cells}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
        onMove={moveCard}
      />
      <View className="flex-row flex-wrap items-center justify-around gap-2">
        <View className="flex-row items-center">
          <IconButton
            icon="previous"
            label={wizardStrings.previousCard}
            onPress={() => selectAdjacentCard(-1)}
          />
          <AppText
            variant="labelStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="min-w-16 px-1 text-center"
          >
            {wizardStrings.defaultLabel(selectedIndex + 1)}
          </AppText>
          <IconButton
            icon="next"
            label={wizardStrings.nextCard}
            onPress={() => selectAdjacentCard(1)}
          />
        </View>
        <View className="flex-row gap-1">
          {MOVES.map(({ name, direction }) => {
            const target = findVacantCell(cells, getItemAt(cells, selectedIndex), direction);
            return (
              <IconButton
                key={name}
                icon={name}
                label={wizardStrings.moves[name]}
                disabled={!target}
                onPress={() => target && moveCard(selectedIndex, target)}
              />
            );
          })}
        </View>
      </View>
    </>
  );
}
