import { useNavigation, useNavigationContainerRef, useRouter } from 'expo-router';

import { ROUTES } from '@/constants/routes';

/** Returns a function that goes back, or to Home when the stack has no earlier screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  const screenNavigation = useNavigation();
  const rootNavigation = useNavigationContainerRef();

  // `router.back()` is queued, so the second tap of a double tap would still find the screen focused.
  return function goBack() {
    if (!screenNavigation.isFocused()) return;
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace(ROUTES.home);
  };
}
