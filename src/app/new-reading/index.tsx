export { NewReadingScreen as default } from '@/features/readings/screens/NewReadingScreen';
