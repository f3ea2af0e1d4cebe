import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { useSubmit } from '../../../components/forms/useSubmit';
import {
  useCreateSignUpOptionsMutation,
  useSignUpMutation,
  useSignUpWithPasskeyMutation,
  type SignUpInput,
  type SignUpProfile,
} from '../../../state/api/generated/endpoints';
import { useDeviceDispatch } from '../../../state/hooks';
import { useSessionActions } from '../../../state/session/useSessionActions';
import { linkHandled } from '../../../state/slices/linksSlice';
import { useCredentialMethod, type CredentialMethod } from './useCredentialMethod';

interface SignUpForm {
  form: UseFormReturn<Required<SignUpInput>>;
  method: CredentialMethod;
  submit: Action<[]>;
}

export function useSignUpForm(email: string, linkedInviteCode = ''): SignUpForm {
  const dispatch = useDeviceDispatch();
  const { completeSignIn } = useSessionActions();
  const method = useCredentialMethod();
  const [signUp] = useSignUpMutation();
  const [createOptions] = useCreateSignUpOptionsMutation();
  const [signUpWithPasskey] = useSignUpWithPasskeyMutation();
  const form = useForm({
    defaultValues: { displayName: '', email, password: '', inviteCode: linkedInviteCode },
  });

  const { setValue } = form;
  // The user may open the invitation's link while the form is already shown.
  useEffect(() => setValue('inviteCode', linkedInviteCode), [linkedInviteCode, setValue]);

  async function registerPasskey(signUpProfile: SignUpProfile) {
    const credential = await method.createPasskey(await createOptions({ signUpProfile }).unwrap());
    return (
      credential &&
      signUpWithPasskey({ passkeySignUpInput: { ...signUpProfile, credential } }).unwrap()
    );
  }

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t create your account.',
    fieldByCode: {
      invalid_code: 'inviteCode',
      invite_email_mismatch: 'inviteCode',
      invite_expired: 'inviteCode',
    },
    async save({ password, inviteCode, ...values }) {
      const profile = { ...values, inviteCode: inviteCode.trim() || undefined };
      const result = method.usesPasskey
        ? await registerPasskey(profile)
        : await signUp({ signUpInput: { ...profile, password } }).unwrap();
      if (result) {
        dispatch(linkHandled('invite'));
        await completeSignIn(result);
      }
    },
  });

  return { form, method, submit };
}
