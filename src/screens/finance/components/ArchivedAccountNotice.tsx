import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { Notice } from '../../../components/ui/Notice';
import { useUpdateCurrentAccountMutation } from '../../../state/api/generated/endpoints';

export function ArchivedAccountNotice({ accountId }: { accountId: string }): ReactElement {
  const [updateAccount] = useUpdateCurrentAccountMutation();
  const restore = useAction('Couldn’t restore the account.', () =>
    updateAccount({ id: accountId, updateCurrentAccountInput: { archived: false } }).unwrap(),
  );
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      message="This account is archived and takes no entries."
      action={{ label: 'Restore', color: 'primary', onPress: restore.run }}
    />
  );
}
