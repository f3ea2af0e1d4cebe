import type { ReactElement } from 'react';
import type { Action } from '../../../components/feedback/useAction';
import { Column } from '../../../components/layout/Stacks';
import { Button } from '../../../components/ui/Button';
import type { Tone } from '../../../theme';
import type { CredentialMethod } from '../hooks/useCredentialMethod';

interface CredentialButtonsProps {
  method: CredentialMethod;
  submit: Action<[]>;
  submitLabel: string;
  tone?: Tone;
}

/** The main button, and below it the change to the other kind of credential. */
export function CredentialButtons({
  method,
  submit,
  submitLabel,
  tone,
}: CredentialButtonsProps): ReactElement {
  return (
    <Column>
      <Button
        label={submitLabel}
        tone={tone}
        icon={method.usesPasskey ? 'finger-print' : undefined}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
      {method.toggle && (
        <Button
          label={method.usesPasskey ? 'Use a password' : 'Use a passkey'}
          variant="tinted"
          tone="neutral"
          isDisabled={submit.isRunning}
          onPress={method.toggle}
        />
      )}
    </Column>
  );
}
