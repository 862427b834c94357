export { ExportSettingsScreen as default } from '@/features/export/screens/ExportSettingsScreen';
