import type { Skia } from '@shopify/react-native-skia';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmAssetId from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Returns the Skia API on CanvasKit, its WebAssembly build, which loads on the first call. */
export async function loadCanvasKit(): Promise<typeof Skia> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasmAssetId).uri });
  return (await import('./skiaApi')).Skia;
}
