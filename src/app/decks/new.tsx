export { NewDeckScreen as default } from '@/features/decks/screens/NewDeckScreen';
