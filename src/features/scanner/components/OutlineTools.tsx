import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { moveCorner, rotateOutline } from '@/domain/decks/cardOutline';
import { getItemAt } from '@/domain/getItemAt';
import { commonStrings } from '@/strings/common';
import { slotStrings } from '@/strings/decks';
import { scannerStrings } from '@/strings/scanner';

import type { OutlineDraft } from '../hooks/useOutlineDraft';

/** In pixels of the photo. */
const NUDGE_DISTANCE = 8;
const NUDGES = [
  { direction: 'left', icon: 'previous', x: -1, y: 0 },
  { direction: 'up', icon: 'up', x: 0, y: -1 },
  { direction: 'down', icon: 'down', x: 0, y: 1 },
  { direction: 'right', icon: 'next', x: 1, y: 0 },
] as const;

/** The row under the photo: its children, then the tools for the draft's outline if it has one. */
export function OutlineTools({ draft, children }: PropsWithChildren<{ draft: OutlineDraft }>) {
  const { outline, setOutline, nudgedCornerIndex: cornerIndex, setNudgedCornerIndex } = draft;

  function selectCorner(index: number) {
    setNudgedCornerIndex(index);
    AccessibilityInfo.announceForAccessibility(scannerStrings.movingCorner(index));
  }

  if (outline && cornerIndex !== null) {
    const corner = getItemAt(outline.corners, cornerIndex);
    return (
      <View className="min-h-[72px] flex-row items-center justify-between px-4">
        <IconButton
          icon="nextCorner"
          label={scannerStrings.nextCorner}
          onPress={() => selectCorner((cornerIndex + 1) % outline.corners.length)}
        />
        <View className="flex-row gap-1">
          {NUDGES.map(({ direction, icon, x, y }) => {
            const point = { x: corner.x + x * NUDGE_DISTANCE, y: corner.y + y * NUDGE_DISTANCE };
            return (
              <IconButton
                key={direction}
                icon={icon}
                label={scannerStrings.moveCorner(cornerIndex, scannerStrings.directions[direction])}
                onPress={() => setOutline(moveCorner(outline, cornerIndex, point))}
              />
            );
          })}
        </View>
        <IconButton
          icon="check"
          label={commonStrings.done}
          onPress={() => setNudgedCornerIndex(null)}
        />
      </View>
    );
  }

  return (
    <View className="min-h-[72px] flex-row items-center gap-2 px-4">
      <View className="flex-1">{children}</View>
      {outline && (
        <>
          <IconButton
            icon="move"
            label={scannerStrings.adjustCorners}
            onPress={() => selectCorner(0)}
          />
          <IconButton
            icon="rotate"
            label={slotStrings.rotate}
            onPress={() => setOutline(rotateOutline(outline))}
          />
        </>
      )}
    </View>
  );
}
