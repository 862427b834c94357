import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { useTour } from '@/features/tour/hooks/useTour';
import { TourScreen } from '@/features/tour/screens/TourScreen';
import { useTodayKey } from '@/hooks/useTodayKey';
import { commonStrings } from '@/strings/common';
import { homeStrings } from '@/strings/home';

import { DailyDrawCard } from '../components/DailyDrawCard';
import { DraftList } from '../components/DraftList';
import { SectionTiles } from '../components/SectionTiles';

export function HomeScreen() {
  const router = useRouter();
  const todayKey = useTodayKey();
  const tour = useTour();

  // The tour takes the place of Home, so a screen that a link opens is always above it.
  if (tour.isOpen) return <TourScreen onClose={tour.close} />;

  return (
    <ScrollScreen>
      <View className="flex-row items-center gap-3 pt-2">
        <View className="flex-1">
          <AppText variant="overline" tone="accent">
            {format(parseISO(todayKey), 'EEEE d MMMM')}
          </AppText>
          <AppText role="heading" variant="display">
            {commonStrings.appName}
          </AppText>
        </View>
        <IconButton
          icon="settings"
          label={homeStrings.settings}
          onPress={() => router.navigate(ROUTES.settings)}
        />
      </View>
      <DailyDrawCard dateKey={todayKey} />
      <Button
        icon="add"
        label={commonStrings.newReading}
        onPress={() => router.navigate(ROUTES.newReading())}
      />
      <SectionTiles />
      <DraftList />
    </ScrollScreen>
  );
}
