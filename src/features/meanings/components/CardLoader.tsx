import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { getCard } from '@/content/cards';
import type { Card } from '@/domain/entities/Card';
import { parseCardNumber } from '@/domain/meanings/parseCardNumber';

/** Renders `Content` with the card that the route names, or the not-found screen. */
export function CardLoader({ Content }: { Content: ComponentType<{ card: Card }> }) {
  const cardNumber = parseCardNumber(useLocalSearchParams<{ number: string }>().number);
  return cardNumber === null ? <NotFoundScreen /> : <Content card={getCard(cardNumber)} />;
}
