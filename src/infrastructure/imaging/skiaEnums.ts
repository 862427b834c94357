import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
} from '@shopify/react-native-skia';

// Importing the enum values would load the native module; their types verify these literals.
export const LINEAR_FILTER: FilterMode.Linear = 1;
export const LINEAR_MIPMAP: MipmapMode.Linear = 2;
export const JPEG_FORMAT: ImageFormat.JPEG = 3;
export const RGBA_8888: ColorType.RGBA_8888 = 4;
export const PREMULTIPLIED_ALPHA: AlphaType.Premul = 2;
