import type { ErrorReport } from '@corklight/core/errorReports';
import { z } from 'zod';
import { defineStoredSchema } from './storedFormat';

const reportSchema = defineStoredSchema<ErrorReport>()(
  z.object({
    kind: z.enum(['crash', 'unhandled', 'response', 'storage']),
    source: z.string().nullable(),
    appVersion: z.string(),
    platform: z.string(),
    errorName: z.string().nullable(),
    errorCode: z.string().nullable(),
    schemaIssues: z.array(z.object({ path: z.string().nullable(), code: z.string() })),
    stackFrames: z.array(
      z.object({
        functionName: z.string().nullable(),
        line: z.number(),
        column: z.number(),
      }),
    ),
  }),
);

export const errorReportsFormat = {
  name: 'errorReports',
  schema: z.object({ reports: z.array(reportSchema) }),
};
