import type { IconName } from '../../components/ui/Icon';
import type { Role } from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';

interface RoleLabel {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const ROLE_LABELS: Record<Role, RoleLabel> = {
  staff: {
    label: 'Staff',
    description: 'Stock, tasks, forms, the archive and their own leave.',
    icon: 'person-outline',
    tone: 'neutral',
  },
  finance: {
    label: 'Finance',
    description: 'Everything staff can do, plus accounts and payments.',
    icon: 'wallet-outline',
    tone: 'info',
  },
  admin: {
    label: 'Admin',
    description: 'Everything, including members, form building and leave approval.',
    icon: 'shield-checkmark-outline',
    tone: 'primary',
  },
};

export const ROLE_OPTIONS = (['staff', 'finance', 'admin'] as const).map(role => ({
  value: role,
  label: ROLE_LABELS[role].label,
}));
