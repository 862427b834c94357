import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';

interface FilterChipProps {
  title: string;
  /** The label of the option that removes the filter. */
  unfilteredLabel: string;
  options: { id: string; name: string }[];
  selectedId: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A chip that shows the selected option and opens a sheet of all options. */
export function FilterChip(props: FilterChipProps) {
  const { title, unfilteredLabel, options, selectedId, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(id: string | undefined) {
    onChange(id);
    setIsSheetOpen(false);
  }

  return (
    <View className="max-w-[220px]">
      <Chip
        label={options.find(({ id }) => id === selectedId)?.name ?? unfilteredLabel}
        trailingIcon="down"
        isSelected={selectedId !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {[{ id: undefined, name: unfilteredLabel }, ...options].map(({ id, name }) => (
              <Pressable
                key={id ?? ''}
                role="radio"
                aria-label={name}
                aria-checked={id === selectedId}
                onPress={() => selectOption(id)}
                className="active:opacity-60"
              >
                <ListRow
                  title={name}
                  trailing={id === selectedId && <Icon name="check" tone="primary" />}
                />
              </Pressable>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}
