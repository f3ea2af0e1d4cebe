import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { EmailField } from '../../components/forms/EmailField';
import { FormScreen } from '../../components/forms/FormScreen';
import { Card } from '../../components/ui/Card';
import { convertToFailure } from '../../state/api/failure';
import { describeFailure } from '../../state/api/failureMessages';
import {
  useRequestEmailChangeMutation,
  type Reauthentication,
} from '../../state/api/generated/endpoints';
import { useCurrentUser } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { FormIntro } from './components/FormIntro';
import { ReauthenticationSheet } from './components/ReauthenticationSheet';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const user = useCurrentUser();
  const [requestChange] = useRequestEmailChangeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { email: '' } });
  const email = form.watch('email').trim();
  const openConfirmation = form.handleSubmit(() => setIsConfirming(true));

  async function requestCode(reauthentication: Reauthentication) {
    try {
      await requestChange({ requestEmailChangeInput: { email, reauthentication } }).unwrap();
    } catch (error) {
      const failure = convertToFailure(error);
      if (!failure.fieldErrors?.email) {
        throw error;
      }
      form.setError('email', { message: describeFailure(failure) });
    }
  }

  function openCodeStep() {
    if (!form.getFieldState('email').invalid) {
      form.reset({ email });
      navigation.navigate('ConfirmEmail', { email });
    }
  }

  return (
    <FormScreen
      title="Change e-mail"
      submitLabel="Continue"
      submit={{ run: openConfirmation, isRunning: false }}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Changing your e-mail" />
      <FormIntro
        icon="mail-outline"
        tone="info"
        title={user.email}
        message="You sign in with this address. It stays until you confirm the new one with a code."
      />
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label="New e-mail"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={() => openConfirmation()}
        />
      </Card>
      {isConfirming && (
        <ReauthenticationSheet
          title="Confirm it’s you"
          message={`A code goes to ${email}.`}
          confirmLabel="Send code"
          failureTitle="Couldn’t send the code."
          onConfirm={requestCode}
          onConfirmed={openCodeStep}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
