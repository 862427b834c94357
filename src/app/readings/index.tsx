export { SavedReadingsScreen as default } from '@/features/saved-readings/screens/SavedReadingsScreen';
