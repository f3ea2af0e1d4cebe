import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAction, type Action } from '../../../components/feedback/useAction';
import { useSubmit } from '../../../components/forms/useSubmit';
import {
  useCreateSignInOptionsMutation,
  useSignInMutation,
  useSignInWithPasskeyMutation,
  type SignInInput,
} from '../../../state/api/generated/endpoints';
import { useSessionActions } from '../../../state/session/useSessionActions';
import { useCredentialMethod, type CredentialMethod } from './useCredentialMethod';

interface SignInForm {
  form: UseFormReturn<SignInInput>;
  method: CredentialMethod;
  submit: Action<[]>;
}

export function useSignInForm(email: string): SignInForm {
  const { completeSignIn } = useSessionActions();
  const method = useCredentialMethod();
  const [signIn] = useSignInMutation();
  const [createOptions] = useCreateSignInOptionsMutation();
  const [signInWithPasskey] = useSignInWithPasskeyMutation();
  const form = useForm({ defaultValues: { email, password: '' } });

  const submitPassword = useSubmit(form, {
    failureTitle: 'Couldn’t sign in.',
    fieldByCode: { invalid_credentials: 'password', rate_limited: 'password' },
    save: async signInInput => completeSignIn(await signIn({ signInInput }).unwrap()),
  });

  // A passkey names its account, so the form is not validated.
  const submitPasskey = useAction('Couldn’t sign in with a passkey.', async () => {
    form.clearErrors();
    const credential = await method.assertPasskey(await createOptions().unwrap());
    if (credential) {
      await completeSignIn(
        await signInWithPasskey({ passkeySignInInput: { credential } }).unwrap(),
      );
    }
  });

  return { form, method, submit: method.usesPasskey ? submitPasskey : submitPassword };
}
