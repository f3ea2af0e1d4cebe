import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';

export function buildField(values = {}) {
  return { key: 'answer', label: 'Answer', type: 'text', required: false, ...values };
}

export function buildTemplateInput(values = {}) {
  return { id: randomUUID(), name: 'Vehicle check', fields: [buildField()], ...values };
}

export function createDraftTemplate(admin, values = {}) {
  return requireSuccess(admin.post('/forms/templates', buildTemplateInput(values)));
}

export async function createPublishedTemplate(admin, values = {}) {
  const { id } = await createDraftTemplate(admin, values);
  return requireSuccess(admin.post(`/forms/templates/${id}/publish`));
}

export function postSubmission(member, template, values = {}, input = {}) {
  const body = { id: randomUUID(), templateVersion: template.version, values, ...input };
  return member.post(`/forms/templates/${template.id}/submissions`, body);
}
