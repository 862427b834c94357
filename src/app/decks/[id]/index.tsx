export { DeckScreen as default } from '@/features/decks/screens/DeckScreen';
