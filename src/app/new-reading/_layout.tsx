export { NewReadingLayout as default } from '@/features/readings/screens/NewReadingLayout';
