import { useMutation, useSuspenseQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Deck } from '@/domain/entities/Deck';
import { publishSnapshot } from '@/domain/widget/publishSnapshot';
import type { WidgetDay } from '@/domain/widget/WidgetSnapshot';
import { getDecksQuery } from '@/queries/decks';
import { useServices } from '@/services/useServices';
import { requestWidgetUpdate, setWidgetUpdateError, useWidgetStore } from '@/state/widgetStore';

import { useWidgetDays } from '../hooks/useWidgetDays';
import { useWidgetDeck } from '../hooks/useWidgetDeck';
import { createWidgetContent } from '../services/createWidgetContent';

/** Renders nothing. Rewrites the widget snapshot whenever what it shows may have changed. */
export function WidgetPublisher() {
  const { database, imageStorage, widgetHost } = useServices();
  const deck = useWidgetDeck();
  const days = useWidgetDays();
  const updateRequestCount = useWidgetStore((state) => state.updateRequestCount);
  // A reset or a restore reloads the decks, and can change image files without changing `deck`.
  const decksLoadedAt = useSuspenseQuery(getDecksQuery(database)).dataUpdatedAt;

  const { mutate: publish } = useMutation({
    // Mutations of one scope run in order, so an older update cannot overwrite a newer one.
    scope: { id: 'widget' },
    mutationFn: (input: { deck: Deck; days: Record<string, WidgetDay> }) =>
      publishSnapshot(widgetHost, createWidgetContent(input.deck, input.days, imageStorage)),
    onSettled: (_result, error) => setWidgetUpdateError(error),
  });

  useEffect(() => {
    if (days) publish({ deck, days });
  }, [publish, deck, days, decksLoadedAt, updateRequestCount]);

  // The time zone can change in the background, and iOS timelines hold absolute times.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') requestWidgetUpdate();
    });
    return () => subscription.remove();
  }, []);

  return null;
}
