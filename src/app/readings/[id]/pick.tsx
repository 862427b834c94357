export { PickScreen as default } from '@/features/readings/screens/PickScreen';
