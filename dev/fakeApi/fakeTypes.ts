import type {
  Company,
  generatedApi,
  Member,
  Role,
  User,
} from '../../src/state/api/generated/endpoints';

type Endpoints = typeof generatedApi.endpoints;
export type OperationId = keyof Endpoints;
export type OperationArgs<Id extends OperationId> = Endpoints[Id]['Types']['QueryArg'];
export type OperationResult<Id extends OperationId> = Endpoints[Id]['Types']['ResultType'];

export interface FakeFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The caller of an operation. The backend has already checked its `x-access`. */
export interface FakeCaller {
  userId: string;
  companyId: string;
  role: Role;
  /** The uploaded file, for a multipart operation. */
  file?: FakeFile;
  /** Emits a live event to the caller's company. */
  emit(name: string, payload: unknown): void;
  /** Runs `write` unless `id` was applied before, as the server's idempotency does. */
  applyOnce(id: string | undefined, write: () => void): void;
}

/** Handlers by operationId. The handler of a download returns a `FakeFile`. */
export type FakeHandlers = {
  [Id in OperationId]?: (
    args: OperationArgs<Id>,
    caller: FakeCaller,
  ) => OperationResult<Id> | FakeFile;
};

/** The records that several modules read. Each module keeps its other records to itself. */
export interface FakeDatabase {
  users: Map<
    string,
    Pick<User, 'id' | 'email' | 'displayName' | 'phone' | 'createdAt'> & { password?: string }
  >;
  companies: Map<string, Company>;
  memberships: (Pick<Member, 'userId' | 'role' | 'status'> & { companyId: string })[];
  files: Map<string, FakeFile & { companyId: string; uploadedBy: string; isClaimed: boolean }>;
}
