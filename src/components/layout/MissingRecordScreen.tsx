import type { ReactElement } from 'react';
import type { Failure } from '../../state/api/failure';
import type { LoadState } from '../../state/api/loadState';
import { LoadPlaceholder } from '../feedback/LoadPlaceholder';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';
import { ScreenScrollView } from './ScreenScrollView';

const NOT_FOUND: Failure = {
  code: 'not_found',
  status: 404,
  message: 'the loaded set lacks the record',
};

/** A detail screen whose record is loading, has failed to load or is gone. */
export function MissingRecordScreen({
  title,
  state,
}: {
  title: string;
  state: LoadState;
}): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <ScreenScrollView onRefresh={state.refresh}>
        <LoadPlaceholder state={state.isLoaded ? { ...state, failure: NOT_FOUND } : state} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
