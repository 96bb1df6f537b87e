import { UiProvider } from '@/components/core/UiProvider';
import { SessionNavigator } from '@/components/session/SessionNavigator';

export { RecoveryScreen as ErrorBoundary } from '@/components/session/RecoveryScreen';

export default function RootLayout() {
  return (
    <UiProvider>
      <SessionNavigator />
    </UiProvider>
  );
}
