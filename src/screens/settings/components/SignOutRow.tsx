import { useState, type ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { MenuRow } from '../../../components/lists/MenuRow';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useSessionActions } from '../../../state/session/useSessionActions';
import { formatCount } from '../../../utils/text';

const FAILURE_TITLE = 'Couldn’t sign out.';

export function SignOutRow(): ReactElement {
  const { countUnsentWrites, signOut } = useSessionActions();
  const [unsentCount, setUnsentCount] = useState(0);
  const confirmedSignOut = useAction(FAILURE_TITLE, signOut);
  const checkedSignOut = useAction(FAILURE_TITLE, async () => {
    const count = await countUnsentWrites();
    setUnsentCount(count);
    if (count === 0) {
      await signOut();
    }
  });

  return (
    <>
      <MenuRow
        title="Sign out"
        icon="log-out-outline"
        tone="neutral"
        value={checkedSignOut.isRunning ? 'Signing out…' : undefined}
        onPress={checkedSignOut.run}
      />
      {unsentCount > 0 && (
        <ConfirmDialog
          icon="cloud-offline-outline"
          title={`${formatCount(unsentCount, 'change')} not sent yet`}
          message="Signing out discards what hasn’t synced from this phone. Stay signed in to send it first."
          confirmLabel="Discard and sign out"
          cancelLabel="Stay signed in"
          isLoading={confirmedSignOut.isRunning}
          onConfirm={confirmedSignOut.run}
          onCancel={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
