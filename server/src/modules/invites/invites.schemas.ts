import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema, EmailSchema, IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { RoleSchema } from '../members/members.schemas.ts';

export const InviteCodeSchema = createTextSchema(32);

export const InviteSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    email: z.string(),
    role: RoleSchema,
    status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
    invitedBy: IdSchema.describe('The admin who last sent or shared the invitation.'),
    expiresAt: TimestampSchema,
  })
  .openapi('Invite');
export type Invite = z.infer<typeof InviteSchema>;

export const InvitePageSchema = createPageSchema(InviteSchema, 'InvitePage');

export const CreateInviteInputSchema = z
  .object({ id: IdSchema, email: EmailSchema, role: RoleSchema })
  .openapi('CreateInviteInput');
export type CreateInviteInput = z.infer<typeof CreateInviteInputSchema>;

export const SharedInviteCodeSchema = z
  .object({ code: z.string(), url: z.string() })
  .openapi('SharedInviteCode');
export type SharedInviteCode = z.infer<typeof SharedInviteCodeSchema>;

export const AcceptInviteInputSchema = z
  .object({ code: InviteCodeSchema })
  .openapi('AcceptInviteInput');

export const AcceptedInviteSchema = z
  .object({ companyId: IdSchema, role: RoleSchema })
  .openapi('AcceptedInvite');
export type AcceptedInvite = z.infer<typeof AcceptedInviteSchema>;
