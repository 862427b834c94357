import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { findLicense } from '@/content/licenses';
import { aboutStrings } from '@/strings/about';

export function LicenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const credit = aboutStrings.creditList.find(({ licenseId }) => licenseId === id);
  const sections = findLicense(id);
  if (!credit || !sections) return <NotFoundScreen />;

  return (
    <ScrollScreen header={<Header title={credit.name} subtitle={credit.use} />}>
      {sections.map(({ heading, paragraphs }, index) => (
        <View key={index} className="gap-2 rounded-2xl border border-border bg-surface p-4">
          {!!heading && <SectionTitle title={heading} />}
          {paragraphs.map((paragraph, paragraphIndex) => (
            <AppText key={paragraphIndex} variant="label">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollScreen>
  );
}
