import { useState, type ReactElement } from 'react';
import { describeFailure } from '../../state/api/failureMessages';
import type { LoadState } from '../../state/api/loadState';
import { useIsOnline } from '../../state/hooks';
import { SkeletonRows } from '../lists/SkeletonRows';
import { StatusView } from './StatusView';

/** Stands in for data that is not loaded: a skeleton, or the reason with a way to retry. */
export function LoadPlaceholder({ state }: { state: LoadState }): ReactElement {
  const isOnline = useIsOnline();
  const [isRetrying, setIsRetrying] = useState(false);
  const { failure } = state;

  async function retry() {
    setIsRetrying(true);
    await state.refresh();
    setIsRetrying(false);
  }
  const action = {
    label: 'Retry',
    icon: 'refresh',
    onPress: retry,
    isLoading: isRetrying,
  } as const;

  if (failure?.status === 403) {
    return (
      <StatusView
        icon="lock-closed-outline"
        tone="neutral"
        title="Not allowed"
        message="Your role doesn’t include this. An admin can change that."
      />
    );
  }
  if (failure?.status === 404) {
    return (
      <StatusView
        icon="help-outline"
        tone="neutral"
        title="No longer here"
        message="It was deleted, or it belongs to another company."
      />
    );
  }
  if (!isOnline) {
    return (
      <StatusView
        icon="cloud-offline-outline"
        tone="warning"
        title="Not saved on this phone"
        message="Connect to load it. After that it opens offline too."
        action={action}
      />
    );
  }
  if (failure) {
    return (
      <StatusView
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t load this"
        message={describeFailure(failure)}
        action={action}
      />
    );
  }
  return <SkeletonRows />;
}
