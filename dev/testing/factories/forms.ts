import { v4 as generateUuid } from 'uuid';

export const VEHICLE_FIELD = { key: 'vehicle', label: 'Vehicle', type: 'text' };
export const ODOMETER_FIELD = {
  key: 'odometer',
  label: 'Odometer',
  type: 'number',
  required: true,
};

export function createTestTemplate(admin, values = {}) {
  const id = generateUuid();
  admin.call('createFormTemplate', {
    createFormTemplateInput: { id, name: 'Van check', fields: [VEHICLE_FIELD], ...values },
  });
  return admin.call('publishFormTemplate', { id });
}

export function editTestTemplate(admin, { id }, changes) {
  return admin.call('updateFormTemplate', { id, updateFormTemplateInput: changes });
}

export function publishNextVersion(admin, template, fields) {
  editTestTemplate(admin, template, { fields });
  return admin.call('publishFormTemplate', { id: template.id });
}

export function createTestSubmission(member, { id, version }, values) {
  return member.call('createFormSubmission', {
    id,
    createFormSubmissionInput: { id: generateUuid(), templateVersion: version, values },
  });
}
