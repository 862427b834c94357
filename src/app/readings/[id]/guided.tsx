export { GuidedScreen as default } from '@/features/readings/screens/GuidedScreen';
