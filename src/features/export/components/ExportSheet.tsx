import { useRouter } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';
import { useSettings } from '@/queries/settings';
import { exportSettingsStrings, exportStrings } from '@/strings/exports';
import { usePalette } from '@/theme/ThemeScope';

import { usePdfExport } from '../hooks/usePdfExport';
import { toExportedReading } from '../services/toExportedReading';

interface ExportSheetProps {
  reading: Reading;
  deck: Deck;
  onClose: () => void;
}

export function ExportSheet({ reading, deck, onClose }: ExportSheetProps) {
  const router = useRouter();
  const palette = usePalette();
  const { readerName, paperSize, exportQuality } = useSettings();
  const pdf = usePdfExport(toExportedReading(reading, readerName), deck, onClose);
  const settingsSummary = [
    readerName || exportStrings.noReaderName,
    exportSettingsStrings.paperSizes[paperSize],
    exportSettingsStrings.qualities[exportQuality],
  ].join(' · ');

  function openScreen(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <>
      {pdf.exportView}
      <Sheet title={exportStrings.sheetTitle} onClose={onClose}>
        {pdf.errorMessage && <ErrorBanner message={pdf.errorMessage} onRetry={pdf.exportPdf} />}
        <RowGroup>
          <ListRow
            icon="pdf"
            title={exportStrings.pdf}
            description={pdf.isPending ? exportStrings.pdfPending : exportStrings.pdfDetail}
            trailing={
              pdf.isPending ? <ActivityIndicator aria-hidden color={palette.primary} /> : undefined
            }
            onPress={pdf.exportPdf}
          />
          <ListRow
            icon="image"
            title={exportStrings.image}
            description={exportStrings.imageDetail}
            onPress={() => openScreen(ROUTES.exportImage(reading.id))}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="settings"
            title={exportStrings.settings}
            description={settingsSummary}
            onPress={() => openScreen(ROUTES.exportSettings)}
          />
        </RowGroup>
        <View className="flex-row items-center justify-center gap-2">
          <Icon name="private" size={14} tone="muted" />
          <AppText variant="caption" tone="muted" className="shrink">
            {exportStrings.privateNotesHint}
          </AppText>
        </View>
      </Sheet>
    </>
  );
}
