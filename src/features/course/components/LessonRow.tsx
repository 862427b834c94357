import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { CardRow } from '@/components/cards/CardRow';
import { Icon } from '@/components/common/Icon';
import { ROUTES } from '@/constants/routes';
import type { Lesson } from '@/domain/entities/Lesson';
import { useDefaultDeck } from '@/queries/decks';
import { courseStrings } from '@/strings/course';

import { CompletionMark } from './CompletionMark';

export function LessonRow({ lesson, isCompleted }: { lesson: Lesson; isCompleted: boolean }) {
  const router = useRouter();
  const getOverline = isCompleted
    ? courseStrings.completedLessonNumber
    : courseStrings.lessonNumber;
  return (
    <View className="py-1.5">
      <CardRow
        deck={useDefaultDeck()}
        cardNumbers={[lesson.coverCard]}
        cardWidth={52}
        overline={getOverline(lesson.order)}
        title={lesson.title}
        text={lesson.summary}
        trailing={isCompleted ? <CompletionMark /> : <Icon name="next" tone="muted" />}
        onPress={() => router.navigate(ROUTES.lesson(lesson.id))}
      />
    </View>
  );
}
