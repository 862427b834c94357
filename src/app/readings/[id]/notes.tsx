export { NotesScreen as default } from '@/features/readings/screens/NotesScreen';
