import { useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { TextButton } from '@/components/common/TextButton';
import { getItemAt } from '@/domain/getItemAt';
import { useContentWidth } from '@/hooks/useContentWidth';
import { commonStrings } from '@/strings/common';
import { tourStrings } from '@/strings/tour';
import { GUTTER } from '@/theme/metrics';

import { TourPage, type TourPageContent } from '../components/TourPage';

const PAGES: TourPageContent[] = [
  { ...tourStrings.pages.welcome, cardNumbers: [2, 31, 33], overlap: 0.35 },
  { ...tourStrings.pages.pairs, cardNumbers: [27, 3], overlap: -0.1 },
  { ...tourStrings.pages.learning, cardNumbers: [1, 9, 16, 18, 26], overlap: 0.68 },
];

export function TourScreen({ onClose }: { onClose: () => void }) {
  const pageWidth = useContentWidth() + 2 * GUTTER;
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function scrollToPage(index: number) {
    pagerRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  function showNextPage() {
    const nextIndex = pageIndex + 1;
    setPageIndex(nextIndex);
    scrollToPage(nextIndex);
    AccessibilityInfo.announceForAccessibility(getItemAt(PAGES, nextIndex).title);
  }

  const header = (
    <View className="gap-1 px-4 pb-4 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="overline" tone="accent">
          {commonStrings.appName}
        </AppText>
        <TextButton label={tourStrings.skip} onPress={onClose} />
      </View>
      <ProgressBar
        label={tourStrings.pageNumber(pageIndex + 1, PAGES.length)}
        value={pageIndex + 1}
        maximum={PAGES.length}
      />
    </View>
  );
  const footer = (
    <Button
      label={isLastPage ? tourStrings.finish : commonStrings.next}
      onPress={isLastPage ? onClose : showNextPage}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        // Turning a tablet changes the width of the pages.
        onContentSizeChange={() => scrollToPage(pageIndex)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {PAGES.map((page, index) => (
          <TourPage key={page.title} {...page} width={pageWidth} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
    </Screen>
  );
}
