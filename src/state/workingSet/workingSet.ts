import { memberSet } from './members';
import { stockItemSet } from './stockItems';
import { taskSet } from './tasks';

export const WORKING_SET = [memberSet, stockItemSet, taskSet];

export const workingSetReducers = {
  members: memberSet.reducer,
  stockItems: stockItemSet.reducer,
  tasks: taskSet.reducer,
};
