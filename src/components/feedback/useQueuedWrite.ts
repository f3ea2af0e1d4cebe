import { isRejection } from '../../state/api/failure';
import { describeFailure } from '../../state/api/failureMessages';
import { useWorkspace } from '../../state/hooks';
import type { OfflineQueue } from '../../state/offlineQueue/offlineQueue';
import { useIsMounted } from '../../utils/useIsMounted';
import { presentToast } from './toasts';

/** Returns the queue's `submit`, which also tells the user when the first attempt has failed. */
export function useQueuedWrite(): OfflineQueue['submit'] {
  const { queue } = useWorkspace();
  const isMounted = useIsMounted();

  return async (newWrite, rejectedWrite) => {
    const result = await queue.submit(newWrite, rejectedWrite, isMounted);
    if (result.failure) {
      presentToast({
        kind: 'pending',
        title: 'Saved on this phone, not sent yet.',
        detail: describeFailure(result.failure),
        action: isRejection(result.failure) ? undefined : { label: 'Retry', onPress: queue.flush },
      });
    }
    return result;
  };
}
