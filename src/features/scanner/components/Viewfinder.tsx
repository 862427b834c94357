import { View } from 'react-native';

import { getGuideFrameCorners } from '@/domain/scanner/cardGeometry';
import type { Size } from '@/domain/scanner/types';
import type { CameraPreviewProps } from '@/services/Camera';
import { useServices } from '@/services/useServices';

import { FittedFrame } from './FittedFrame';

/** The sensor's ratio. With any other, iOS crops the photo to the preview and Android does not. */
const PREVIEW_ASPECT_RATIO = 3 / 4;

/** The camera view with a card-shaped frame. */
export function Viewfinder(previewProps: CameraPreviewProps) {
  const { Preview } = useServices().camera;
  return (
    <FittedFrame aspectRatio={PREVIEW_ASPECT_RATIO}>
      {(frameSize) => (
        <View className="flex-1 overflow-hidden bg-surface">
          <Preview {...previewProps} />
          <GuideFrame frameSize={frameSize} />
        </View>
      )}
    </FittedFrame>
  );
}

function GuideFrame({ frameSize }: { frameSize: Size }) {
  const [{ x, y }] = getGuideFrameCorners(frameSize);
  return (
    <View
      className="absolute rounded-xl border-2 border-highlight"
      style={{
        left: x,
        right: x,
        top: y,
        bottom: y,
        boxShadow: `0 0 0 ${frameSize.width}px rgba(0, 0, 0, 0.4)`,
      }}
    />
  );
}
