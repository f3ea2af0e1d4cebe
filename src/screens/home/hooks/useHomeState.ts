import { generatedApi } from '../../../state/api/generated/endpoints';
import { refreshStates, type LoadState } from '../../../state/api/loadState';
import { useAppDispatch } from '../../../state/hooks';
import { stockItemSet } from '../../../state/workingSet/stockItems';
import { taskSet } from '../../../state/workingSet/tasks';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';

/** The load state of the tasks and items together. A refresh also refetches Home's queries. */
export function useHomeState(): LoadState {
  const dispatch = useAppDispatch();
  const states = [useRecordSetState(taskSet), useRecordSetState(stockItemSet)];
  return {
    isLoaded: states.every(state => state.isLoaded),
    failure: states.find(state => state.failure)?.failure,
    refresh() {
      dispatch(generatedApi.util.invalidateTags(['Home', 'Notifications']));
      return refreshStates(states);
    },
  };
}
