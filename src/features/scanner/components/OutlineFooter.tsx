import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { getOutlineProblem, isOutlineSideways } from '@/domain/decks/cardOutline';
import { ImageErrorBanner } from '@/features/decks/components/ImageErrorBanner';
import { scannerStrings } from '@/strings/scanner';

import type { OutlineDraft } from '../hooks/useOutlineDraft';

interface OutlineFooterProps {
  draft: OutlineDraft;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
}

export function OutlineFooter({ draft, cancelLabel, confirmLabel, onCancel }: OutlineFooterProps) {
  const { outline, saving } = draft;
  const problem = outline && getOutlineProblem(outline);
  const confirm = () => outline && saving.run(outline);
  return (
    <>
      {problem ? (
        <ErrorBanner message={scannerStrings.outlineProblems[problem]} />
      ) : (
        <ImageErrorBanner error={saving.error} onRetry={confirm} />
      )}
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={cancelLabel}
          disabled={saving.isPending}
          onPress={onCancel}
          className="flex-1"
        />
        <Button
          label={confirmLabel}
          disabled={!outline || problem !== null}
          isBusy={saving.isPending}
          onPress={confirm}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function getOutlineHint({ outline, nudgedCornerIndex }: OutlineDraft): string {
  if (nudgedCornerIndex !== null) return scannerStrings.movingCorner(nudgedCornerIndex);
  return outline && isOutlineSideways(outline)
    ? scannerStrings.sidewaysHint
    : scannerStrings.cornerHint;
}
