export { EditSpreadScreen as default } from '@/features/spreads/screens/wizardScreens';
