import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  buildField,
  createPublishedTemplate,
  postSubmission,
} from '../../../test/factories/forms.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const REQUIRED_NUMBER = buildField({ key: 'odometer', type: 'number', required: true });

async function setUpTemplate(values = {}) {
  const admin = await createTestCompany(server);
  const template = await createPublishedTemplate(admin, values);
  return { admin, template, path: `/forms/templates/${template.id}` };
}

async function submitAnswer(field, answer) {
  const { admin, template } = await setUpTemplate({ fields: [buildField(field)] });
  return postSubmission(admin, template, { answer });
}

describe('answers', () => {
  it.each([
    ['0 for a required number', { type: 'number', required: true }, 0],
    ['a negative decimal', { type: 'number' }, -18.5],
    ['a leap day', { type: 'date' }, '2028-02-29'],
    ['an option', { type: 'choice', options: ['Van 1'] }, 'Van 1'],
    ['an unticked optional checkbox', { type: 'checkbox' }, false],
  ])('accepts %s', async (_, field, answer) => {
    expect(await submitAnswer(field, answer)).toMatchObject({
      status: 201,
      body: { values: { answer } },
    });
  });

  it.each([
    ['a missing required number', { type: 'number', required: true }, undefined],
    ['blank required text', { required: true }, '  '],
    ['an unticked required checkbox', { type: 'checkbox', required: true }, false],
    ['text for a number', { type: 'number' }, 'ten'],
    ['a number of 16 digits', { type: 'number' }, 1e15],
    ['a number with 7 decimals', { type: 'number' }, 0.1234567],
    ['a date that does not exist', { type: 'date' }, '2027-02-29'],
    ['an unknown option', { type: 'choice', options: ['Van 1'] }, 'Van 2'],
    ['a photo that is no fileRef', { type: 'photo' }, 'photo.jpg'],
    ['text of 2,001 characters', {}, 'x'.repeat(2001)],
    ['U+0000 in text', {}, 'a\0b'],
    ['an object', {}, { nested: true }],
  ])('rejects %s and names the field', async (_, field, answer) => {
    const { status, body } = await submitAnswer(field, answer);

    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, ['values.answer']]);
  });

  it.each([[null], [[]], ['text'], [{ unknown: 'x' }]])('rejects the values %j', async values => {
    const { admin, template } = await setUpTemplate();

    expect((await postSubmission(admin, template, values)).status).toBe(422);
  });

  describe.each(['__proto__', 'constructor', 'snake_case.key'])('under the key %s', key => {
    const fields = [buildField({ key, required: true })];

    it('stores the answer', async () => {
      const { admin, template } = await setUpTemplate({ fields });
      const { id } = (await postSubmission(admin, template, { [key]: 'Van 2' })).body;

      const { body } = await admin.get(`/forms/submissions/${id}`);

      expect(Object.entries(body.values)).toEqual([[key, 'Van 2']]);
    });

    it('requires the answer', async () => {
      const { admin, template } = await setUpTemplate({ fields });

      const { body } = await postSubmission(admin, template, {});

      expect(body.fieldErrors).toEqual({ [`values.${key}`]: 'is required' });
    });
  });
});

describe('versions', () => {
  it('validates and returns a submission against the replaced version it was filled in', async () => {
    const { admin, template, path } = await setUpTemplate();
    await admin.patch(path, { name: 'Van check', fields: [REQUIRED_NUMBER] });
    await admin.post(`${path}/publish`);

    const { id } = (await postSubmission(admin, template, { answer: 'Van 2' })).body;

    expect((await admin.get(`/forms/submissions/${id}`)).body).toMatchObject({
      templateVersion: 1,
      templateName: template.name,
      fields: template.fields,
    });
  });

  it('accepts a submission to a retired template', async () => {
    const { admin, template, path } = await setUpTemplate();
    await admin.post(`${path}/retire`);

    expect((await postSubmission(admin, template)).status).toBe(201);
  });

  it('returns 409 for a version that is still a draft', async () => {
    const { admin, path } = await setUpTemplate();
    const draft = (await admin.patch(path, { name: 'Van check' })).body;

    expect((await postSubmission(admin, draft)).body.code).toBe('template_not_published');
  });
});

it('stores a replayed submission once', async () => {
  const { admin, template, path } = await setUpTemplate();
  const input = { id: randomUUID() };
  const first = await postSubmission(admin, template, { answer: 'Van 2' }, input);

  const replay = await postSubmission(admin, template, { answer: 'Van 2' }, input);

  expect(replay).toMatchObject({ status: 200, body: first.body });
  expect((await admin.get(`${path}/submissions`)).body.items).toHaveLength(1);
});

it('pages submissions by the time at which they were filled in, newest first', async () => {
  const { admin, template, path } = await setUpTemplate();
  for (const day of ['02', '03', '01', '02']) {
    await postSubmission(admin, template, { answer: day }, { at: `2020-01-${day}T09:00:00Z` });
  }

  const submissions = await fetchAllPages(admin, `${path}/submissions?limit=2`);

  expect(submissions.map(({ values }) => values.answer)).toEqual(['03', '02', '02', '01']);
});

describe.each([
  { role: 'admin', everyoneSeesSubmissions: false, isReadable: true },
  { role: 'finance', everyoneSeesSubmissions: false, isReadable: false },
  { role: 'staff', everyoneSeesSubmissions: false, isReadable: false },
  { role: 'staff', everyoneSeesSubmissions: true, isReadable: true },
])(
  "a colleague's submission, for $role with everyoneSeesSubmissions $everyoneSeesSubmissions",
  ({ role, everyoneSeesSubmissions, isReadable }) => {
    async function setUpReader() {
      const fixture = await setUpTemplate({ everyoneSeesSubmissions });
      return { ...fixture, reader: await addTestMember(server, fixture.admin, role) };
    }

    it(isReadable ? 'is listed' : 'is not listed', async () => {
      const { admin, template, path, reader } = await setUpReader();

      await requireSuccess(postSubmission(admin, template));

      expect((await reader.get(`${path}/submissions`)).body.items).toHaveLength(Number(isReadable));
    });

    it(isReadable ? 'is returned by its id' : 'returns 404 for its id', async () => {
      const { admin, template, reader } = await setUpReader();

      const { id } = await requireSuccess(postSubmission(admin, template));

      expect((await reader.get(`/forms/submissions/${id}`)).status).toBe(isReadable ? 200 : 404);
    });

    it(isReadable ? 'emits an event' : 'emits no event', async () => {
      const { admin, template, reader } = await setUpReader();
      const { getEvents } = await connectSocket(server, reader);

      await requireSuccess(postSubmission(admin, template));

      expect(await getEvents()).toHaveLength(Number(isReadable));
    });
  },
);

it("lists a staff member's own submissions", async () => {
  const { admin, template, path } = await setUpTemplate();
  const staff = await addTestMember(server, admin, 'staff');

  await postSubmission(staff, template);

  expect((await staff.get(`${path}/submissions`)).body.items).toMatchObject([
    { submittedBy: staff.userId },
  ]);
});
