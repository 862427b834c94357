export { NewSpreadScreen as default } from '@/features/spreads/screens/wizardScreens';
