import { z } from 'zod';
import { defineContract } from './callable';

export const MAX_STACK_FRAMES = 20;
export const MAX_SCHEMA_ISSUES = 5;

/** A name from the source code. A report has no free text, so it cannot quote a member. */
export const identifierSchema = z.string().regex(/^[\w$.*/<>-]{1,100}$/);

const errorReportSchema = z.object({
  kind: z.enum(['crash', 'unhandled', 'response', 'storage']),
  /** The function, collection, query or stored format that failed. */
  source: identifierSchema.nullable(),
  appVersion: identifierSchema,
  platform: identifierSchema,
  errorName: identifierSchema.nullable(),
  errorCode: identifierSchema.nullable(),
  schemaIssues: z
    .array(z.object({ path: identifierSchema.nullable(), code: identifierSchema }))
    .max(MAX_SCHEMA_ISSUES),
  stackFrames: z
    .array(
      z.object({
        functionName: identifierSchema.nullable(),
        line: z.int(),
        column: z.int(),
      }),
    )
    .max(MAX_STACK_FRAMES),
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

/** Writes one error of the app to the server's log. */
export const logClientErrorContract = defineContract(
  'logClientError',
  errorReportSchema,
  z.object({}),
);
