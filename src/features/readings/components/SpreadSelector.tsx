import { useState } from 'react';
import { View } from 'react-native';

import { SpreadThumbnail } from '@/components/cards/SpreadThumbnail';
import { AppText } from '@/components/common/AppText';
import { HorizontalScroller } from '@/components/common/HorizontalScroller';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Sheet } from '@/components/common/Sheet';
import { TextButton } from '@/components/common/TextButton';
import { SelectableCard } from '@/components/forms/SelectableCard';
import type { Spread } from '@/domain/entities/Spread';
import { useSpreads } from '@/queries/spreads';
import { commonStrings } from '@/strings/common';
import { setupStrings } from '@/strings/readings';

interface SpreadSelectorProps {
  spreadId: string;
  onChange: (spreadId: string) => void;
}

export function SpreadSelector({ spreadId, onChange }: SpreadSelectorProps) {
  const spreads = useSpreads();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A spread that was chosen outside the row moves to its front, where the choice can be seen.
  const [firstSpreadId, setFirstSpreadId] = useState(spreadId);
  const rowSpreads = [
    ...spreads.filter((spread) => spread.id === firstSpreadId),
    ...spreads.filter((spread) => spread.id !== firstSpreadId),
  ];

  function selectFromSheet(selectedId: string) {
    onChange(selectedId);
    setFirstSpreadId(selectedId);
    setIsSheetOpen(false);
  }

  const renderOption = (spread: Spread, onSelect: (id: string) => void, className: string) => (
    <SpreadOption
      key={spread.id}
      spread={spread}
      isSelected={spread.id === spreadId}
      onPress={() => onSelect(spread.id)}
      className={className}
    />
  );

  return (
    <View>
      <SectionTitle
        title={setupStrings.spread}
        trailing={<TextButton label={setupStrings.seeAll} onPress={() => setIsSheetOpen(true)} />}
      />
      <HorizontalScroller key={firstSpreadId}>
        {rowSpreads.map((spread) => renderOption(spread, onChange, 'min-w-[132px] max-w-[220px]'))}
      </HorizontalScroller>
      {isSheetOpen && (
        <Sheet title={setupStrings.allSpreads} onClose={() => setIsSheetOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {spreads.map((spread) => renderOption(spread, selectFromSheet, 'grow basis-2/5'))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

interface SpreadOptionProps {
  spread: Spread;
  isSelected: boolean;
  onPress: () => void;
  className: string;
}

function SpreadOption({ spread, ...cardProps }: SpreadOptionProps) {
  return (
    <SelectableCard label={spread.name} {...cardProps}>
      <View className="items-center pb-1.5">
        <SpreadThumbnail
          cells={spread.positions}
          width={100}
          height={52}
          isEmphasized={cardProps.isSelected}
        />
      </View>
      <AppText variant="labelStrong" numberOfLines={3}>
        {spread.name}
      </AppText>
      <AppText variant="caption" tone="muted">
        {spread.builtIn ? spread.tagline : commonStrings.cardCount(spread.positions.length)}
      </AppText>
    </SelectableCard>
  );
}
