import { z } from 'zod';
import { defineContract } from './callable';
import { idSchema, MINUTE_MS, timestampSchema } from './primitives';
import { createTextSchema } from './text';
import { tierSchema } from './tiers';
import { countVisibleCharacters, removeInvisibleCharacters } from './visibleText';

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

const MIN_NAME_LENGTH = 2;

function isVisibleLine(name: string): boolean {
  return (
    removeInvisibleCharacters(name) === name &&
    !/[\n\t\u2028\u2029]/.test(name) &&
    countVisibleCharacters(name) >= MIN_NAME_LENGTH
  );
}

export const displayNameSchema = createTextSchema(MIN_NAME_LENGTH, 40).refine(
  isVisibleLine,
  'Type your name on one line, with no hidden characters.',
);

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
  /** A suspended member keeps their own records, but cannot review, report or take partner codes. */
  isSuspended: z.boolean().default(false),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** Fails with `already-exists` if a limit prevents a new code while the previous one is valid. */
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

export const setDisplayNameContract = defineContract(
  'setDisplayName',
  z.object({ displayName: displayNameSchema }),
  z.object({}),
);
