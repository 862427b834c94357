import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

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
 * While `onBack` is given, going back calls it instead of leaving the screen.
 */
export function useLeaveGuard(isEnabled: boolean, onBack?: () => void): LeaveGuard {
  // A screen's own dispatch would tag the action with a route that an outer stack does not know.
  const navigation = useNavigationContainerRef();
  const [isAsking, setIsAsking] = useState(false);
  // A ref, so that the second tap of a double tap finds no action to dispatch.
  const blockedActionRef = useRef<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  function setBlockedAction(action: NavigationAction | null) {
    blockedActionRef.current = action;
    setIsAsking(action !== null);
  }

  usePreventRemove(isEnabled || onBack !== undefined, ({ data: { action } }) => {
    if (isDisabledRef.current || action.type === 'REPLACE') navigation.dispatch(action);
    else if (onBack && BACK_ACTION_TYPES.includes(action.type)) onBack();
    else if (isEnabled) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return {
    isAsking,
    confirm() {
      const blockedAction = blockedActionRef.current;
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(null),
    disable() {
      isDisabledRef.current = true;
    },
  };
}
