import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { Notice } from '../../../components/ui/Notice';
import { useCurrentMember } from '../../../state/session/sessionContext';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { buildUpdateItemWrite } from '../stockWrites';

export function ArchivedItemNotice({ item }: { item: LocalStockItem }): ReactElement {
  const { isAdmin } = useCurrentMember();
  const submitWrite = useQueuedWrite();
  const restore = useAction('Couldn’t restore the item.', () =>
    submitWrite(buildUpdateItemWrite(item, { archived: false }, 'Restored')),
  );
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      message="This item is archived and takes no movements."
      action={isAdmin ? { label: 'Restore', color: 'primary', onPress: restore.run } : undefined}
    />
  );
}
