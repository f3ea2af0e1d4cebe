import { expect, it } from 'vitest';
import {
  buildDocumentInput,
  createAttachmentTarget,
  createTestDocument,
  getAttachmentPath,
  listTitles,
} from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function setUpTeam() {
  const admin = await createTestCompany(server);
  return { admin, staff: await addTestMember(server, admin, 'staff') };
}

it('restricts a document that is added from a finance entry', async () => {
  const admin = await createTestCompany(server);
  const attachTo = await createAttachmentTarget(admin, 'entry');

  expect(await createTestDocument(admin, { attachTo, restricted: false })).toMatchObject({
    restricted: true,
  });
});

it('lists a restricted document for the finance role', async () => {
  const admin = await createTestCompany(server);
  await createTestDocument(admin, { title: 'Payroll', restricted: true });

  expect(await listTitles(await addTestMember(server, admin, 'finance'))).toEqual(['Payroll']);
});

it.each([
  '/archive/documents',
  '/archive/documents?folder=Payroll',
  '/archive/documents?search=payroll',
  '/archive/folders',
  '/archive/tags',
])('shows staff nothing of a restricted document in %s', async path => {
  const { admin, staff } = await setUpTeam();
  await createTestDocument(admin, {
    title: 'Payroll',
    folder: 'Payroll',
    tags: ['payroll'],
    restricted: true,
  });

  expect((await admin.get(path)).body.items).toHaveLength(1);
  expect((await staff.get(path)).body.items).toEqual([]);
});

it('leaves restricted documents out of the folder counts of staff', async () => {
  const { admin, staff } = await setUpTeam();
  await createTestDocument(admin, { folder: 'Invoices' });
  await createTestDocument(admin, { folder: 'Invoices', restricted: true });

  expect((await staff.get('/archive/folders')).body.items).toEqual([
    { name: 'Invoices', documentCount: 1 },
  ]);
});

it("does not give staff a restricted folder's spelling", async () => {
  const { admin, staff } = await setUpTeam();
  await createTestDocument(admin, { folder: 'Layoffs', restricted: true });

  expect(await createTestDocument(staff, { folder: 'layoffs' })).toMatchObject({
    folder: 'layoffs',
  });
});

it.each([
  ['GET', '/archive/documents/{id}'],
  ['GET', '/archive/documents/{id}/usages'],
  ['PATCH', '/archive/documents/{id}'],
  ['GET', '/archive/files/{fileRef}'],
  ['DELETE', '/archive/files/{fileRef}'],
])(
  'returns 404 to staff for %s %s once their own document is restricted',
  async (method, pathTemplate) => {
    const { admin, staff } = await setUpTeam();
    const document = await createTestDocument(staff);
    await admin.patch(`/archive/documents/${document.id}`, { restricted: true });
    const path = pathTemplate.replace(/\{(\w+)\}/, (_, name) => document[name]);
    const body = method === 'PATCH' ? { restricted: false } : undefined;

    expect((await staff.request(method, path, body)).status).toBe(404);
    expect((await admin.request(method, path, body)).status).toBeLessThan(300);
  },
);

it('returns 403 when staff add a restricted document', async () => {
  const { staff } = await setUpTeam();

  const response = await staff.post(
    '/archive/documents',
    await buildDocumentInput(staff, { restricted: true }),
  );

  expect(response.status).toBe(403);
});

it('returns 403 when staff restrict their own document', async () => {
  const { staff } = await setUpTeam();
  const { id } = await createTestDocument(staff);

  expect((await staff.patch(`/archive/documents/${id}`, { restricted: true })).status).toBe(403);
});

it("leaves a restricted document out of a task's attachments for staff", async () => {
  const { admin, staff } = await setUpTeam();
  const attachTo = await createAttachmentTarget(admin, 'task');
  await createTestDocument(admin, { attachTo, restricted: true });

  expect((await staff.get(getAttachmentPath(attachTo))).body.items).toEqual([]);
});

it.each(['PUT', 'DELETE'])(
  'returns 404 to staff for %s of a restricted attachment',
  async method => {
    const { admin, staff } = await setUpTeam();
    const attachTo = await createAttachmentTarget(admin, 'task');
    const document = await createTestDocument(admin, { attachTo, restricted: true });

    expect((await staff.request(method, getAttachmentPath(attachTo, document))).status).toBe(404);
  },
);

it("returns 403 to staff for every operation on an entry's attachments", async () => {
  const { admin, staff } = await setUpTeam();
  const attachTo = await createAttachmentTarget(admin, 'entry');
  const document = await createTestDocument(staff);

  const responses = [
    await staff.get(getAttachmentPath(attachTo)),
    await staff.put(getAttachmentPath(attachTo, document)),
    await staff.delete(getAttachmentPath(attachTo, document)),
    await staff.post('/archive/documents', await buildDocumentInput(staff, { attachTo })),
  ];

  expect(responses.map(response => response.status)).toEqual([403, 403, 403, 403]);
});

it('does not show staff that a document is attached to an entry', async () => {
  const { admin, staff } = await setUpTeam();
  const document = await createTestDocument(staff);
  await admin.put(getAttachmentPath(await createAttachmentTarget(admin, 'entry'), document));
  const usagesPath = `/archive/documents/${document.id}/usages`;

  expect((await admin.get(usagesPath)).body.items).toHaveLength(1);
  expect((await staff.get(usagesPath)).body.items).toEqual([]);
});

it('sends staff no event for a change to a restricted document', async () => {
  const { admin, staff } = await setUpTeam();
  const task = await createAttachmentTarget(admin, 'task');
  const [adminSocket, staffSocket] = [
    await connectSocket(server, admin),
    await connectSocket(server, staff),
  ];

  const document = await createTestDocument(admin, { restricted: true });
  await admin.patch(`/archive/documents/${document.id}`, { title: 'Renamed' });
  await admin.put(getAttachmentPath(task, document));
  await admin.delete(`/archive/files/${document.fileRef}`);

  expect(await adminSocket.getEvents()).toHaveLength(4);
  expect(await staffSocket.getEvents()).toEqual([]);
});

it('sends staff no event when a document is attached to an entry', async () => {
  const { admin, staff } = await setUpTeam();
  const path = getAttachmentPath(
    await createAttachmentTarget(admin, 'entry'),
    await createTestDocument(staff),
  );
  const { getEvents } = await connectSocket(server, staff);

  expect((await admin.put(path)).status).toBe(204);
  expect(await getEvents()).toEqual([]);
});

it('emits refetch to staff when a document that they could see is restricted', async () => {
  const { admin, staff } = await setUpTeam();
  const { id } = await createTestDocument(admin);
  const { getEvents } = await connectSocket(server, staff);

  await admin.patch(`/archive/documents/${id}`, { restricted: true });

  expect(await getEvents()).toEqual([{ name: 'refetch', payload: { tag: 'Archive' } }]);
});
