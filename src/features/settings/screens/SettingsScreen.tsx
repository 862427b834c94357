import { useRouter } from 'expo-router';

import { DeckSelector } from '@/components/cards/DeckSelector';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { ROUTES } from '@/constants/routes';
import { useDefaultDeck } from '@/queries/decks';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { settingsStrings } from '@/strings/settings';

export function SettingsScreen() {
  const router = useRouter();
  const { appearance, shuffle } = useSettings();
  const defaultDeck = useDefaultDeck();
  const update = useUpdateSettings();

  return (
    <ScrollScreen
      header={<Header title={settingsStrings.title} />}
      footer={
        update.isError && (
          <WriteErrorBanner error={update.error} onRetry={() => update.mutate(update.variables)} />
        )
      }
    >
      <SectionTitle title={settingsStrings.appearance} />
      <SegmentedControl
        label={settingsStrings.appearance}
        options={settingsStrings.appearances}
        value={appearance}
        onChange={(value) => update.mutate({ appearance: value })}
      />

      <SectionTitle title={settingsStrings.defaultDeck} />
      <DeckSelector
        deckId={defaultDeck.id}
        onChange={(defaultDeckId) => update.mutate({ defaultDeckId })}
      />

      <SectionTitle title={settingsStrings.readings} />
      <RowGroup>
        <ListRow
          icon="shuffle"
          title={settingsStrings.shuffleDefaults}
          description={settingsStrings.shuffleSummary(
            shuffle.passes,
            shuffle.cut,
            shuffle.fixedSeed,
          )}
          onPress={() => router.navigate(ROUTES.shuffleSettings)}
        />
        <ListRow
          icon="share"
          title={settingsStrings.exports}
          description={settingsStrings.exportsDetail}
          onPress={() => router.navigate(ROUTES.exportSettings)}
        />
        <ListRow
          icon="widget"
          title={settingsStrings.widget}
          description={settingsStrings.widgetDetail}
          onPress={() => router.navigate(ROUTES.widgetSettings)}
        />
      </RowGroup>

      <SectionTitle title={settingsStrings.yourData} />
      <RowGroup>
        <ListRow
          icon="backup"
          title={settingsStrings.backup}
          description={settingsStrings.backupDetail}
          onPress={() => router.navigate(ROUTES.backup)}
        />
        <ListRow
          icon="about"
          title={settingsStrings.about}
          onPress={() => router.navigate(ROUTES.about)}
        />
        <ListRow
          icon="delete"
          title={settingsStrings.reset}
          isDestructive
          onPress={() => router.navigate(ROUTES.reset)}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
