import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import type { ImportOutcome } from '@/domain/decks/importPhotos';
import { commonStrings } from '@/strings/common';
import { importStrings } from '@/strings/decks';

import { getSlotName } from '../services/slotNames';

interface RejectionSheetProps {
  outcomes: ImportOutcome[];
  onClose: () => void;
}

/** Names each rejected photo with its cause. Renders nothing when none was rejected. */
export function RejectionSheet({ outcomes, onClose }: RejectionSheetProps) {
  const rows = outcomes.flatMap(({ slot, fileName, rejectionCause }) =>
    rejectionCause ? (
      <ListRow
        key={slot}
        icon="error"
        title={importStrings.rejectedFile(fileName, getSlotName(slot))}
        description={importStrings.causes[rejectionCause]}
      />
    ) : (
      []
    ),
  );
  if (rows.length === 0) return null;
  return (
    <Sheet title={importStrings.rejectedTitle(rows.length)} onClose={onClose}>
      <AppText tone="muted">{importStrings.rejectedMessage}</AppText>
      <RowGroup>{rows}</RowGroup>
      <Button label={commonStrings.done} onPress={onClose} />
    </Sheet>
  );
}
