export { ShuffleScreen as default } from '@/features/readings/screens/ShuffleScreen';
