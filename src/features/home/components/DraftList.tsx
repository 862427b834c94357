import { useRouter } from 'expo-router';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import { isReadingComplete, type Reading } from '@/domain/entities/Reading';
import { useDrafts } from '@/queries/readingLists';
import { homeStrings } from '@/strings/home';

/** Every draft stays here until it is saved or discarded, so a new reading never replaces one. */
export function DraftList() {
  const router = useRouter();
  const { data: drafts, isError, refetch } = useDrafts();
  if (isError) return <ErrorBanner message={homeStrings.draftsFailed} onRetry={refetch} />;

  return drafts?.map((draft) => (
    <Pressable
      key={draft.id}
      role="button"
      onPress={() => router.navigate(getDraftRoute(draft))}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface px-4 py-2.5 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="caption" tone="muted">
          {homeStrings.continueDraft}
        </AppText>
        <AppText variant="labelStrong" numberOfLines={2}>
          {describeDraft(draft)}
        </AppText>
      </View>
      <Icon name="next" />
    </Pressable>
  ));
}

function getDraftRoute(draft: Reading): string {
  if (!isReadingComplete(draft)) return ROUTES.pick(draft.id);
  return draft.mode === 'guided' ? ROUTES.guided(draft.id) : ROUTES.board(draft.id);
}

function describeDraft(draft: Reading): string {
  const detail = isReadingComplete(draft)
    ? draft.question || draft.clientName
    : homeStrings.placedCount(draft.placements.length, draft.spread.positions.length);
  return [draft.spread.name, detail].filter(Boolean).join(' · ');
}
