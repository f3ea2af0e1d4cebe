import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { IconDisc } from '../../../components/ui/IconDisc';
import { FormIntro } from './FormIntro';

const CONSEQUENCES = [
  {
    icon: 'person-remove-outline',
    tone: 'error',
    title: 'Your profile is erased',
    detail: 'Your name, e-mail, phone, password and passkeys.',
  },
  {
    icon: 'business-outline',
    tone: 'warning',
    title: 'You leave every company',
    detail: 'Your pending leave and the invitations you sent are cancelled.',
  },
  {
    icon: 'phone-portrait-outline',
    tone: 'warning',
    title: 'This phone is cleared',
    detail: 'Changes that it hasn’t sent yet are lost.',
  },
  {
    icon: 'documents-outline',
    tone: 'info',
    title: 'Your work stays with the company',
    detail: 'Its records show you as “Former member”.',
  },
] as const;

export function DeletionSummary(): ReactElement {
  return (
    <>
      <FormIntro
        icon="warning-outline"
        tone="error"
        title="This can’t be undone"
        message="To come back, you would need a new account and a new invitation."
      />
      <RowGroup>
        {CONSEQUENCES.map(({ icon, tone, ...texts }) => (
          <ListRow key={icon} {...texts} leading={<IconDisc icon={icon} tone={tone} size={36} />} />
        ))}
      </RowGroup>
    </>
  );
}
