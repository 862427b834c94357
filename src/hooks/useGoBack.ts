import { useRouter } from 'expo-router';

import { ROUTES } from '@/constants/routes';

/** Returns a function that goes back, or to Home when the stack has no earlier screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(ROUTES.home));
}
