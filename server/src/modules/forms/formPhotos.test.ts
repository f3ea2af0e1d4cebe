import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { uploadTestFile, uploadTestPhoto } from '../../../test/factories/files.ts';
import {
  buildField,
  createPublishedTemplate,
  postSubmission,
} from '../../../test/factories/forms.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function setUpPhotoForm() {
  const admin = await createTestCompany(server);
  const staff = await addTestMember(server, admin, 'staff');
  const template = await createPublishedTemplate(admin, {
    fields: [buildField({ label: 'Damage', type: 'photo' })],
  });
  const submitPhoto = (fileRef, input?) =>
    postSubmission(staff, template, { answer: fileRef }, input);
  return { admin, staff, submitPhoto, templatePath: `/forms/templates/${template.id}` };
}

async function setUpSubmittedPhoto() {
  const fixture = await setUpPhotoForm();
  const { fileRef } = await uploadTestPhoto(fixture.staff);
  const submission = await requireSuccess(fixture.submitPhoto(fileRef));
  return { ...fixture, submission, fileRef, filePath: `/archive/files/${fileRef}` };
}

it("serves a photo to its submitter and to admins under its field's label", async () => {
  const { admin, staff, filePath } = await setUpSubmittedPhoto();

  for (const member of [staff, admin]) {
    expect((await member.get(filePath)).headers.get('Content-Disposition')).toContain('Damage.jpg');
  }
});

it('serves a photo to a colleague only while everyone sees submissions', async () => {
  const { admin, templatePath, filePath } = await setUpSubmittedPhoto();
  const colleague = await addTestMember(server, admin, 'finance');
  expect((await colleague.get(filePath)).status).toBe(404);

  await admin.patch(templatePath, { everyoneSeesSubmissions: true });

  expect((await colleague.get(filePath)).status).toBe(200);
});

it('does not list a photo in the archive', async () => {
  const { admin } = await setUpSubmittedPhoto();

  expect((await admin.get('/archive/documents')).body.items).toEqual([]);
});

it.each(['admin', 'staff'])(
  "does not let %s delete a photo through the archive's operation",
  async role => {
    const { [role]: member, filePath } = await setUpSubmittedPhoto();

    await member.delete(filePath);

    expect((await member.get(filePath)).status).toBe(200);
  },
);

it('returns 200 for a replay although its photo is already claimed', async () => {
  const { submitPhoto, submission, fileRef } = await setUpSubmittedPhoto();

  expect((await submitPhoto(fileRef, { id: submission.id })).status).toBe(200);
});

it('stores no submission whose photo is missing', async () => {
  const { admin, submitPhoto, templatePath } = await setUpPhotoForm();

  const response = await submitPhoto(randomUUID());

  expect(response.body.code).toBe('file_not_found');
  expect((await admin.get(`${templatePath}/submissions`)).body.items).toEqual([]);
});

it("rejects another member's upload", async () => {
  const { admin, submitPhoto } = await setUpPhotoForm();
  const { fileRef } = await uploadTestPhoto(admin);

  expect((await submitPhoto(fileRef)).body.code).toBe('file_not_found');
});

it('rejects a PDF as a photo', async () => {
  const { staff, submitPhoto } = await setUpPhotoForm();
  const { fileRef } = await uploadTestFile(staff);

  expect((await submitPhoto(fileRef)).status).toBe(422);
});
