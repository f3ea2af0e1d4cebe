import { z } from '@hono/zod-openapi';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';

export const MAX_PASSKEY_COUNT = 20;

function createBase64UrlSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/, 'expected base64url without padding');
}

/** WebAuthn allows 1,023 bytes. */
const CredentialIdSchema = createBase64UrlSchema(1364);
const ClientDataSchema = createBase64UrlSchema(4096);
const CREDENTIAL_SHAPE = {
  id: CredentialIdSchema,
  rawId: CredentialIdSchema,
  type: z.literal('public-key'),
};

export const PasskeyRegistrationSchema = z
  .object({
    ...CREDENTIAL_SHAPE,
    response: z.object({
      clientDataJSON: ClientDataSchema,
      attestationObject: createBase64UrlSchema(16_384),
    }),
  })
  .openapi('PasskeyRegistration');
export type PasskeyRegistration = z.infer<typeof PasskeyRegistrationSchema>;

export const PasskeyAssertionSchema = z
  .object({
    ...CREDENTIAL_SHAPE,
    response: z.object({
      clientDataJSON: ClientDataSchema,
      authenticatorData: createBase64UrlSchema(4096),
      signature: createBase64UrlSchema(4096),
    }),
  })
  .openapi('PasskeyAssertion');
export type PasskeyAssertion = z.infer<typeof PasskeyAssertionSchema>;

export const PasskeyOptionsSchema = z.object({ challenge: z.string() }).openapi('PasskeyOptions', {
  description: "WebAuthn's creation or request options in their JSON form.",
  additionalProperties: true,
});
export type PasskeyOptions = z.infer<typeof PasskeyOptionsSchema>;

export const PasskeySchema = z
  .object({
    id: IdSchema,
    providerName: z.string().nullable().describe('The password manager that holds it, if known.'),
    createdAt: TimestampSchema,
    lastUsedAt: TimestampSchema.nullable(),
  })
  .openapi('Passkey');
export type Passkey = z.infer<typeof PasskeySchema>;

export const PasskeyListSchema = z
  .object({ items: z.array(PasskeySchema).max(MAX_PASSKEY_COUNT) })
  .openapi('PasskeyList');

export const AddPasskeyInputSchema = z
  .object({ credential: PasskeyRegistrationSchema })
  .openapi('AddPasskeyInput');
