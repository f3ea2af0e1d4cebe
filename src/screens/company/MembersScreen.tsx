import { useMemo, useState, type ReactElement } from 'react';
import { NO_MATCHES } from '../../components/feedback/StatusView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { RowGroup } from '../../components/lists/RowGroup';
import { AddButton } from '../../components/ui/AddButton';
import { SearchField } from '../../components/ui/SearchField';
import type { Member } from '../../state/api/generated/endpoints';
import { useAppSelector } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import { memberSet, selectActiveMembers } from '../../state/workingSet/members';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import type { ScreenProps } from '../../types/navigation';
import { createSearchTextGetter, filterBySearch } from '../../utils/search';
import { formatCount } from '../../utils/text';
import { InvitationsRow } from './components/InvitationsRow';
import { InviteSheet } from './components/InviteSheet';
import { MemberActions } from './components/MemberActions';
import { MemberRow } from './components/MemberRow';
import { ReassignTasksNotices } from './components/ReassignTasksNotices';

const getMemberSearchText = createSearchTextGetter((member: Member) => [
  member.displayName,
  member.email,
]);

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { isAdmin } = useCurrentMember();
  const state = useRecordSetState(memberSet);
  const members = useAppSelector(selectActiveMembers);
  const [search, setSearch] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member>();
  const [isInviting, setIsInviting] = useState(false);
  const matchingMembers = useMemo(
    () => filterBySearch(members, search, getMemberSearchText),
    [members, search],
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Members"
          subtitle={state.isLoaded ? formatCount(members.length, 'person', 'people') : undefined}
        >
          <SearchField placeholder="Search members" value={search} onChangeText={setSearch} />
        </ScreenHeader>
      }
    >
      <CardList
        state={state}
        items={matchingMembers}
        getKey={member => member.userId}
        renderRow={member => (
          <MemberRow
            member={member}
            onPress={isAdmin ? () => setSelectedMember(member) : undefined}
          />
        )}
        scrollResetKey={search}
        empty={NO_MATCHES}
        header={
          isAdmin &&
          search === '' && (
            <>
              <ReassignTasksNotices />
              <RowGroup>
                <InvitationsRow />
              </RowGroup>
            </>
          )
        }
      />
      {isAdmin && <AddButton label="Invite member" onPress={() => setIsInviting(true)} />}
      {isInviting && (
        <InviteSheet
          onSent={() => navigation.navigate('Invites')}
          onClose={() => setIsInviting(false)}
        />
      )}
      <MemberActions member={selectedMember} onClose={() => setSelectedMember(undefined)} />
    </ScreenLayout>
  );
}
