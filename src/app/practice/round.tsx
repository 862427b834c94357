export { PracticeRoundScreen as default } from '@/features/practice/screens/PracticeRoundScreen';
