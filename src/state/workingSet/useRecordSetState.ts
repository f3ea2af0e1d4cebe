import type { LoadState } from '../api/loadState';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { AppThunk } from '../store';
import type { WORKING_SET } from './workingSet';

export function useRecordSetState(recordSet: (typeof WORKING_SET)[number]): LoadState {
  const dispatch = useAppDispatch();
  const refresh: () => AppThunk<ReturnType<LoadState['refresh']>> = recordSet.refresh;
  return {
    isLoaded: useAppSelector(state => state[recordSet.name].isLoaded),
    failure: useAppSelector(state => state[recordSet.name].failure),
    refresh: () => dispatch(refresh()),
  };
}
