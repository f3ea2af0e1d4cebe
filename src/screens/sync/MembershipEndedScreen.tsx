import { useMemo, useState, type ReactElement } from 'react';
import { useAction } from '../../components/feedback/useAction';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../services/services';
import { LOCAL_STATE } from '../../state/api/loadState';
import { useAppSelector } from '../../state/hooks';
import { selectQueuedWrites } from '../../state/offlineQueue/queueSlice';
import { useSession } from '../../state/session/sessionContext';
import { useSessionActions } from '../../state/session/useSessionActions';
import { formatCount } from '../../utils/text';
import { WriteSummaryRow } from './components/WriteSummaryRow';

/** Shows a removed member their unsent writes before those are cleared. */
export function MembershipEndedScreen(): ReactElement {
  const { sharing } = useServices();
  const { endedCompany } = useSession();
  const writes = useAppSelector(selectQueuedWrites);
  const sections = useMemo(() => [{ title: 'Not synced', items: writes }], [writes]);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasWrites = writes.length > 0;
  const leave = useAction(
    'Couldn’t clear the company’s data.',
    useSessionActions().removeCurrentCompany,
  );
  const share = useAction('Couldn’t share the list.', () =>
    sharing.shareText(
      writes.map(({ summary }) => `${summary.title}: ${summary.detail}`).join('\n'),
    ),
  );

  return (
    <ScreenLayout
      header={<ScreenHeader variant="tab" title="Access ended" subtitle={endedCompany?.name} />}
      footer={
        <>
          {hasWrites && (
            <Button
              label="Share this list"
              icon="share-outline"
              variant="tinted"
              onPress={share.run}
            />
          )}
          <Button
            label={hasWrites ? 'Discard and continue' : 'Continue'}
            tone={hasWrites ? 'error' : 'primary'}
            isLoading={leave.isRunning}
            onPress={hasWrites ? () => setIsConfirming(true) : leave.run}
          />
        </>
      }
    >
      <CardList
        state={LOCAL_STATE}
        sections={sections}
        getKey={write => write.id}
        renderRow={write => <WriteSummaryRow write={write} />}
        header={
          hasWrites && (
            <Notice
              tone="warning"
              icon="warning"
              message="You’re no longer a member, so these changes can’t be sent. Share the list with someone who still is."
            />
          )
        }
        empty={{
          icon: 'exit-outline',
          tone: 'neutral',
          title: 'You’re no longer a member',
          message: 'You were removed, or the company was deleted.',
        }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Discard ${formatCount(writes.length, 'change')}?`}
          message="This can’t be undone. To keep a copy, share the list first."
          confirmLabel="Discard"
          isLoading={leave.isRunning}
          onConfirm={leave.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
