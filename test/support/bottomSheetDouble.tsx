import { Portal, PortalProvider } from '@gorhom/portal';

export { ScrollView as BottomSheetScrollView } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;

export function BottomSheetModal({ children }) {
  return <Portal>{children}</Portal>;
}
