import { OPERATIONS } from '../../scripts/openApiDocument';
import { ApiError } from '../../server/src/http/apiError.ts';
import {
  ADMIN_ROLES,
  FINANCE_ROLES,
  requireRole,
  ROLES,
} from '../../server/src/modules/members/roles.ts';
import type { ApiOptions, RealtimeListener } from '../../src/services/api';
import { callHandler } from './callHandler';
import type {
  FakeCaller,
  FakeDatabase,
  FakeFile,
  FakeHandlers,
  OperationArgs,
  OperationId,
  OperationResult,
} from './fakeTypes';
import { createAccountHandlers } from './handlers/account';
import { createArchiveHandlers } from './handlers/archive';
import { createCompanyHandlers } from './handlers/company';
import { createFileHandlers } from './handlers/files';
import { createFinanceHandlers } from './handlers/finance';
import { createFormHandlers } from './handlers/forms';
import { createHomeHandlers } from './handlers/home';
import { createInviteHandlers } from './handlers/invites';
import { createLeaveHandlers } from './handlers/leave';
import { createMemberHandlers } from './handlers/members';
import { createStockHandlers } from './handlers/stock';
import { createTaskHandlers } from './handlers/tasks';

export type FakeIdentity = Pick<ApiOptions, 'userId' | 'companyId'>;

/** An in-memory server. It applies the server's rules but does not validate input. */
export interface FakeBackend {
  database: FakeDatabase;
  /** A test may assign a handler, to pass in a typed response. */
  handlers: FakeHandlers;
  subscriptions: Set<FakeIdentity & { listener: RealtimeListener }>;
  call<Id extends OperationId>(
    identity: FakeIdentity,
    operationId: Id,
    args: OperationArgs<Id>,
    file?: FakeFile,
  ): OperationResult<Id>;
}

const ALLOWED_ROLES = { member: ROLES, finance: FINANCE_ROLES, admin: ADMIN_ROLES };

const HANDLER_FACTORIES: ((database: FakeDatabase, handlers: FakeHandlers) => FakeHandlers)[] = [
  createAccountHandlers,
  createArchiveHandlers,
  createCompanyHandlers,
  createFileHandlers,
  createFinanceHandlers,
  createFormHandlers,
  createHomeHandlers,
  createInviteHandlers,
  createLeaveHandlers,
  createMemberHandlers,
  createStockHandlers,
  createTaskHandlers,
];

/** Copies `value` as the network would, so that the store never shares the fake's objects. */
export function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value ?? null));
}

export function createFakeBackend(): FakeBackend {
  const database: FakeDatabase = {
    users: new Map(),
    companies: new Map(),
    memberships: [],
    files: new Map(),
  };
  const subscriptions: FakeBackend['subscriptions'] = new Set();
  const fingerprintsById = new Map<string, string>();
  const handlers: FakeHandlers = {};
  HANDLER_FACTORIES.forEach(createHandlers =>
    Object.assign(handlers, createHandlers(database, handlers)),
  );

  function authorize({ userId, companyId }: FakeIdentity, operationId: OperationId) {
    const access =
      OPERATIONS.find(operation => operation.operationId === operationId)?.['x-access'] ?? 'admin';
    if (access !== 'public' && !database.users.has(String(userId))) {
      throw new ApiError('unauthenticated', `userId ${userId} is not signed in`);
    }
    if (access === 'public' || access === 'user') {
      return { userId };
    }
    const membership = database.memberships.find(
      row => row.userId === userId && row.companyId === companyId,
    );
    if (membership?.status !== 'active') {
      throw new ApiError(
        'not_a_member',
        `userId ${userId} is not a member of companyId ${companyId}`,
      );
    }
    requireRole(membership, ALLOWED_ROLES[access]);
    return membership;
  }

  function applyOnce(id: string | undefined, fingerprint: string, write: () => void) {
    if (id === undefined || !fingerprintsById.has(id)) {
      write();
      fingerprintsById.set(String(id), fingerprint);
    } else if (fingerprintsById.get(id) !== fingerprint) {
      throw new ApiError('id_conflict', `id ${id} was already used with other values`);
    }
  }

  return {
    database,
    handlers,
    subscriptions,
    call(identity, operationId, args, file) {
      const caller = {
        ...authorize(identity, operationId),
        file,
        applyOnce: (id, write) =>
          applyOnce(id, JSON.stringify([identity.userId, operationId, args]), write),
        emit: (name, payload) =>
          [...subscriptions]
            .filter(({ companyId }) => companyId === identity.companyId)
            .forEach(({ listener }) => listener.onEvent(name, copyAsJson(payload))),
      } as FakeCaller;
      return callHandler(handlers, operationId, copyAsJson(args), caller);
    },
  };
}
