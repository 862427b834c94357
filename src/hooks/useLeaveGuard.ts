import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while an attempt to leave waits for `confirm` or `cancel`. */
  isAsking: boolean;
  confirm(): void;
  cancel(): void;
  /** Lets the next attempt to leave through without asking. */
  disable(): void;
}

/**
 * Holds back the header button, Android back and the iOS swipe while `isEnabled`.
 * Replacing the screen is the app moving its own flow forward, and is never held back.
 */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  // A screen's own dispatch would tag the action with a route that an outer stack does not know.
  const navigation = useNavigationContainerRef();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isDisabledRef.current || data.action.type === 'REPLACE') navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    confirm() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(null),
    disable() {
      isDisabledRef.current = true;
    },
  };
}
