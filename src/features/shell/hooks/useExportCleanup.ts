import { useEffect } from 'react';

import { useServices } from '@/services/useServices';

/** Deletes the previous launch's exports. A share sheet does not report when a file has been read. */
export function useExportCleanup() {
  const { exportFiles } = useServices();
  useEffect(() => {
    // A failure must not stop the launch; the next launch tries again.
    exportFiles.deleteAll().catch(() => undefined);
  }, [exportFiles]);
}
