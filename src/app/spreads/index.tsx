export { SpreadsScreen as default } from '@/features/spreads/screens/SpreadsScreen';
