import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { getPixelSize } from '@/domain/export/ExportCanvas';
import type { CapturedImage, CaptureOptions } from '@/services/CaptureView';
import { useServices } from '@/services/useServices';

import { ExportView, type ExportScene } from '../components/ExportView';

const IMAGE_LOAD_TIMEOUT_MS = 15_000;

interface MountedScene {
  scene: ExportScene;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** The caller renders `exportView`, which is an element only while `captureBoard` runs. */
export function useBoardCapture() {
  const { captureView } = useServices();
  const viewRef = useRef<View>(null);
  const [mounted, setMounted] = useState<MountedScene | null>(null);

  useEffect(() => {
    if (!mounted) return;
    const timeout = setTimeout(() => {
      mounted.reject(new Error(`Card images did not load within ${IMAGE_LOAD_TIMEOUT_MS} ms.`));
    }, IMAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [mounted]);

  async function captureBoard<Result>(
    scene: ExportScene,
    format: CaptureOptions['format'],
    readImage: (image: CapturedImage) => Promise<Result>,
  ): Promise<Result> {
    let image: CapturedImage | undefined;
    try {
      await new Promise<void>((resolve, reject) => setMounted({ scene, resolve, reject }));
      image = await captureView(viewRef, { ...getPixelSize(scene.canvas), format });
      return await readImage(image);
    } finally {
      image?.release();
      setMounted(null);
    }
  }

  const exportView = mounted && (
    <ExportView {...mounted.scene} ref={viewRef} onReady={mounted.resolve} />
  );
  return { captureBoard, exportView };
}
