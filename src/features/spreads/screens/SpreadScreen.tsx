import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { showToast } from '@/state/toastStore';
import { spreadStrings } from '@/strings/spreads';

import { DeleteSpreadSheet } from '../components/DeleteSpreadSheet';
import { SpreadDetails } from '../components/SpreadDetails';
import { useRouteSpread } from '../hooks/useRouteSpread';
import { describeLayout } from '../services/describeLayout';

export function SpreadScreen() {
  const router = useRouter();
  const spread = useRouteSpread();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  if (!spread) return <NotFoundScreen />;

  function leaveDeletedSpread() {
    showToast(spreadStrings.deleted);
    router.dismissTo(ROUTES.spreads);
  }

  return (
    <ScrollScreen
      header={
        <Header
          title={spread.name}
          subtitle={describeLayout(spread)}
          actions={
            !spread.builtIn && (
              <IconButton
                icon="delete"
                label={spreadStrings.deleteSpread}
                onPress={() => setIsDeleteSheetOpen(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={spreadStrings.startReading}
          onPress={() => router.navigate(ROUTES.newReading({ spreadId: spread.id }))}
        />
      }
    >
      <SpreadDetails spread={spread}>
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="secondary"
            icon="duplicate"
            label={spreadStrings.duplicate}
            onPress={() => router.navigate(ROUTES.duplicateSpread(spread.id))}
            className="grow basis-2/5"
          />
          {!spread.builtIn && (
            <Button
              variant="secondary"
              icon="edit"
              label={spreadStrings.edit}
              onPress={() => router.navigate(ROUTES.editSpread(spread.id))}
              className="grow basis-2/5"
            />
          )}
        </View>
      </SpreadDetails>
      {isDeleteSheetOpen && (
        <DeleteSpreadSheet
          spread={spread}
          onDeleted={leaveDeletedSpread}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
