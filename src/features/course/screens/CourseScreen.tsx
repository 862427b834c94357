import { useRouter } from 'expo-router';

import { ProgressPanel } from '@/components/cards/ProgressPanel';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryBoundary';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ROUTES } from '@/constants/routes';
import { LESSONS } from '@/content/lessons';
import type { Lesson } from '@/domain/entities/Lesson';
import { useLessonCompletions } from '@/queries/lessonCompletions';
import { courseStrings } from '@/strings/course';

import { LessonRow } from '../components/LessonRow';

const PANEL_CARD_NUMBERS = [13, 26, 16];

export function CourseScreen() {
  const router = useRouter();
  const completionsQuery = useLessonCompletions();
  const header = <Header title={courseStrings.title} />;

  if (!completionsQuery.data) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={completionsQuery} />
      </ScrollScreen>
    );
  }

  const completedIds = new Set(completionsQuery.data.map(({ lessonId }) => lessonId));
  const completedCount = LESSONS.filter(({ id }) => completedIds.has(id)).length;
  const nextLesson = LESSONS.find(({ id }) => !completedIds.has(id));
  const footer = (
    <Button
      label={getActionLabel(nextLesson, completedCount)}
      onPress={() => router.navigate(nextLesson ? ROUTES.lesson(nextLesson.id) : ROUTES.practice)}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ProgressPanel
        cardNumbers={PANEL_CARD_NUMBERS}
        title={nextLesson ? courseStrings.heroTitle : courseStrings.heroTitleComplete}
        progressText={courseStrings.progress(completedCount, LESSONS.length)}
        value={completedCount}
        maximum={LESSONS.length}
      />
      <RowGroup>
        <ListRow
          icon="practice"
          title={courseStrings.practice}
          description={courseStrings.practiceDescription}
          onPress={() => router.navigate(ROUTES.practice)}
        />
      </RowGroup>
      <SectionTitle title={courseStrings.lessons} />
      <RowGroup>
        {LESSONS.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} isCompleted={completedIds.has(lesson.id)} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

function getActionLabel(nextLesson: Lesson | undefined, completedCount: number): string {
  if (!nextLesson) return courseStrings.practise;
  return completedCount === 0 ? courseStrings.start : courseStrings.continueWith(nextLesson.order);
}
