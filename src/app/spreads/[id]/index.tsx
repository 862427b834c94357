export { SpreadScreen as default } from '@/features/spreads/screens/SpreadScreen';
