import { useState } from 'react';

import { useSettings } from '@/queries/settings';

import { RightsSheet } from '../components/RightsSheet';

/** Holds back an action that adds images until the rights reminder has been ticked. */
export function useRightsGate() {
  const { rightsAcknowledged } = useSettings();
  const [pendingAction, setPendingAction] = useState<{ run: () => void } | null>(null);

  function runPendingAction() {
    setPendingAction(null);
    pendingAction?.run();
  }

  return {
    runWithRights: (run: () => void) => (rightsAcknowledged ? run() : setPendingAction({ run })),
    rightsSheet: pendingAction && (
      <RightsSheet onAcknowledged={runPendingAction} onClose={() => setPendingAction(null)} />
    ),
  };
}
