import { NotFoundScreen } from '@/components/common/NotFoundScreen';

import { DeckBrowser } from '../components/DeckBrowser';
import { DeckEditor } from '../components/DeckEditor';
import { useRouteDeck } from '../hooks/useRouteDeck';

export function DeckScreen() {
  const deck = useRouteDeck();
  if (!deck) return <NotFoundScreen />;
  return deck.builtIn ? <DeckBrowser deck={deck} /> : <DeckEditor deck={deck} />;
}
