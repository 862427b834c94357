import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/Camera';
import { useServices } from '@/services/useServices';

/** `permission` is null while it loads, and is read again on each return to the foreground. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const loadPermission = () =>
      camera.getPermission().then(setPermission, () => setPermission('blocked'));
    void loadPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void loadPermission();
    });
    return () => subscription.remove();
  }, [camera]);

  const requestPermission = () =>
    camera.requestPermission().then(setPermission, () => setPermission('blocked'));

  return { permission, requestPermission };
}
