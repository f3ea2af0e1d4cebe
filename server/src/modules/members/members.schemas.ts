import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { IdSchema } from '../../http/schemas.ts';
import { ROLES } from './roles.ts';

export const RoleSchema = z.enum(ROLES).openapi('Role');

export const MemberSchema = z
  .object({
    companyId: IdSchema,
    userId: IdSchema,
    displayName: z.string(),
    email: z.string().nullable().describe('Given only to admins, and only for active members.'),
    role: RoleSchema,
    status: z.enum(['active', 'removed']),
  })
  .openapi('Member');
export type Member = z.infer<typeof MemberSchema>;

export const MemberPageSchema = createPageSchema(MemberSchema, 'MemberPage');

export const MemberParamsSchema = z.object({ userId: IdSchema });

export const UpdateMemberInputSchema = z.object({ role: RoleSchema }).openapi('UpdateMemberInput');

export const RemoveMemberQuerySchema = z.object({
  reassignTasksTo: IdSchema.optional().describe('The member who takes over the open tasks.'),
});
