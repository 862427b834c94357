import type { BoardConstraints } from '@/domain/layout/fitBoardLayout';
import { useContentWidth } from '@/hooks/useContentWidth';

const TABLE_PADDING = 12;

export function useFigureConstraints(): BoardConstraints {
  return { maxWidth: useContentWidth() - 2 * TABLE_PADDING, maxHeight: 420, maxCardWidth: 104 };
}
