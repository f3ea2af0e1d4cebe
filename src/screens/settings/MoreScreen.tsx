import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MenuRow } from '../../components/lists/MenuRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { TabRouteProps } from '../../types/navigation';
import { MembersRow } from './components/MembersRow';
import { ProfileCard } from './components/ProfileCard';
import { SyncRow } from './components/SyncRow';

export function MoreScreen({ navigation }: TabRouteProps<'More'>): ReactElement {
  const { company, isAdmin } = useCurrentMember();
  return (
    <ScreenLayout header={<ScreenHeader variant="tab" title="More" subtitle={company.name} />}>
      <ScreenScrollView>
        <ProfileCard />
        <RowGroup>
          <MenuRow
            title="Leave"
            detail={isAdmin ? 'Balances, requests and approvals' : 'Your balance and requests'}
            icon="sunny-outline"
            tone="warning"
            onPress={() => navigation.navigate('Leave')}
          />
          <MenuRow
            title="Archive"
            detail="Scans and documents"
            icon="folder-open-outline"
            tone="info"
            onPress={() => navigation.navigate('Archive')}
          />
          <MembersRow />
        </RowGroup>
        <RowGroup>
          <SyncRow />
          <MenuRow
            title="Settings"
            detail="Account, company and theme"
            icon="settings-outline"
            tone="neutral"
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
