import type { AccountCodePurpose } from '../../db/generated/schema.ts';
import type { Mail } from '../../mail/mailer.ts';
import { buildMail } from '../../mail/mailLayout.ts';

const CODE_MAIL_TEXTS = {
  password_reset: {
    subject: 'Reset your Firmhand password',
    paragraphs: [
      'Enter this code in Firmhand to choose a new password. It works once, for one hour.',
    ],
    footnote: 'If you didn’t ask for this, ignore it. Your account stays as it is.',
  },
  email_change: {
    subject: 'Confirm your new e-mail address',
    paragraphs: [
      'Enter this code in Firmhand to sign in with this address from now on. It works once, for one hour.',
    ],
    footnote: 'If you didn’t ask for this, ignore it and give the code to no one.',
  },
};

export function buildCodeMail(purpose: AccountCodePurpose, to: string, code: string): Mail {
  return buildMail({ ...CODE_MAIL_TEXTS[purpose], to, code });
}

export function buildEmailChangedMail(oldEmail: string, newEmail: string): Mail {
  return buildMail({
    to: oldEmail,
    subject: 'Your Firmhand e-mail address has changed',
    paragraphs: [`Your account now signs in with ${newEmail} instead of this address.`],
    footnote: 'If this wasn’t you, ask an admin of your company to remove that account at once.',
  });
}
