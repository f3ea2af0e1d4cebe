import type { ReactElement } from 'react';
import { Badge } from '../../../components/ui/Badge';
import type { Role } from '../../../state/api/generated/endpoints';
import { ROLE_LABELS } from '../roleLabels';

export function RoleBadge({ role }: { role: Role }): ReactElement {
  const { label, icon, tone } = ROLE_LABELS[role];
  return <Badge label={label} icon={icon} tone={tone} />;
}
