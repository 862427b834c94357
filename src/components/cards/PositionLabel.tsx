import type { BoardLayout } from '@/domain/layout/fitBoardLayout';

import { AppText } from '../common/AppText';

/** The height to reserve under each card for a `PositionLabel` of one or two lines. */
export function getLabelHeight(lineCount: number): number {
  return 6 + 14 * lineCount;
}

interface PositionLabelProps {
  label: string;
  lineCount: number;
  layout: BoardLayout;
}

export function PositionLabel({ label, lineCount, layout }: PositionLabelProps) {
  return (
    <AppText
      aria-hidden
      variant="micro"
      tone="on-table"
      allowFontScaling={false}
      numberOfLines={lineCount}
      className="pt-1.5 text-center"
      style={{ width: layout.columnWidth, maxWidth: layout.columnWidth, alignSelf: 'center' }}
    >
      {label}
    </AppText>
  );
}
