import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { AddButton } from '../../components/ui/AddButton';
import type { Invite } from '../../state/api/generated/endpoints';
import { useListInvitesPagesInfiniteQuery } from '../../state/api/generated/pagedEndpoints';
import { usePagedList } from '../../state/api/loadState';
import { InviteActions } from './components/InviteActions';
import { InviteRow } from './components/InviteRow';
import { InviteSheet } from './components/InviteSheet';

export function InvitesScreen(): ReactElement {
  const invites = usePagedList(useListInvitesPagesInfiniteQuery({}));
  const [selectedInvite, setSelectedInvite] = useState<Invite>();
  const [isInviting, setIsInviting] = useState(false);
  const addAction = {
    label: 'Invite member',
    icon: 'add',
    onPress: () => setIsInviting(true),
  } as const;

  return (
    <ScreenLayout header={<ScreenHeader title="Invitations" />}>
      <CardList
        state={invites}
        items={invites.items}
        getKey={invite => invite.id}
        renderRow={invite => (
          <InviteRow invite={invite} onPress={() => setSelectedInvite(invite)} />
        )}
        empty={{
          icon: 'paper-plane-outline',
          title: 'Bring your team in',
          message: 'Invite people by e-mail and choose their role.',
          action: addAction,
        }}
      />
      {invites.items.length > 0 && <AddButton {...addAction} />}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      <InviteActions invite={selectedInvite} onClose={() => setSelectedInvite(undefined)} />
    </ScreenLayout>
  );
}
