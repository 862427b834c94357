export { CropScreen as default } from '@/features/scanner/screens/CropScreen';
