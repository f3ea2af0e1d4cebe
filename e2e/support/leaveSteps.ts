const TEST_YEAR = '2024';

/** Fixed dates in the past, so that no result depends on the current date. */
export const TEST_WEEK = {
  monday: `${TEST_YEAR}-06-10`,
  wednesday: `${TEST_YEAR}-06-12`,
  friday: `${TEST_YEAR}-06-14`,
  sunday: `${TEST_YEAR}-06-16`,
};

/** Steps the balance back from the current year to the year of `TEST_WEEK`. */
export async function selectTestYear(app) {
  do {
    await app.press('Previous year');
  } while (await app.getText(TEST_YEAR).isHidden());
}

export async function openLeave(openApp, member, address?) {
  const app = await openApp(member, address);
  await app.openTab('More');
  await app.press(/^Leave/);
  return app;
}

export async function fillLeaveRequest(app, start, end) {
  await app.press('Request leave');
  await app.pickDate(/^First day/, start);
  await app.pickDate(/^Last day/, end);
}
