import { z } from '@hono/zod-openapi';
import { createTextSchema, IdSchema, TimestampSchema } from '../../http/schemas.ts';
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
    memberships: z.array(
      z
        .object({ companyId: IdSchema, role: RoleSchema, company: CompanySchema })
        .openapi('Membership'),
    ),
  })
  .openapi('User');
export type User = z.infer<typeof UserSchema>;
