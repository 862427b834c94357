import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The steps of a backup replace each other on one route, so a screen reader must be told. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
