import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from '../modals/DiscardDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** The action that saves the changes. While it runs, the screen may be left. */
  submit?: { isRunning: boolean };
}

/** Asks before the screen is left with changes, by a button, Android's back or a swipe. */
export function UnsavedChangesGuard({
  hasChanges,
  submit,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) =>
    submit?.isRunning ? leaveScreen(data.action) : setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => leaveScreen(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
