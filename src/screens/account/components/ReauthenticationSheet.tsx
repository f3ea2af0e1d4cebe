import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import {
  useCreateReauthenticationOptionsMutation,
  type Reauthentication,
} from '../../../state/api/generated/endpoints';
import { useCurrentUser } from '../../../state/session/sessionContext';
import type { Tone } from '../../../theme';
import { useCredentialMethod } from '../hooks/useCredentialMethod';
import { CredentialButtons } from './CredentialButtons';
import { PasswordField } from './PasswordField';

interface ReauthenticationSheetProps {
  title: string;
  /** Says what confirming will do. */
  message: string;
  confirmLabel: string;
  tone?: Tone;
  /** The toast's title when `onConfirm` fails for another reason than a wrong password. */
  failureTitle: string;
  /** Sends the request that needs the proof. The sheet closes once it resolves. */
  onConfirm(reauthentication: Reauthentication): Promise<unknown>;
  /** Runs after `onConfirm`, once the sheet is closed. */
  onConfirmed?(): void;
  onClose(): void;
}

/** Asks for a passkey or the password before an action that a borrowed phone must not allow. */
export function ReauthenticationSheet({
  title,
  message,
  confirmLabel,
  tone,
  failureTitle,
  onConfirm,
  onConfirmed,
  onClose,
}: ReauthenticationSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const user = useCurrentUser();
  const method = useCredentialMethod(user);
  const [createOptions] = useCreateReauthenticationOptionsMutation();
  const form = useForm({ defaultValues: { password: '' } });
  const canConfirm = method.usesPasskey || user.hasPassword;

  async function promptForPasskey() {
    const passkey = await method.assertPasskey(await createOptions().unwrap());
    return passkey && { passkey };
  }

  const submit = useSubmit(form, {
    failureTitle,
    fieldByCode: method.usesPasskey
      ? {}
      : { reauthentication_failed: 'password', rate_limited: 'password' },
    async save({ password }) {
      const reauthentication = method.usesPasskey ? await promptForPasskey() : { password };
      if (reauthentication) {
        await onConfirm(reauthentication);
        sheet.close(onConfirmed);
      }
    },
  });

  return (
    <Sheet
      // Dismissing the sheet cannot withdraw a request, and would skip `onConfirmed`.
      controller={submit.isRunning ? { ...sheet, close: () => {} } : sheet}
      title={title}
      footer={
        canConfirm && (
          <CredentialButtons
            method={method}
            submit={submit}
            submitLabel={confirmLabel}
            tone={tone}
          />
        )
      }
    >
      <Text variant="rowTitle" weight="regular" color="textSecondary">
        {method.usesPasskey ? `${message} Your passkey confirms that it’s you.` : message}
      </Text>
      {canConfirm && !method.usesPasskey && (
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint="Your current password confirms that it’s you."
          autoFocus
          onSubmitEditing={() => submit.run()}
        />
      )}
      {!user.hasPassword && (!canConfirm || method.hasPromptFailed) && (
        <Notice message="No passkey on this phone? Sign out and choose “Forgot password?” to set a password by e-mail." />
      )}
    </Sheet>
  );
}
