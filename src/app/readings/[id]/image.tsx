export { ExportImageScreen as default } from '@/features/export/screens/ExportImageScreen';
