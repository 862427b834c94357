export { PairingScreen as default } from '@/features/pairs/screens/PairingScreen';
