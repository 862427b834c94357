// The package must be evaluated after CanvasKit has loaded, and the development server serves a
// dynamic import only when its file is inside dev/.
export { Skia } from '@shopify/react-native-skia';
