import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** An EmptyState as a whole screen, which scrolls when its text is large. */
export function MessageScreen(props: EmptyStateProps) {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
