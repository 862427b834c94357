import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { boardStrings } from '@/strings/board';
import { commonStrings } from '@/strings/common';

export function BoardFooter({ editor }: { editor: ReadingEditor }) {
  const router = useRouter();
  const { reading, writeError } = editor;
  const isSaved = reading.status === 'saved' && !writeError;
  return (
    <ScreenFooter>
      <WriteErrorBanner error={writeError} onRetry={editor.retryWrite} />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          icon="edit"
          label={boardStrings.notes}
          onPress={() => router.navigate(ROUTES.notes(reading.id))}
          className="flex-1"
        />
        <Button
          variant={isSaved ? 'tinted' : 'primary'}
          icon={isSaved ? 'check' : undefined}
          label={isSaved ? boardStrings.saved : commonStrings.save}
          onPress={editor.save}
          className="flex-1"
        />
      </View>
    </ScreenFooter>
  );
}
