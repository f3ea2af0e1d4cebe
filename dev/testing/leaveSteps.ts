import { press, renderApp } from './renderApp';

/** Starts the app as `member` and opens Leave, on an admin's `tab` if one is given. */
export async function openLeave(member, tab?) {
  const device = await renderApp(member, 'More');
  await press(/^Leave/);
  if (tab) {
    await press(tab, 'tab');
  }
  return device;
}
