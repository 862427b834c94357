export { WidgetSettingsScreen as default } from '@/features/widget/screens/WidgetSettingsScreen';
