import type { Job } from '../../jobs/job.ts';
import type { Mail } from '../../mail/mailer.ts';
import { buildMail } from '../../mail/mailLayout.ts';
import { generateCode, hashCode } from '../../text/secrets.ts';
import { findInviteDetails, updateInvite, type InviteDetails } from './invites.queries.ts';
import { buildInviteUrl } from './invites.rules.ts';

const ROLE_PHRASES = { admin: 'as an admin', finance: 'in the finance role', staff: 'as staff' };

function buildInviteMail(invite: InviteDetails, code: string, publicUrl: string): Mail {
  const { email, senderName, companyName, timeZone } = invite;
  const expiryDate = new Date(invite.expiresAt).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone,
  });
  return buildMail({
    to: email,
    subject: `Join ${companyName} on Firmhand`,
    paragraphs: [
      `${senderName} invited you to join ${companyName} ${ROLE_PHRASES[invite.role]}. Firmhand is the app where the team keeps its stock, tasks and paperwork.`,
      `Open this mail on your phone to accept, or sign up in the app as ${email} and enter this code:`,
    ],
    code,
    button: { label: 'Accept invitation', url: buildInviteUrl(publicUrl, code) },
    footnote: `The invitation expires on ${expiryDate}. If you weren’t expecting it, you can ignore this mail.`,
  });
}

/** Generates the code when it sends, so that the job queue never holds a usable one. */
export const sendInviteMailJob: Job<{ inviteId: string; expiresAt: string }> = {
  name: 'send_invite_mail',
  async run(context, { inviteId, expiresAt }) {
    const invite = await findInviteDetails(context, inviteId);
    // A resend changes `expiresAt`. A retry of the earlier job must not replace the resent code.
    if (invite?.status === 'pending' && invite.expiresAt === expiresAt) {
      const code = generateCode();
      await updateInvite(context.db, inviteId, { mailedCodeHash: hashCode(code) });
      await context.mailer.send(buildInviteMail(invite, code, context.config.PUBLIC_URL));
    }
  },
};
