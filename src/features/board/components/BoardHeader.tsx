import { format } from 'date-fns/format';

import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import type { Reading } from '@/domain/entities/Reading';
import { getReadingName } from '@/features/readings/services/getReadingTitle';
import { boardStrings } from '@/strings/board';
import { commonStrings } from '@/strings/common';

interface BoardHeaderProps {
  reading: Reading;
  onExport: () => void;
  onOpenMenu: () => void;
}

export function BoardHeader({ reading, onExport, onOpenMenu }: BoardHeaderProps) {
  const clientName = reading.clientName.trim();
  const subtitle = clientName
    ? `${boardStrings.forClient(clientName)} · ${format(reading.createdAt, 'd MMM')}`
    : format(reading.createdAt, 'd MMMM yyyy');
  return (
    <Header
      title={getReadingName(reading.id, reading.spread.name)}
      subtitle={subtitle}
      actions={
        <>
          <IconButton icon="share" label={boardStrings.export} onPress={onExport} />
          <IconButton icon="more" label={commonStrings.more} onPress={onOpenMenu} />
        </>
      }
    />
  );
}
