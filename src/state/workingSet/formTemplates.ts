import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { createSearchTextGetter } from '../../utils/search';
import type { FormTemplate } from '../api/generated/endpoints';
import type { RootState } from '../store';
import { createRecordSet } from './createRecordSet';
import { findRecord } from './indexedRecords';

/** The templates that the role may see, with their fields, so that any can be filled offline. */
export const formTemplateSet = createRecordSet({
  name: 'formTemplates',
  tag: 'Forms',
  request: { url: '/forms/templates' },
  getId: (template: FormTemplate) => template.id,
  isNewer: (received, stored) => received.revision > stored.revision,
});

export const getTemplateSearchText = createSearchTextGetter((template: FormTemplate) => [
  template.name,
]);

export const selectFormTemplates = createSelector([formTemplateSet.selectAll], templates =>
  sortBy(templates, getTemplateSearchText),
);

export function selectFormTemplate(state: RootState, templateId: string): FormTemplate | undefined {
  return findRecord(state.formTemplates, templateId);
}
