export { ShuffleSettingsScreen as default } from '@/features/settings/screens/ShuffleSettingsScreen';
