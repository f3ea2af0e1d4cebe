import { z } from '@hono/zod-openapi';

const VersionSchema = z
  .string()
  .max(20)
  .regex(/^\d[\w.-]*$/);

/** No field takes free text, because an error's message can quote what the user typed. */
export const CrashReportSchema = z
  .strictObject({
    kind: z.enum(['render', 'fatal', 'uncaught']),
    errorName: z
      .string()
      .max(40)
      .regex(/^[A-Za-z]*Error$/),
    platform: z
      .string()
      .max(10)
      .regex(/^[a-z]+$/),
    osVersion: VersionSchema,
    appVersion: VersionSchema,
    frames: z
      .array(
        z
          .string()
          .max(100)
          .regex(/^[\w$.]+@\d+:\d+$/),
      )
      .max(30)
      .describe('Stack frames as functionName@line:column.'),
  })
  .openapi('CrashReport');
export type CrashReport = z.infer<typeof CrashReportSchema>;
