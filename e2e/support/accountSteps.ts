import { waitForMail } from './backend';

/** Gives the page Chromium's virtual authenticator, which approves every passkey prompt. */
export async function addVirtualAuthenticator({ page }) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function openMoreRow(app, name) {
  await app.openTab('More');
  await app.press(name);
}

export async function openSettingsRow(app, name) {
  await openMoreRow(app, /^Settings/);
  await app.press(name);
}

export async function waitForMailedCode(email) {
  return /^\w{5}-\w{5}$/m.exec((await waitForMail(email)).text)[0];
}
