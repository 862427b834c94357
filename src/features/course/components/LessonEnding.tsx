import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ROUTES } from '@/constants/routes';
import { getLessonSpread, LESSONS } from '@/content/lessons';
import type { Lesson } from '@/domain/entities/Lesson';
import { courseStrings } from '@/strings/course';

import { CompletionMark } from './CompletionMark';

export function LessonEnding({ lesson, isCompleted }: { lesson: Lesson; isCompleted: boolean }) {
  const router = useRouter();
  const { guidedSpreadId } = lesson;
  const nextLesson = LESSONS.find(({ order }) => order === lesson.order + 1);

  return (
    <View className="gap-3 pt-4">
      <View
        aria-live="polite"
        collapsable={false}
        className="min-h-10 flex-row items-center justify-center gap-2"
      >
        {isCompleted && (
          <>
            <CompletionMark />
            <AppText variant="heading">{courseStrings.lessonComplete}</AppText>
          </>
        )}
      </View>
      {guidedSpreadId ? (
        <Button
          label={courseStrings.tryGuided(getLessonSpread(guidedSpreadId).name)}
          onPress={() =>
            router.navigate(ROUTES.newReading({ spreadId: guidedSpreadId, mode: 'guided' }))
          }
        />
      ) : (
        <Button label={courseStrings.practise} onPress={() => router.navigate(ROUTES.practice)} />
      )}
      <Button
        variant="secondary"
        label={nextLesson ? courseStrings.nextLesson(nextLesson.title) : courseStrings.backToCourse}
        onPress={() =>
          nextLesson ? router.setParams({ id: nextLesson.id }) : router.dismissTo(ROUTES.course)
        }
      />
    </View>
  );
}
