import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeaningSheet } from '@/components/cards/MeaningSheet';
import { AppText } from '@/components/common/AppText';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { LESSONS } from '@/content/lessons';
import type { Lesson } from '@/domain/entities/Lesson';
import { useDefaultDeck } from '@/queries/decks';
import { useCompleteLesson } from '@/queries/lessonCompletions';
import { courseStrings } from '@/strings/course';
import { GUTTER } from '@/theme/metrics';

import { LessonBody } from '../components/LessonBody';
import { LessonEnding } from '../components/LessonEnding';
import { useEndDetection } from '../hooks/useEndDetection';

export function LessonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lesson = LESSONS.find((candidate) => candidate.id === id);
  return lesson ? <LessonReader key={lesson.id} lesson={lesson} /> : <NotFoundScreen />;
}

function LessonReader({ lesson }: { lesson: Lesson }) {
  const deck = useDefaultDeck();
  const insets = useSafeAreaInsets();
  const [openCardNumber, setOpenCardNumber] = useState<number | null>(null);
  const completion = useCompleteLesson();
  const completeLesson = () => completion.mutate(lesson.id);
  const { onViewportLayout, onBodyLayout, onScroll } = useEndDetection(completeLesson);

  return (
    <Screen
      header={<Header title={courseStrings.lessonPosition(lesson.order, LESSONS.length)} />}
      footer={
        completion.error && <WriteErrorBanner error={completion.error} onRetry={completeLesson} />
      }
    >
      <ScrollView
        testID="lesson-viewport"
        onLayout={onViewportLayout}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
      >
        <View testID="lesson-body" onLayout={onBodyLayout} className="gap-3">
          <View className="gap-1 py-2">
            <AppText role="heading" variant="display">
              {lesson.title}
            </AppText>
            <AppText tone="accent">{lesson.summary}</AppText>
          </View>
          <LessonBody blocks={lesson.body} onOpenCard={setOpenCardNumber} />
        </View>
        <LessonEnding lesson={lesson} isCompleted={completion.isSuccess} />
      </ScrollView>
      {openCardNumber !== null && (
        <MeaningSheet
          deck={deck}
          cardNumber={openCardNumber}
          onClose={() => setOpenCardNumber(null)}
        />
      )}
    </Screen>
  );
}
