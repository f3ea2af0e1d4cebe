import { formTemplateSet } from './formTemplates';
import { memberSet } from './members';
import { stockItemSet } from './stockItems';
import { taskSet } from './tasks';

export const WORKING_SET = [formTemplateSet, memberSet, stockItemSet, taskSet];

export const workingSetReducers = {
  formTemplates: formTemplateSet.reducer,
  members: memberSet.reducer,
  stockItems: stockItemSet.reducer,
  tasks: taskSet.reducer,
};
