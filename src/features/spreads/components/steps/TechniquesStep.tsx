import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TECHNIQUE_IDS, type TechniqueId } from '@/domain/entities/Spread';
import { listSupportedTechniques, TECHNIQUES } from '@/domain/techniques/techniques';
import { wizardStrings } from '@/strings/spreads';
import { techniqueStrings } from '@/strings/techniques';

import { parseCount, type SpreadFormValues } from '../../services/spreadFormSchema';

export function TechniquesStep() {
  const { control, getValues } = useFormContext<SpreadFormValues>();
  const { value: excludedIds, onChange } = useController({
    control,
    name: 'excludedTechniques',
  }).field;
  const { layoutType, cardCount } = getValues('layout');
  const supportedIds = listSupportedTechniques(layoutType, parseCount(cardCount));
  const unsupportedIds = TECHNIQUE_IDS.filter((id) => !supportedIds.includes(id));

  function setTechniqueAllowed(techniqueId: TechniqueId, isAllowed: boolean) {
    onChange(
      isAllowed ? excludedIds.filter((id) => id !== techniqueId) : [...excludedIds, techniqueId],
    );
  }

  return (
    <>
      <AppText tone="muted">{wizardStrings.techniquesHint}</AppText>
      <RowGroup>
        {supportedIds.map((id) => (
          <SwitchRow
            key={id}
            title={techniqueStrings[id].name}
            description={techniqueStrings[id].explanation}
            value={!excludedIds.includes(id)}
            onChange={(isAllowed) => setTechniqueAllowed(id, isAllowed)}
          />
        ))}
      </RowGroup>
      <UnsupportedTechniques
        title={wizardStrings.needsGrid}
        techniqueIds={unsupportedIds.filter((id) => TECHNIQUES[id].layouts === 'grid')}
      />
      <UnsupportedTechniques
        title={wizardStrings.needsTableau}
        techniqueIds={unsupportedIds.filter((id) => TECHNIQUES[id].layouts === 'tableau')}
      />
    </>
  );
}

function UnsupportedTechniques({
  title,
  techniqueIds,
}: {
  title: string;
  techniqueIds: TechniqueId[];
}) {
  if (techniqueIds.length === 0) return null;
  return (
    <View className="gap-1 pt-2">
      <AppText variant="overline" tone="accent">
        {title}
      </AppText>
      <AppText variant="label" tone="muted">
        {techniqueIds.map((id) => techniqueStrings[id].name).join(' · ')}
      </AppText>
    </View>
  );
}
