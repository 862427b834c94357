/** Lets Home show progress without loading the lessons. A content test keeps it in step with them. */
export const LESSON_COUNT = 12;
