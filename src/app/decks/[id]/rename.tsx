export { RenameDeckScreen as default } from '@/features/decks/screens/RenameDeckScreen';
