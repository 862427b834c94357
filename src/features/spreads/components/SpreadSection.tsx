import { useRouter } from 'expo-router';
import { Pressable, View } from 'react-native';

import { SpreadThumbnail } from '@/components/cards/SpreadThumbnail';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ROUTES } from '@/constants/routes';
import type { Spread } from '@/domain/entities/Spread';

import { describeLayout } from '../services/describeLayout';

export function SpreadSection({ title, spreads }: { title: string; spreads: Spread[] }) {
  return (
    <>
      <AppText role="heading" variant="overline" tone="accent" className="pt-1">
        {title}
      </AppText>
      {spreads.map((spread) => (
        <SpreadRow key={spread.id} spread={spread} />
      ))}
    </>
  );
}

function SpreadRow({ spread }: { spread: Spread }) {
  const router = useRouter();
  const description = spread.builtIn ? spread.tagline : spread.purpose;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(ROUTES.spread(spread.id))}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-2.5 active:opacity-70"
    >
      <View className="rounded-xl bg-selected p-2">
        <SpreadThumbnail cells={spread.positions} width={72} height={56} isEmphasized />
      </View>
      <View className="flex-1">
        <AppText variant="heading">{spread.name}</AppText>
        {description !== '' && (
          <AppText variant="label" tone="muted" numberOfLines={1}>
            {description}
          </AppText>
        )}
        <AppText variant="caption" tone="accent">
          {describeLayout(spread)}
        </AppText>
      </View>
      <Icon name="next" tone="muted" />
    </Pressable>
  );
}
