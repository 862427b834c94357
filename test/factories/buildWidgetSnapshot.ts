import { FALLBACK_DECK } from '@/content/decks';
import { createWidgetContent } from '@/features/widget/services/createWidgetContent';
import { createWidgetDay } from '@/features/widget/services/createWidgetDays';
import { createFakeImageStorage } from '@test/fakes/createFakeImageStorage';

/** Builds the Heirloom snapshot of 10 January 2027 alone. */
export function buildWidgetSnapshot() {
  const days = { 20270110: createWidgetDay(new Date(2027, 0, 10)) };
  return createWidgetContent(FALLBACK_DECK, days, createFakeImageStorage()).snapshot;
}
