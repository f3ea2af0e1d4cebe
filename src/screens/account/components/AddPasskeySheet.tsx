import type { ReactElement } from 'react';
import { presentSuccess, presentToast } from '../../../components/feedback/toasts';
import { useServices } from '../../../services/services';
import {
  useAddPasskeyMutation,
  useCreateAddPasskeyOptionsMutation,
  type PasskeyRegistration,
  type Reauthentication,
} from '../../../state/api/generated/endpoints';
import { useUserUpdate } from '../hooks/useUserUpdate';
import { ReauthenticationSheet } from './ReauthenticationSheet';

export function AddPasskeySheet({ onClose }: { onClose(): void }): ReactElement {
  const { passkeys } = useServices();
  const updateUser = useUserUpdate();
  const [createOptions] = useCreateAddPasskeyOptionsMutation();
  const [addPasskey] = useAddPasskeyMutation();

  async function createPasskey(reauthentication: Reauthentication) {
    const options = await createOptions({ reauthentication }).unwrap();
    const credential = (await passkeys.createCredential(options)) as PasskeyRegistration | null;
    if (!credential) {
      presentToast({
        kind: 'error',
        title: 'No passkey was added.',
        detail: 'It was cancelled, or this phone already has one.',
      });
      return;
    }
    await addPasskey({ addPasskeyInput: { credential } }).unwrap();
    updateUser({ hasPasskey: true });
    presentSuccess('Passkey added');
  }

  return (
    <ReauthenticationSheet
      title="Add a passkey"
      message="Next, your phone asks where to keep the new passkey."
      confirmLabel="Continue"
      failureTitle="Couldn’t add the passkey."
      onConfirm={createPasskey}
      onClose={onClose}
    />
  );
}
