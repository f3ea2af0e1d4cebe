import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuRow } from '../../../components/lists/MenuRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import type { Membership } from '../../../state/api/generated/endpoints';
import { useDeviceDispatch } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { companySelected } from '../../../state/slices/sessionSlice';
import { JoinCompanyRow } from '../../company/components/JoinCompanyRow';
import { ROLE_LABELS } from '../../company/roleLabels';
import { SettingsGroup } from './SettingsGroup';

function MembershipRow({ companyId, company, role }: Membership): ReactElement {
  const dispatch = useDeviceDispatch();
  const isCurrent = companyId === useCurrentMember().company.id;
  return (
    <ListRow
      title={company.name}
      detail={ROLE_LABELS[role].label}
      leading={<Avatar name={company.name} size={36} />}
      trailing={
        isCurrent ? (
          <Badge label="Current" icon="checkmark" tone="primary" />
        ) : (
          <Text variant="label" weight="semibold" color="primary">
            Switch
          </Text>
        )
      }
      onPress={isCurrent ? undefined : () => dispatch(companySelected(companyId))}
    />
  );
}

export function MembershipsSection(): ReactElement {
  const navigation = useNavigation();
  const { user } = useCurrentMember();
  return (
    <SettingsGroup title="Your companies">
      {user.memberships.map(membership => (
        <MembershipRow key={membership.companyId} {...membership} />
      ))}
      <JoinCompanyRow />
      <MenuRow
        title="Create a company"
        icon="add"
        onPress={() => navigation.navigate('CreateCompany')}
      />
    </SettingsGroup>
  );
}
