import { View } from 'react-native';

import { AppText } from '../common/AppText';

interface KeywordListProps {
  keywords: string[];
  /** The reader's own keywords, which come first and are tinted. */
  personalKeywords?: string[];
}

export function KeywordList({ keywords, personalKeywords = [] }: KeywordListProps) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {[...new Set([...personalKeywords, ...keywords])].map((keyword) => (
        <View
          key={keyword}
          className={`max-w-full rounded-full border px-3 py-1.5 ${personalKeywords.includes(keyword) ? 'border-primary bg-selected' : 'border-border bg-surface'}`}
        >
          <AppText variant="labelStrong">{keyword}</AppText>
        </View>
      ))}
    </View>
  );
}
