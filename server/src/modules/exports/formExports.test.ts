import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  fetchCsvRecords,
  fetchExport,
  fetchPdfPages,
  fetchSheetRows,
} from '../../../test/factories/exports.ts';
import { uploadTestPhoto } from '../../../test/factories/files.ts';
import {
  buildField,
  createPublishedTemplate,
  postSubmission,
} from '../../../test/factories/forms.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function createForm(fields = [buildField()]) {
  const admin = await createTestCompany(server);
  const template = await createPublishedTemplate(admin, { fields });
  return { admin, template, path: `templates/${template.id}/submissions` };
}

async function publishVersion(admin, { id }, fields) {
  await admin.patch(`/forms/templates/${id}`, { fields });
  return (await admin.post(`/forms/templates/${id}/publish`)).body;
}

async function fetchAnswerRows(member, path) {
  return (await fetchSheetRows(member, path)).map(row => row.slice(3));
}

describe('submissions', () => {
  it('keeps each answer in its column after fields are renamed, moved, added and removed', async () => {
    const van = buildField({ key: 'van', label: 'Van' });
    const { admin, template, path } = await createForm([
      van,
      buildField({ key: 'fuel', label: 'Fuel' }),
    ]);
    await postSubmission(admin, template, { van: 'Van 1', fuel: 'Half' });
    const nextVersion = await publishVersion(admin, template, [
      buildField({ key: 'clean', label: 'Clean', type: 'checkbox' }),
      { ...van, label: 'Vehicle' },
    ]);
    await postSubmission(admin, nextVersion, { van: 'Van 2' });

    expect(await fetchAnswerRows(admin, path)).toEqual([
      ['Clean', 'Vehicle', 'Fuel (until version 1)'],
      ['No', 'Van 2', null],
      [null, 'Van 1', 'Half'],
    ]);
  });

  it('gives a field a new column when its type changes', async () => {
    const { admin, template, path } = await createForm();
    await postSubmission(admin, template, { answer: 'Next week' });
    await publishVersion(admin, template, [buildField({ type: 'date' })]);

    expect(await fetchAnswerRows(admin, path)).toEqual([
      ['Answer', 'Answer (until version 1)'],
      [null, 'Next week'],
    ]);
  });

  it("leaves out a draft's fields", async () => {
    const { admin, template, path } = await createForm();
    await admin.patch(`/forms/templates/${template.id}`, {
      fields: [buildField({ label: 'Draft' })],
    });

    expect(await fetchAnswerRows(admin, path)).toEqual([['Answer']]);
  });

  it('gives staff only their own submissions', async () => {
    const { admin, template, path } = await createForm();
    const staff = await addTestMember(server, admin, 'staff');
    await postSubmission(admin, template, { answer: 'By admin' });
    await postSubmission(staff, template, { answer: 'By staff' });

    expect(await fetchCsvRecords(staff, path)).toMatchObject([{ Answer: 'By staff' }]);
  });

  it('lists only the submissions of the period', async () => {
    server.clock.setTime('2026-05-01T00:00:00Z');
    const { admin, template, path } = await createForm();
    await postSubmission(admin, template, { answer: 'March' }, { at: '2026-03-31T23:59:00Z' });
    await postSubmission(admin, template, { answer: 'April' }, { at: '2026-04-01T00:00:00Z' });

    expect(await fetchCsvRecords(admin, path, { to: '2026-03-31' })).toMatchObject([
      { Answer: 'March' },
    ]);
  });
});

describe('one submission', () => {
  it('shows each answer under its label', async () => {
    const { admin, template } = await createForm([
      buildField({ key: 'odometer', label: 'Odometer', type: 'number' }),
      buildField({ key: 'service', label: 'Service', type: 'date' }),
      buildField({ key: 'lights', label: 'Lights', type: 'checkbox' }),
      buildField({ key: 'constructor', label: 'Notes' }),
    ]);
    const { body } = await postSubmission(admin, template, {
      odometer: 48210.5,
      service: '2026-06-01',
      lights: true,
    });

    const [page] = await fetchPdfPages(admin, `submissions/${body.id}`);

    expect(page).toContain('Odometer 48,210.5 Service Jun 1, 2026 Lights Yes Notes No answer');
  });

  it('embeds a photo upright', async () => {
    const { admin, template } = await createForm([buildField({ type: 'photo' })]);
    const { fileRef } = await uploadTestPhoto(admin, { width: 1600, height: 1200, orientation: 6 });
    const { body } = await postSubmission(admin, template, { answer: fileRef });

    const bytes = await fetchExport(admin, `submissions/${body.id}`);

    expect(bytes.toString('latin1')).toMatch(/\/Width 900\s+\/Height 1200/);
  });

  it("returns 404 to staff for a colleague's submission", async () => {
    const { admin, template } = await createForm();
    const staff = await addTestMember(server, admin, 'staff');
    const { body } = await postSubmission(admin, template);

    expect((await staff.get(`/exports/submissions/${body.id}`)).status).toBe(404);
  });
});
