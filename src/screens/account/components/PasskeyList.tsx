import { useState, type ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Notice } from '../../../components/ui/Notice';
import { useRemovePasskeyMutation, type Passkey } from '../../../state/api/generated/endpoints';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { formatFullDate, getDateInTimeZone, getDeviceTimeZone } from '../../../utils/dates';
import { useUserUpdate } from '../hooks/useUserUpdate';
import { FormIntro } from './FormIntro';
import { ReauthenticationSheet } from './ReauthenticationSheet';

function formatLocalDate(timestamp: string): string {
  return formatFullDate(getDateInTimeZone(new Date(timestamp), getDeviceTimeZone()));
}

function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove?(): void }): ReactElement {
  const { providerName, createdAt, lastUsedAt } = passkey;
  const title = providerName ?? 'Passkey';
  const usage = lastUsedAt ? `Last used ${formatLocalDate(lastUsedAt)}` : 'Not used yet';
  return (
    <ListRow
      title={title}
      detail={`Added ${formatLocalDate(createdAt)}\n${usage}`}
      leading={<IconDisc icon="finger-print" tone="primary" size={36} />}
      trailingControl={
        onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${title}`}
            color="error"
            onPress={onRemove}
          />
        )
      }
    />
  );
}

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const { hasPassword } = useCurrentUser();
  const updateUser = useUserUpdate();
  const [removePasskey] = useRemovePasskeyMutation();
  const [selectedId, setSelectedId] = useState<string>();
  const isLastCredential = passkeys.length === 1 && !hasPassword;

  function finishRemoval() {
    updateUser({ hasPasskey: passkeys.some(({ id }) => id !== selectedId) });
    presentSuccess('Passkey removed');
  }

  return (
    <>
      {passkeys.length === 0 ? (
        <Card>
          <FormIntro
            icon="finger-print"
            tone="primary"
            title="No passkeys yet"
            message="Sign in with your face, fingerprint or screen lock instead of typing a password."
          />
        </Card>
      ) : (
        <RowGroup>
          {passkeys.map(passkey => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={isLastCredential ? undefined : () => setSelectedId(passkey.id)}
            />
          ))}
        </RowGroup>
      )}
      {isLastCredential && (
        <Notice message="This passkey is your only way in. To remove it, first set a password or add another." />
      )}
      {selectedId !== undefined && (
        <ReauthenticationSheet
          title="Remove this passkey?"
          message="It will no longer sign you in, on any phone."
          confirmLabel="Remove"
          tone="error"
          failureTitle="Couldn’t remove the passkey."
          onConfirm={reauthentication =>
            removePasskey({ id: selectedId, reauthentication }).unwrap()
          }
          onConfirmed={finishRemoval}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
