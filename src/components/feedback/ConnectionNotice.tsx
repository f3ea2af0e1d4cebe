import type { ReactElement } from 'react';
import { useIsOnline } from '../../state/hooks';
import { Notice } from '../ui/Notice';

/** Tells an offline user that `subject`, such as "Recording an entry", does not queue. */
export function ConnectionNotice({ subject }: { subject: string }): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={`${subject} needs a connection.`}
    />
  );
}
