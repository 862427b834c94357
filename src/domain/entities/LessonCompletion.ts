export interface LessonCompletion {
  lessonId: string;
  updatedAt: number;
}
