import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from '../modals/DiscardDialog';

/** Asks before the screen is left with changes, by a button, Android's back or a swipe. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => discardChanges(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
