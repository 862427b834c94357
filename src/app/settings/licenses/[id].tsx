export { LicenseScreen as default } from '@/features/about/screens/LicenseScreen';
