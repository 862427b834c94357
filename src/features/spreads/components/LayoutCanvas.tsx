import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { TableSurface } from '@/components/common/TableSurface';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import type { Cell } from '@/domain/entities/Spread';
import { CANVAS_COLUMN_COUNT, CANVAS_ROW_COUNT } from '@/domain/layout/createCells';
import { CANVAS_CELLS } from '@/domain/layout/freeCells';
import { useContentWidth } from '@/hooks/useContentWidth';
import { TABLE_COLORS } from '@/theme/palettes';

import { CELL_PADDING, DraggableCard, type CellSize } from './DraggableCard';

const PANEL_PADDING = 10;

interface LayoutCanvasProps {
  cells: Cell[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onMove: (index: number, target: Cell) => void;
}

export function LayoutCanvas({ cells, selectedIndex, onSelect, onMove }: LayoutCanvasProps) {
  const cellWidth = (useContentWidth() - 2 * PANEL_PADDING) / CANVAS_COLUMN_COUNT;
  const cellSize = { cellWidth, cellHeight: cellWidth / CARD_ASPECT_RATIO };
  return (
    <TableSurface className="rounded-2xl" style={{ padding: PANEL_PADDING }}>
      <View>
        <CellGrid {...cellSize} />
        {cells.map((cell, index) => (
          <DraggableCard
            key={index}
            positionNumber={index + 1}
            cell={cell}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
            onDrop={(target) => onMove(index, target)}
            {...cellSize}
          />
        ))}
      </View>
    </TableSurface>
  );
}

const CellGrid = memo(function CellGrid({ cellWidth, cellHeight }: CellSize) {
  return (
    <Svg aria-hidden width={CANVAS_COLUMN_COUNT * cellWidth} height={CANVAS_ROW_COUNT * cellHeight}>
      {CANVAS_CELLS.map(({ x, y }, index) => (
        <Rect
          key={index}
          x={x * cellWidth + CELL_PADDING}
          y={y * cellHeight + CELL_PADDING}
          width={cellWidth - 2 * CELL_PADDING}
          height={cellHeight - 2 * CELL_PADDING}
          rx={4}
          fill={TABLE_COLORS['on-table']}
          fillOpacity={0.09}
        />
      ))}
    </Svg>
  );
});
