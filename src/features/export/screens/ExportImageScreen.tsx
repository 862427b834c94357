import { Image } from 'expo-image';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { ROUTES } from '@/constants/routes';
import type { Deck } from '@/domain/entities/Deck';
import { isReadingComplete } from '@/domain/entities/Reading';
import type { ExportedReading } from '@/domain/export/ExportedReading';
import { ReadingLoader, type ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { useSettings } from '@/queries/settings';
import { commonStrings } from '@/strings/common';
import { exportStrings } from '@/strings/exports';
import { usePalette } from '@/theme/ThemeScope';

import { ImageActions } from '../components/ImageActions';
import { useBoardImage } from '../hooks/useBoardImage';
import { describeExportError } from '../services/describeExportError';
import { toExportedReading } from '../services/toExportedReading';

export function ExportImageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} Content={ExportImageContent} />;
}

function ExportImageContent({ editor: { reading, deck } }: { editor: ReadingEditor }) {
  const { readerName } = useSettings();
  if (!isReadingComplete(reading)) return <Redirect href={ROUTES.pick(reading.id)} />;
  return <ImagePreview reading={toExportedReading(reading, readerName)} deck={deck} />;
}

function ImagePreview({ reading, deck }: { reading: ExportedReading; deck: Deck }) {
  const { exportView, pixelSize, uri, error, retry } = useBoardImage(reading, deck);
  const subtitle = exportStrings.imageSize(pixelSize.width, pixelSize.height);
  const header = <Header title={exportStrings.imageTitle} subtitle={subtitle} />;

  if (error) {
    return (
      <ScrollScreen header={header}>
        <StateCard
          icon="image"
          title={exportStrings.imageFailedTitle}
          message={describeExportError(error, exportStrings.imageFailedMessage)}
        >
          <Button label={commonStrings.retry} onPress={retry} />
        </StateCard>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header} footer={<ImageActions uri={uri} />}>
      {exportView}
      <View className="flex-1 px-4 pb-4">
        {uri ? (
          <Image
            accessible
            source={uri}
            accessibilityLabel={exportStrings.preview(reading.title)}
            contentFit="contain"
            // A disk cache would keep the image after Reset all data.
            cachePolicy="none"
            style={{ flex: 1 }}
          />
        ) : (
          <PendingImage />
        )}
      </View>
    </Screen>
  );
}

function PendingImage() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={exportStrings.imagePending}
      className="flex-1 items-center justify-center gap-3"
    >
      <ActivityIndicator aria-hidden size="large" color={usePalette().primary} />
      <AppText tone="muted">{exportStrings.imagePending}</AppText>
    </View>
  );
}
