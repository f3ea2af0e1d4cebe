import { randomUUID } from 'node:crypto';
import {
  buildTemplateInput,
  createDraftTemplate,
  createPublishedTemplate,
  postSubmission,
} from '../factories/forms.ts';
import { ADMIN_ONLY, EVERY_ROLE } from './roles.ts';

async function prepareDraft({ admin }) {
  return { params: await createDraftTemplate(admin) };
}

async function preparePublished({ admin }, body?) {
  return { params: await createPublishedTemplate(admin), body };
}

async function prepareSubmission({ admin, caller }) {
  return { params: (await postSubmission(caller, await createPublishedTemplate(admin))).body };
}

export default {
  listFormTemplates: { allowed: EVERY_ROLE },
  createFormTemplate: { allowed: ADMIN_ONLY, prepare: () => ({ body: buildTemplateInput() }) },
  getFormTemplate: { allowed: EVERY_ROLE, prepare: preparePublished },
  updateFormTemplate: {
    allowed: ADMIN_ONLY,
    prepare: fixture => preparePublished(fixture, { name: 'Van check' }),
  },
  publishFormTemplate: { allowed: ADMIN_ONLY, prepare: prepareDraft },
  retireFormTemplate: { allowed: ADMIN_ONLY, prepare: preparePublished },
  discardFormTemplateDraft: { allowed: ADMIN_ONLY, prepare: prepareDraft },
  listFormSubmissions: { allowed: EVERY_ROLE, prepare: preparePublished },
  createFormSubmission: {
    allowed: EVERY_ROLE,
    prepare: fixture =>
      preparePublished(fixture, { id: randomUUID(), templateVersion: 1, values: {} }),
  },
  getFormSubmission: { allowed: EVERY_ROLE, prepare: prepareSubmission },
};
