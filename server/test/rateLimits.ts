/** Sets every existing counter of the limit `limitName`, in place of that many requests. */
export async function setAttemptCount(server, limitName, attemptCount) {
  await server.context.db
    .updateTable('rateLimits')
    .set({ points: attemptCount })
    .where('key', '^@', `${limitName}:`)
    .execute();
}
