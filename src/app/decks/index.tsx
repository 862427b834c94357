export { DecksScreen as default } from '@/features/decks/screens/DecksScreen';
