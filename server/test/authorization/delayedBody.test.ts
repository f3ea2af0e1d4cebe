import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { addTestMember, createTestCompany } from '../factories/company.ts';
import { buildUploadBody } from '../factories/files.ts';
import { buildTaskInput } from '../factories/tasks.ts';
import { setUpTestServer } from '../testServer.ts';

const server = setUpTestServer();

it.each([
  ['/tasks', Response.json(buildTaskInput())],
  ['/imports/accounts', new Response(buildUploadBody('Name,Phone\nCedar Workshop,555'))],
])(
  'returns 403 for POST %s if its sender is removed before the body arrives',
  async (path, content) => {
    const admin = await createTestCompany(server);
    const member = await addTestMember(server, admin, 'finance');
    const pendingRequest = request(server.url + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${member.accessToken}`,
        'Content-Type': content.headers.get('Content-Type'),
        Expect: '100-continue',
      },
    });
    await once(pendingRequest, 'continue');
    await requireSuccess(admin.delete(`/members/${member.userId}`));

    pendingRequest.end(Buffer.from(await content.arrayBuffer()));

    const [response] = await once(pendingRequest, 'response');
    expect(response.resume().statusCode).toBe(403);
  },
);
