import { z } from '@hono/zod-openapi';
import {
  createOptionalTextSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { CompanySchema } from '../company/company.schemas.ts';
import { RoleSchema } from '../members/members.schemas.ts';

export const DisplayNameSchema = createTextSchema(80);

export const UserSchema = z
  .object({
    id: IdSchema,
    email: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
    createdAt: TimestampSchema,
    hasPassword: z.boolean(),
    hasPasskey: z.boolean(),
    hasPendingInvite: z.boolean().describe("Whether an invitation to the user's address is open."),
    memberships: z.array(
      z
        .object({ companyId: IdSchema, role: RoleSchema, company: CompanySchema })
        .openapi('Membership'),
    ),
  })
  .openapi('User');
export type User = z.infer<typeof UserSchema>;

export const UpdateProfileInputSchema = z
  .object({ displayName: DisplayNameSchema.optional(), phone: createOptionalTextSchema(40) })
  .openapi('UpdateProfileInput');
export type UpdateProfileInput = z.infer<typeof UpdateProfileInputSchema>;
