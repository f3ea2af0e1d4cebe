import dayjs from 'dayjs';

/** Returns a weekday, from 1 for Monday, of one week in June of the current year in UTC. */
export function getJuneDate(weekday) {
  return dayjs(`${new Date().getUTCFullYear()}-06-15`).day(weekday).format('YYYY-MM-DD');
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
