export { LessonScreen as default } from '@/features/course/screens/LessonScreen';
