import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Button } from '../../components/ui/Button';
import { convertToFailure } from '../../state/api/failure';
import {
  useDeleteAccountMutation,
  type Reauthentication,
} from '../../state/api/generated/endpoints';
import { useCurrentUser } from '../../state/session/sessionContext';
import { useSessionActions } from '../../state/session/useSessionActions';
import { DeletionSummary } from './components/DeletionSummary';
import { ReauthenticationSheet } from './components/ReauthenticationSheet';
import { SoleAdminCompanies } from './components/SoleAdminCompanies';

export function DeleteAccountScreen(): ReactElement {
  const user = useCurrentUser();
  const { signOut } = useSessionActions();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [soleAdminCompanyIds, setSoleAdminCompanyIds] = useState<string[]>();

  // The user may return from making another member an admin.
  useFocusEffect(useCallback(() => setSoleAdminCompanyIds(undefined), []));

  async function deleteAndSignOut(reauthentication: Reauthentication) {
    try {
      await deleteAccount({ reauthentication }).unwrap();
    } catch (error) {
      const failure = convertToFailure(error);
      if (failure.code !== 'last_admin') {
        throw error;
      }
      setSoleAdminCompanyIds(failure.companyIds);
      return;
    }
    await signOut();
    presentSuccess('Your account was deleted');
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Delete account" />}
      footer={
        !soleAdminCompanyIds && (
          <Button
            label="Delete my account"
            icon="trash-outline"
            tone="error"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <ScreenScrollView>
        <ConnectionNotice subject="Deleting your account" />
        {soleAdminCompanyIds ? (
          <SoleAdminCompanies companyIds={soleAdminCompanyIds} />
        ) : (
          <DeletionSummary />
        )}
      </ScreenScrollView>
      {isConfirming && (
        <ReauthenticationSheet
          title="Delete your account?"
          message={`The account of ${user.email} is erased for good.`}
          confirmLabel="Delete for good"
          tone="error"
          failureTitle="Couldn’t delete your account."
          onConfirm={deleteAndSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
