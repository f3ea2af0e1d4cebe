/**
 * The table has one row per operationId:
 * - `allowed`: 'anyone', 'user', or the roles that may call the operation.
 * - `prepare({ server, admin, caller })`: creates the records that a valid request by `caller`
 *   needs, and returns its `params`, `query` and `body`.
 */
export const AUTHORIZATION_ROWS = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.rows.ts', { eager: true, import: 'default' })),
);
