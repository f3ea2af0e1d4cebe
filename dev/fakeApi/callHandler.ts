import { ApiError } from '../../server/src/http/apiError.ts';
import type {
  FakeCaller,
  FakeHandlers,
  OperationArgs,
  OperationId,
  OperationResult,
} from './fakeTypes';

/** Runs an operation without its access check, as one module of the server calls another. */
export function callHandler<Id extends OperationId>(
  handlers: FakeHandlers,
  operationId: Id,
  args: OperationArgs<Id>,
  caller: FakeCaller,
): OperationResult<Id> {
  const handler = handlers[operationId];
  if (!handler) {
    throw new ApiError('service_unavailable', `the fake has no handler for ${operationId}`);
  }
  return handler(args, caller) as OperationResult<Id>;
}
