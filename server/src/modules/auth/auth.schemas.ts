import { z } from '@hono/zod-openapi';
import { EmailSchema } from '../../http/schemas.ts';
import { TokenPairSchema } from '../sessions/sessions.schemas.ts';
import { DisplayNameSchema, UserSchema } from '../users/users.schemas.ts';

const PasswordSchema = z.string().min(1).max(256);

export const SignUpInputSchema = z
  .object({ email: EmailSchema, password: PasswordSchema.min(8), displayName: DisplayNameSchema })
  .openapi('SignUpInput');
export type SignUpInput = z.infer<typeof SignUpInputSchema>;

export const SignInInputSchema = z
  .object({ email: EmailSchema, password: PasswordSchema })
  .openapi('SignInInput');
export type SignInInput = z.infer<typeof SignInInputSchema>;

export const RefreshInputSchema = z
  .object({ refreshToken: z.string().max(256) })
  .openapi('RefreshInput');

export const AuthResultSchema = z
  .object({ ...TokenPairSchema.shape, user: UserSchema })
  .openapi('AuthResult');
export type AuthResult = z.infer<typeof AuthResultSchema>;
