import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionTitle } from '@/components/common/SectionTitle';
import { spreadStrings } from '@/strings/spreads';
import { techniqueStrings } from '@/strings/techniques';

import type { SpreadContent } from '../services/spreadFormValues';
import { LayoutPreview } from './LayoutPreview';

/** Shows the layout, purpose, positions and techniques. Its children follow the purpose. */
export function SpreadDetails({ spread, children }: PropsWithChildren<{ spread: SpreadContent }>) {
  const techniqueNames = spread.allowedTechniques.map((id) => techniqueStrings[id].name);
  return (
    <>
      <LayoutPreview cells={spread.positions} labels={spread.positions.map(({ label }) => label)} />
      {spread.purpose !== '' && <AppText>{spread.purpose}</AppText>}
      {children}
      <SectionTitle title={spreadStrings.positions} />
      <RowGroup>
        {spread.positions.map(({ label, prompt }, index) => (
          <View key={index} accessible className="flex-row gap-3 py-3">
            <AppText variant="heading" tone="accent" className="min-w-6 text-center">
              {index + 1}
            </AppText>
            <View className="flex-1">
              <AppText variant="bodyStrong">{label}</AppText>
              {prompt !== '' && (
                <AppText variant="label" tone="muted">
                  {prompt}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </RowGroup>
      <View>
        <SectionTitle title={spreadStrings.techniques} />
        <AppText variant="label" tone="muted">
          {techniqueNames.join(' · ') || spreadStrings.noTechniques}
        </AppText>
      </View>
    </>
  );
}
