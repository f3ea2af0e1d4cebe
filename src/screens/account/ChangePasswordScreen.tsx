import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { FormScreen } from '../../components/forms/FormScreen';
import { Card } from '../../components/ui/Card';
import {
  useChangePasswordMutation,
  type Reauthentication,
} from '../../state/api/generated/endpoints';
import { useCurrentUser } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { FormIntro } from './components/FormIntro';
import { PasswordField } from './components/PasswordField';
import { ReauthenticationSheet } from './components/ReauthenticationSheet';
import { useUserUpdate } from './hooks/useUserUpdate';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const user = useCurrentUser();
  const updateUser = useUserUpdate();
  const [changePassword, { isSuccess }] = useChangePasswordMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { newPassword: '' } });
  const openConfirmation = form.handleSubmit(() => setIsConfirming(true));

  function savePassword(reauthentication: Reauthentication) {
    return changePassword({
      changePasswordInput: { ...form.getValues(), reauthentication },
    }).unwrap();
  }

  function finishChange() {
    updateUser({ hasPassword: true });
    presentSuccess('Password saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={user.hasPassword ? 'Change password' : 'Set a password'}
      submitLabel="Continue"
      submit={{ run: openConfirmation, isRunning: false }}
      hasChanges={form.formState.isDirty && !isSuccess}
    >
      <ConnectionNotice subject="Saving a password" />
      <FormIntro
        icon="lock-closed-outline"
        tone="secondary"
        title="Choose one you use nowhere else"
        message="A few unrelated words are easy to remember and hard to guess."
      />
      <Card>
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          isNew
          autoFocus
          onSubmitEditing={() => openConfirmation()}
        />
      </Card>
      {isConfirming && (
        <ReauthenticationSheet
          title="Confirm it’s you"
          message="Saving the new password signs you out on other phones."
          confirmLabel="Save password"
          failureTitle="Couldn’t save the password."
          onConfirm={savePassword}
          onConfirmed={finishChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
