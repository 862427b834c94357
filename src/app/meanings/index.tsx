export { MeaningsScreen as default } from '@/features/meanings/screens/MeaningsScreen';
