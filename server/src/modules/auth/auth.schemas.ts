import { z } from '@hono/zod-openapi';
import { createTextSchema, EmailSchema } from '../../http/schemas.ts';
import { InviteCodeSchema } from '../invites/invites.schemas.ts';
import { PasskeyAssertionSchema, PasskeyRegistrationSchema } from '../passkeys/passkeys.schemas.ts';
import { TokenPairSchema } from '../sessions/sessions.schemas.ts';
import { DisplayNameSchema, UserSchema } from '../users/users.schemas.ts';

const PasswordSchema = z.string().min(1).max(256);
const NewPasswordSchema = PasswordSchema.min(8);
const CodeSchema = createTextSchema(64);

export const SignUpProfileSchema = z
  .object({
    email: EmailSchema,
    displayName: DisplayNameSchema,
    inviteCode: InviteCodeSchema.optional(),
  })
  .openapi('SignUpProfile');
export type SignUpProfile = z.infer<typeof SignUpProfileSchema>;

export const SignUpInputSchema = z
  .object({ ...SignUpProfileSchema.shape, password: NewPasswordSchema })
  .openapi('SignUpInput');
export type SignUpInput = z.infer<typeof SignUpInputSchema>;

export const PasskeySignUpInputSchema = z
  .object({ ...SignUpProfileSchema.shape, credential: PasskeyRegistrationSchema })
  .openapi('PasskeySignUpInput');
export type PasskeySignUpInput = z.infer<typeof PasskeySignUpInputSchema>;

export const SignInInputSchema = z
  .object({ email: EmailSchema, password: PasswordSchema })
  .openapi('SignInInput');
export type SignInInput = z.infer<typeof SignInInputSchema>;

export const PasskeySignInInputSchema = z
  .object({ credential: PasskeyAssertionSchema })
  .openapi('PasskeySignInInput');

export const RefreshInputSchema = z
  .object({ refreshToken: z.string().max(256) })
  .openapi('RefreshInput');

export const AuthResultSchema = z
  .object({ ...TokenPairSchema.shape, user: UserSchema })
  .openapi('AuthResult');
export type AuthResult = z.infer<typeof AuthResultSchema>;

export const ReauthenticationSchema = z
  .object({ password: PasswordSchema.optional(), passkey: PasskeyAssertionSchema.optional() })
  .refine(
    ({ password, passkey }) => !password !== !passkey,
    'exactly one of password and passkey is required',
  )
  .openapi('Reauthentication');
export type Reauthentication = z.infer<typeof ReauthenticationSchema>;

export const RequestPasswordResetInputSchema = z
  .object({ email: EmailSchema })
  .openapi('RequestPasswordResetInput');

export const ConfirmPasswordResetInputSchema = z
  .object({ email: EmailSchema, code: CodeSchema, password: NewPasswordSchema })
  .openapi('ConfirmPasswordResetInput');
export type ConfirmPasswordResetInput = z.infer<typeof ConfirmPasswordResetInputSchema>;

export const ChangePasswordInputSchema = z
  .object({ newPassword: NewPasswordSchema, reauthentication: ReauthenticationSchema })
  .openapi('ChangePasswordInput');
export type ChangePasswordInput = z.infer<typeof ChangePasswordInputSchema>;

export const RequestEmailChangeInputSchema = z
  .object({ email: EmailSchema, reauthentication: ReauthenticationSchema })
  .openapi('RequestEmailChangeInput');
export type RequestEmailChangeInput = z.infer<typeof RequestEmailChangeInputSchema>;

export const ConfirmEmailChangeInputSchema = z
  .object({ code: CodeSchema })
  .openapi('ConfirmEmailChangeInput');
