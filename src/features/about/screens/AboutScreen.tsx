import { useRouter } from 'expo-router';

import { CardFan } from '@/components/cards/CardFan';
import { AppText } from '@/components/common/AppText';
import { Callout } from '@/components/common/Callout';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TableSurface } from '@/components/common/TableSurface';
import application from '@/constants/application.json';
import { ROUTES } from '@/constants/routes';
import { FALLBACK_DECK } from '@/content/decks';
import { aboutStrings } from '@/strings/about';
import { commonStrings } from '@/strings/common';
import { rightsStrings } from '@/strings/decks';

import { PrivacyFacts } from '../components/PrivacyFacts';

const CLOVER_AND_KEY_SLOTS = [2, 33];

export function AboutScreen() {
  const router = useRouter();
  return (
    <ScrollScreen header={<Header title={aboutStrings.title} />}>
      <TableSurface className="items-center rounded-3xl p-4">
        <CardFan
          deck={FALLBACK_DECK}
          slots={CLOVER_AND_KEY_SLOTS}
          cardWidth={76}
          overlap={0.1}
          angle={14}
        />
        <AppText variant="title" tone="on-table" className="pt-2">
          {commonStrings.appName}
        </AppText>
        <AppText variant="caption" tone="on-table-muted">
          {aboutStrings.version(application.version)}
        </AppText>
      </TableSurface>

      <SectionTitle title={aboutStrings.privacy} />
      <PrivacyFacts />

      <Callout title={aboutStrings.reflectionTitle} text={aboutStrings.reflection} />

      <SectionTitle title={aboutStrings.rights} />
      <AppText tone="muted">{rightsStrings.message}</AppText>

      <SectionTitle title={aboutStrings.credits} />
      <RowGroup>
        {aboutStrings.creditList.map(({ licenseId, name, use }) => (
          <ListRow
            key={licenseId}
            title={name}
            description={use}
            onPress={() => router.navigate(ROUTES.license(licenseId))}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
