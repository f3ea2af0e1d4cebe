import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../../components/layout/Stacks';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon } from '../../../components/ui/Icon';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { spacing } from '../../../theme';
import { RoleBadge } from '../../company/components/RoleBadge';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { user, role } = useCurrentMember();
  return (
    <RowGroup>
      <ListRow
        title={user.displayName}
        detail={user.email}
        leading={<Avatar name={user.displayName} size={60} />}
        accessory={<Icon name="chevron-forward" size={18} color="textTertiary" />}
        onPress={() => navigation.navigate('Profile')}
      >
        <Row style={{ marginTop: spacing.xs }}>
          <RoleBadge role={role} />
        </Row>
      </ListRow>
    </RowGroup>
  );
}
