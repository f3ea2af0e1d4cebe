import orderBy from 'lodash/orderBy';
import { requireFound } from '../../../server/src/http/apiError.ts';
import type { FormField, FormVersion } from '../../../server/src/modules/forms/forms.schemas.ts';
import {
  canReadAllSubmissions,
  listPhotoAnswers,
  requirePhotoExtension,
  validateValues,
} from '../../../server/src/modules/forms/formSubmissions.rules.ts';
import {
  applyDiscardDraft,
  applyEdit,
  applyPublish,
  applyRetire,
  buildInitialState,
  buildTemplateView,
  requirePublished,
  type TemplateState,
} from '../../../server/src/modules/forms/formTemplates.rules.ts';
import type {
  FormField as FieldInput,
  FormSubmissionDetail,
} from '../../../src/state/api/generated/endpoints';
import { normalizeSearchText } from '../../../src/utils/search';
import { getRecord, getTimestamp, listRecords, searchRecords, slicePage } from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';
import { claimFakeFile } from './files';

function applyFieldDefaults(fields: FieldInput[]): FormField[] {
  return fields.map(field => ({ required: false, ...field }));
}

export function createFormHandlers(database: FakeDatabase): FakeHandlers {
  const templates = new Map<string, TemplateState>();
  const publishedVersions = new Map<string, FormVersion>();
  const submissions = new Map<string, FormSubmissionDetail>();

  function getTemplate(id: string, caller: FakeCaller) {
    return requireFound(
      buildTemplateView(getRecord(templates, id, caller), caller.role),
      `id ${id}`,
    );
  }

  function saveState(state: TemplateState, caller: FakeCaller) {
    templates.set(state.id, state);
    if (state.lastPublished) {
      publishedVersions.set(`${state.id}/${state.lastPublished.version}`, state.lastPublished);
    }
    caller.emit('refetch', { tag: 'Forms' });
  }

  function changeState(
    id: string,
    caller: FakeCaller,
    applyChange: (state: TemplateState) => TemplateState,
  ) {
    const state = getRecord(templates, id, caller);
    saveState({ ...applyChange(state), revision: state.revision + 1 }, caller);
  }

  function listReadableSubmissions(templateId: string, caller: FakeCaller) {
    const canReadAll = canReadAllSubmissions(caller.role, getTemplate(templateId, caller));
    return [...submissions.values()].filter(
      row => row.templateId === templateId && (canReadAll || row.submittedBy === caller.userId),
    );
  }

  function getSubmission(id: string, caller: FakeCaller) {
    const { templateId } = requireFound(submissions.get(id), `id ${id}`);
    return requireFound(
      listReadableSubmissions(templateId, caller).find(row => row.id === id),
      `id ${id}`,
    );
  }

  return {
    listFormTemplates(query, caller) {
      const views = listRecords(templates, caller).flatMap(
        state => buildTemplateView(state, caller.role) ?? [],
      );
      const matches = searchRecords(views, query.search, ({ name }) => [name]);
      return slicePage(
        orderBy(matches, ({ name }) => normalizeSearchText(name)),
        query,
      );
    },
    createFormTemplate({ createFormTemplateInput: input }, caller) {
      const state = buildInitialState(caller.companyId, {
        ...input,
        fields: applyFieldDefaults(input.fields),
      });
      caller.applyOnce(input.id, () => saveState(state, caller));
      return getTemplate(input.id, caller);
    },
    getFormTemplate: ({ id }, caller) => getTemplate(id, caller),
    updateFormTemplate({ id, updateFormTemplateInput: { fields, ...input } }, caller) {
      const changes = fields ? { ...input, fields: applyFieldDefaults(fields) } : input;
      changeState(id, caller, state => applyEdit(state, changes));
      return getTemplate(id, caller);
    },
    publishFormTemplate({ id }, caller) {
      changeState(id, caller, applyPublish);
      return getTemplate(id, caller);
    },
    retireFormTemplate({ id }, caller) {
      changeState(id, caller, applyRetire);
      return getTemplate(id, caller);
    },
    discardFormTemplateDraft: ({ id }, caller) => changeState(id, caller, applyDiscardDraft),
    listFormSubmissions({ id, ...query }, caller) {
      const items = listReadableSubmissions(id, caller).map(
        ({ templateName, fields, ...submission }) => submission,
      );
      return slicePage(orderBy(items, ['at', 'id'], ['desc', 'desc']), query);
    },
    createFormSubmission({ id: templateId, createFormSubmissionInput: input }, caller) {
      caller.applyOnce(input.id, () => {
        const { id, templateVersion, at = getTimestamp() } = input;
        const versionKey = `${templateId}/${templateVersion}`;
        requirePublished(getRecord(templates, templateId, caller), templateVersion);
        const { name, fields } = requireFound(publishedVersions.get(versionKey), versionKey);
        const values = validateValues(fields, input.values);
        for (const { field, fileRef } of listPhotoAnswers(fields, values)) {
          requirePhotoExtension(field, claimFakeFile(database, caller, fileRef).mimeType);
        }
        submissions.set(id, {
          id,
          templateId,
          templateVersion,
          values,
          submittedBy: caller.userId,
          at,
          templateName: name,
          fields,
        });
        caller.emit('refetch', { tag: 'Forms' });
      });
      return getSubmission(input.id, caller);
    },
    getFormSubmission: ({ id }, caller) => getSubmission(id, caller),
  };
}
