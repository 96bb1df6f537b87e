import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardDialog } from '@/components/core/DiscardDialog';

interface DiscardGuardProps {
  title: string;
  hasUnsavedInput: boolean;
}

/** Asks before any navigation removes the screen while it holds unsaved input. */
export function DiscardGuard({ title, hasUnsavedInput }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <DiscardDialog
      title={title}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
