import { ActivityIndicator, Pressable, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { scannerStrings } from '@/strings/scanner';
import { usePalette } from '@/theme/ThemeScope';

interface CaptureControlsProps {
  isCameraReady: boolean;
  isCapturing: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onCapture: () => void;
  onSkip: () => void;
}

export function CaptureControls(props: CaptureControlsProps) {
  const { isCameraReady, isCapturing, isTorchOn, onToggleTorch, onCapture, onSkip } = props;
  const palette = usePalette();
  return (
    <View className="flex-row items-center">
      <View className="flex-1 items-start">
        <Pressable
          role="switch"
          aria-label={scannerStrings.torch}
          aria-checked={isTorchOn}
          onPress={() => onToggleTorch()}
          className={`h-[54px] w-[54px] items-center justify-center rounded-full border active:opacity-60 ${isTorchOn ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
        >
          <Icon
            name={isTorchOn ? 'torchOn' : 'torchOff'}
            tone={isTorchOn ? 'on-primary' : 'foreground'}
          />
        </Pressable>
      </View>
      {/* The negative margin keeps the footer as tall as its buttons, so the photo never shifts. */}
      <Pressable
        role="button"
        aria-label={scannerStrings.capture}
        aria-busy={isCapturing}
        disabled={!isCameraReady || isCapturing}
        onPress={() => onCapture()}
        className={`-my-1.5 h-[66px] w-[66px] rounded-full border-[3px] border-primary p-[3px] active:opacity-60 ${isCameraReady ? '' : 'opacity-40'}`}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-primary">
          {isCapturing && <ActivityIndicator aria-hidden color={palette['on-primary']} />}
        </View>
      </Pressable>
      <View className="flex-1 items-end">
        <Button
          variant="secondary"
          label={scannerStrings.skip}
          disabled={isCapturing}
          onPress={onSkip}
          className="min-w-[84px]"
        />
      </View>
    </View>
  );
}
