import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { useSpreads } from '@/queries/spreads';
import { spreadStrings } from '@/strings/spreads';

import { SpreadSection } from '../components/SpreadSection';

export function SpreadsScreen() {
  const router = useRouter();
  const spreads = useSpreads();
  const customSpreads = spreads.filter((spread) => !spread.builtIn).reverse();
  const builtInSpreads = spreads.filter((spread) => spread.builtIn);

  return (
    <ScrollScreen
      header={
        <Header title={spreadStrings.title} subtitle={spreadStrings.layoutCount(spreads.length)} />
      }
      footer={
        <Button
          icon="add"
          label={spreadStrings.newSpread}
          onPress={() => router.navigate(ROUTES.newSpread)}
        />
      }
      scrollResetKey={customSpreads.length}
    >
      {customSpreads.length > 0 && (
        <SpreadSection title={spreadStrings.customSection} spreads={customSpreads} />
      )}
      <SpreadSection title={spreadStrings.builtInSection} spreads={builtInSpreads} />
    </ScrollScreen>
  );
}
