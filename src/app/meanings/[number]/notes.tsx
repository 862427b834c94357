export { CardNotesScreen as default } from '@/features/meanings/screens/CardNotesScreen';
