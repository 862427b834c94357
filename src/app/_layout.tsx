import { RecoveryScreen } from '@/features/shell/screens/RecoveryScreen';

export { RootLayout as default } from '@/features/shell/screens/RootLayout';
export { RootRecoveryScreen as ErrorBoundary } from '@/features/shell/screens/RootRecoveryScreen';

// The anchor keeps Home under a screen that a link opened, so that Back leads there.
export const unstable_settings = { anchor: 'index', screenErrorBoundary: RecoveryScreen };
