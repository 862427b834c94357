import { useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import {
  getOutlineProblem,
  getRotatedSize,
  moveCorner,
  type CardOutline,
} from '@/domain/decks/cardOutline';
import { scaleQuadrilateral } from '@/domain/scanner/quadrilateral';
import type { Point, Size } from '@/domain/scanner/types';
import { usePalette } from '@/theme/ThemeScope';

import { CornerHandle, OutlineSide } from './CornerHandle';
import { FittedFrame } from './FittedFrame';
import { Magnifier } from './Magnifier';
import { RotatedPhoto } from './RotatedPhoto';

const CORNER_INDEXES = [0, 1, 2, 3];

interface OutlineEditorProps {
  outline: CardOutline;
  /** The corner that the buttons move. */
  nudgedCornerIndex: number | null;
  inset?: number;
  onChange: (outline: CardOutline) => void;
}

/** The photo with a draggable handle on each corner. `OutlineTools` serves screen readers. */
export function OutlineEditor({ inset, ...editorProps }: OutlineEditorProps) {
  const { width, height } = getRotatedSize(editorProps.outline);
  return (
    <FittedFrame aspectRatio={width / height} inset={inset}>
      {(frameSize) => <OutlineCanvas {...editorProps} frameSize={frameSize} />}
    </FittedFrame>
  );
}

function OutlineCanvas(props: OutlineEditorProps & { frameSize: Size }) {
  const { outline, nudgedCornerIndex, frameSize, onChange } = props;
  const palette = usePalette();
  const color = getOutlineProblem(outline) ? palette.danger : palette.highlight;
  const photoSize = getRotatedSize(outline);
  const pixelsPerPoint = photoSize.width / frameSize.width;

  // A drag moves these points on the UI thread, and reports to `onChange` when it ends.
  const points = useSharedValue<Point[]>(scaleQuadrilateral(outline.corners, photoSize, frameSize));
  const draggedIndex = useSharedValue<number | null>(null);
  const { width, height } = frameSize;
  useEffect(() => {
    points.set(scaleQuadrilateral(outline.corners, getRotatedSize(outline), { width, height }));
  }, [points, outline, width, height]);

  function commitCorner(cornerIndex: number, { x, y }: Point) {
    onChange(moveCorner(outline, cornerIndex, { x: x * pixelsPerPoint, y: y * pixelsPerPoint }));
  }

  return (
    <View aria-hidden className="flex-1">
      <RotatedPhoto outline={outline} size={frameSize} />
      {CORNER_INDEXES.map((index) => (
        <OutlineSide key={index} cornerIndex={index} points={points} color={color} />
      ))}
      {CORNER_INDEXES.map((index) => (
        <CornerHandle
          key={index}
          cornerIndex={index}
          points={points}
          draggedIndex={draggedIndex}
          frameSize={frameSize}
          color={color}
          isSelected={index === nudgedCornerIndex}
          onDragEnd={commitCorner}
        />
      ))}
      <Magnifier
        outline={outline}
        points={points}
        draggedIndex={draggedIndex}
        nudgedCornerIndex={nudgedCornerIndex}
        frameSize={frameSize}
      />
    </View>
  );
}
