import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { HorizontalScroller } from '@/components/common/HorizontalScroller';
import { boardStrings } from '@/strings/board';
import { techniqueStrings } from '@/strings/techniques';

import type { TechniqueState } from '../hooks/useTechnique';

export function TechniqueToolbar({ technique }: { technique: TechniqueState }) {
  if (technique.availableIds.length === 0) return null;
  return (
    <View className="px-4 pb-1 pt-3">
      <HorizontalScroller>
        {[null, ...technique.availableIds].map((techniqueId) => (
          <Chip
            key={String(techniqueId)}
            role="radio"
            label={techniqueId ? techniqueStrings[techniqueId].name : boardStrings.cards}
            isSelected={techniqueId === technique.techniqueId}
            onPress={() => technique.selectTechnique(techniqueId)}
          />
        ))}
      </HorizontalScroller>
    </View>
  );
}
