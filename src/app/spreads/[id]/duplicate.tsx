export { DuplicateSpreadScreen as default } from '@/features/spreads/screens/wizardScreens';
