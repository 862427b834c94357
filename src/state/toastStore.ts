import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastState {
  toast: { message: string } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Confirms a finished action. Errors belong beside the action, in a `WriteErrorBanner`. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
