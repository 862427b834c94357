import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { NewerDatabaseError } from '@/domain/errors';
import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';

export function DatabaseErrorScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const isNewerVersion = error instanceof NewerDatabaseError;
  return (
    <ScrollScreen>
      <StateCard
        icon="error"
        title={errorStrings.databaseTitle}
        message={isNewerVersion ? errorStrings.newerDatabaseMessage : errorStrings.databaseMessage}
      >
        <Button label={commonStrings.retry} onPress={onRetry} />
      </StateCard>
    </ScrollScreen>
  );
}
