import { z } from '@hono/zod-openapi';

export const TokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .openapi('TokenPair');
export type TokenPair = z.infer<typeof TokenPairSchema>;
