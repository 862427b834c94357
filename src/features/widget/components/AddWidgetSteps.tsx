import { useMutation } from '@tanstack/react-query';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/RowGroup';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { useServices } from '@/services/useServices';
import { widgetStrings } from '@/strings/widget';

export function AddWidgetSteps() {
  const { requestPin } = useServices().widgetHost;
  const steps = Platform.OS === 'android' ? widgetStrings.androidSteps : widgetStrings.iosSteps;

  return (
    <>
      <RowGroup>
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3 py-3">
            <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-selected">
              <AppText variant="labelStrong" tone="primary">
                {index + 1}
              </AppText>
            </View>
            <AppText className="flex-1">{step}</AppText>
          </View>
        ))}
      </RowGroup>
      {requestPin && <PinButton requestPin={requestPin} />}
    </>
  );
}

function PinButton({ requestPin }: { requestPin: () => Promise<boolean> }) {
  const pin = useMutation({ mutationFn: () => requestPin() });
  return (
    <>
      {(pin.isError || pin.data === false) && (
        <ErrorBanner message={widgetStrings.addUnavailable} />
      )}
      <Button icon="add" label={widgetStrings.add} isBusy={pin.isPending} onPress={pin.mutate} />
    </>
  );
}
