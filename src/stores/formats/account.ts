import type { User } from '@corklight/core/account';
import type { Palate } from '@corklight/core/palate';
import { z } from 'zod';
import { defineStoredSchema } from './storedFormat';
import { storedTasteSchema, storedTierSchema } from './wine';

const userSchema = defineStoredSchema<User>()(
  z.object({
    id: z.string(),
    authId: z.string(),
    displayName: z.string(),
    tier: storedTierSchema,
    triedCount: z.number(),
    tokenBalance: z.number(),
    role: z.enum(['member', 'moderator']),
    unlockedFeatures: z.array(z.enum(['palate_report', 'tasting_flights'])),
    status: z.enum(['active', 'deleting']),
    isSuspended: z.boolean().default(false),
    createdAt: z.number(),
  }),
);

const palateSchema = defineStoredSchema<Palate>()(
  storedTasteSchema.extend({
    wineType: z.enum([
      'crisp_white',
      'aromatic_white',
      'light_red',
      'bold_red',
      'sweet',
      'sparkling',
    ]),
    quizTaste: storedTasteSchema.optional(),
  }),
);

export const accountFormat = {
  name: 'account',
  schema: z.object({
    user: userSchema.nullable(),
    memberPalate: palateSchema.nullable(),
    guestPalate: palateSchema.nullable(),
    memberBudgetUsd: z.number().nullable().default(null),
    guestBudgetUsd: z.number().nullable().default(null),
  }),
};
