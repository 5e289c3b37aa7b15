import { z } from 'zod';
import { defineContract } from './callable';
import { idSchema, MINUTE_MS, timestampSchema } from './primitives';
import { createTextSchema } from './text';
import { tierSchema } from './tiers';

export const EMAIL_CODE_RESEND_DELAY_MS = MINUTE_MS;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.');

export const displayNameSchema = createTextSchema(2, 40);

export const premiumFeatureSchema = z.enum(['palate_report', 'tasting_flights']);
export type PremiumFeature = z.infer<typeof premiumFeatureSchema>;

/** A `users/{id}` document. `id` and `authId` are both the Firebase Auth uid. */
export const userSchema = z.object({
  id: idSchema,
  authId: idSchema,
  displayName: z.string(),
  tier: tierSchema,
  triedCount: z.int(),
  tokenBalance: z.int(),
  role: z.enum(['member', 'moderator']),
  unlockedFeatures: z.array(premiumFeatureSchema),
  /** Rules, functions and triggers write only for an `active` user. */
  status: z.enum(['active', 'deleting']),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const requestEmailCodeContract = defineContract(
  'requestEmailCode',
  z.object({ email: emailSchema }),
  z.object({}),
);

export const verifyEmailCodeContract = defineContract(
  'verifyEmailCode',
  z.object({ email: emailSchema, code: emailCodeSchema }),
  z.object({ customToken: z.string() }),
);

/** Creates the user document of a new Auth user. A repeated call returns the existing one. */
export const completeSignUpContract = defineContract(
  'completeSignUp',
  z.object({
    displayName: displayNameSchema,
    isOfLegalAge: z.literal(true, 'Confirm that you are of legal drinking age.'),
  }),
  z.object({ user: userSchema }),
);
