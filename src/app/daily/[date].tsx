export { DailyBoardScreen as default } from '@/features/board/screens/DailyBoardScreen';
