export { MeaningScreen as default } from '@/features/meanings/screens/MeaningScreen';
