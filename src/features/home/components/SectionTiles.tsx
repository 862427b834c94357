import { useRouter } from 'expo-router';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { LESSON_COUNT } from '@/constants/course';
import { ROUTES } from '@/constants/routes';
import { CARD_COUNT } from '@/domain/entities/Card';
import { useDecks } from '@/queries/decks';
import { useLessonCompletions } from '@/queries/lessonCompletions';
import { useSavedReadingCount } from '@/queries/readingLists';
import { useSpreads } from '@/queries/spreads';
import { commonStrings } from '@/strings/common';
import { homeStrings } from '@/strings/home';
import type { IconName } from '@/theme/icons';

/** The window width, at normal text size, below which two tiles no longer fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 310;

export function SectionTiles() {
  const readingCount = useSavedReadingCount().data;
  const completedLessonCount = useLessonCompletions().data?.length ?? 0;
  const spreadCount = useSpreads().length;
  const deckCount = useDecks().length;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <SectionTile
        icon="saved"
        title={homeStrings.savedReadings}
        detail={readingCount === undefined ? ' ' : homeStrings.readingCount(readingCount)}
        href={ROUTES.readings}
      />
      <SectionTile
        icon="meanings"
        title={homeStrings.meanings}
        detail={commonStrings.cardCount(CARD_COUNT)}
        href={ROUTES.meanings}
      />
      <SectionTile
        icon="spreads"
        title={homeStrings.spreads}
        detail={homeStrings.layoutCount(spreadCount)}
        href={ROUTES.spreads}
      />
      <SectionTile
        icon="decks"
        title={homeStrings.decks}
        detail={homeStrings.deckCount(deckCount)}
        href={ROUTES.decks}
      />
      <SectionTile
        icon="shuffle"
        title={homeStrings.pairing}
        detail={homeStrings.pairingDetail}
        href={ROUTES.pairing}
      />
      <SectionTile
        icon="course"
        title={homeStrings.course}
        detail={homeStrings.courseProgress(completedLessonCount, LESSON_COUNT)}
        href={ROUTES.course}
      />
    </View>
  );
}

interface SectionTileProps {
  icon: IconName;
  title: string;
  detail: string;
  href: string;
}

function SectionTile({ icon, title, detail, href }: SectionTileProps) {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const basisClass = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 'basis-full' : 'basis-2/5';
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(href)}
      className={`min-h-[70px] grow flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface py-2 pl-2.5 pr-1 active:opacity-70 ${basisClass}`}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="labelStrong">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}
