export { CombinationsScreen as default } from '@/features/meanings/screens/CombinationsScreen';
