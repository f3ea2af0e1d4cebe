import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Button } from '../../components/ui/Button';
import { IconDisc } from '../../components/ui/IconDisc';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import {
  useDeleteCompanyMutation,
  type Reauthentication,
} from '../../state/api/generated/endpoints';
import { useCurrentMember } from '../../state/session/sessionContext';
import { useSessionActions } from '../../state/session/useSessionActions';
import { ReauthenticationSheet } from '../account/components/ReauthenticationSheet';
import { CompanyExportRow } from '../exports/components/CompanyExportRow';

const DELETED_DATA = [
  { icon: 'cube-outline', title: 'Stock, tasks and leave', detail: 'With their whole history.' },
  {
    icon: 'wallet-outline',
    title: 'Accounts and entries',
    detail: 'Save what you must keep by law first.',
  },
  {
    icon: 'folder-open-outline',
    title: 'Forms and documents',
    detail: 'Every submission, photo and file.',
  },
  {
    icon: 'people-outline',
    title: 'Memberships and invitations',
    detail: 'Everyone keeps their own account.',
  },
] as const;

export function DeleteCompanyScreen(): ReactElement {
  const { company } = useCurrentMember();
  const { removeCurrentCompany } = useSessionActions();
  const [deleteCompany] = useDeleteCompanyMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(reauthentication: Reauthentication) {
    await deleteCompany({ reauthentication }).unwrap();
    await removeCurrentCompany();
    presentSuccess(`${company.name} was deleted`);
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Delete company" />}
      footer={<Button label="Delete company" tone="error" onPress={() => setIsConfirming(true)} />}
    >
      <ScreenScrollView>
        <ConnectionNotice subject="Deleting the company" />
        <Notice
          tone="error"
          icon="warning"
          message={`This deletes ${company.name} for every member. It can’t be undone.`}
        />
        <SectionTitle title="Keep a copy first" />
        <RowGroup>
          <CompanyExportRow />
        </RowGroup>
        <SectionTitle title="What is deleted" />
        <RowGroup>
          {DELETED_DATA.map(({ icon, ...text }) => (
            <ListRow
              key={icon}
              {...text}
              leading={<IconDisc icon={icon} tone="neutral" size={36} />}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      {isConfirming && (
        <ReauthenticationSheet
          title={`Delete ${company.name}?`}
          message="All of its records and files are deleted for good."
          confirmLabel="Delete for good"
          tone="error"
          failureTitle="Couldn’t delete the company."
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
