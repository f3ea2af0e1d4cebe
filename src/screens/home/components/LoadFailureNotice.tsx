import type { ReactElement } from 'react';
import { presentFailure } from '../../../components/feedback/toasts';
import { Notice } from '../../../components/ui/Notice';
import { describeFailure } from '../../../state/api/failureMessages';
import type { LoadState } from '../../../state/api/loadState';

/** Says why Home has no figures yet. A failed refresh of cached figures needs no notice. */
export function LoadFailureNotice({ state }: { state: LoadState }): ReactElement | null {
  if (state.isLoaded || !state.failure) {
    return null;
  }

  async function retry() {
    const failure = await state.refresh();
    if (failure) {
      presentFailure('Couldn’t refresh.', failure);
    }
  }

  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={`Couldn’t load Home. ${describeFailure(state.failure)}`}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
