export { ResetScreen as default } from '@/features/settings/screens/ResetScreen';
