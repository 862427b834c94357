export { SavedPairsScreen as default } from '@/features/pairs/screens/SavedPairsScreen';
