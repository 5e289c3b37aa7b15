import { z } from 'zod';
import { emailSchema } from './account';
import { defineContract } from './callable';
import { idSchema } from './primitives';
import { publicReviewSchema, reviewCursorSchema } from './reviews';
import { perkSchema } from './rewards';
import { createTextSchema } from './text';

export const REPORT_REASONS = ['offensive', 'spam', 'unsafe', 'misleading', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive or hateful',
  spam: 'Spam or advertising',
  unsafe: 'Encourages unsafe drinking',
  misleading: 'False or misleading',
  other: 'Something else',
};

/** `targetId` is the id of a review, or of a sommelier reply in `chatMessages`. */
export const reportTargetSchema = z.object({
  kind: z.enum(['review', 'reply']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** A member's repeated reports of one target count once. */
export const reportContentContract = defineContract(
  'reportContent',
  reportTargetSchema.extend({ reason: z.enum(REPORT_REASONS, 'Choose a reason.') }),
  z.object({}),
);

const moderatedReviewSchema = publicReviewSchema.extend({ wineTitle: z.string() });
export type ModeratedReview = z.infer<typeof moderatedReviewSchema>;

/** The open reports of one target. Exactly one of `review` and `replyText` is set. */
const reportedItemSchema = reportTargetSchema.extend({
  id: z.string(),
  reportCount: z.int(),
  reasons: z.array(z.enum(REPORT_REASONS)),
  review: moderatedReviewSchema.nullable(),
  replyText: z.string().nullable(),
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

/** The targets of the latest open reports, newest first. */
export const listReportsContract = defineContract(
  'listReports',
  z.object({}),
  z.object({ items: z.array(reportedItemSchema) }),
);

export const dismissReportsContract = defineContract(
  'dismissReports',
  reportTargetSchema,
  z.object({}),
);

export const listHiddenReviewsContract = defineContract(
  'listHiddenReviews',
  z.object({ cursor: reviewCursorSchema.nullish() }),
  z.object({ items: z.array(moderatedReviewSchema), nextCursor: reviewCursorSchema.nullable() }),
);

/** Also closes the review's reports. */
export const setReviewHiddenContract = defineContract(
  'setReviewHidden',
  z.object({ reviewId: idSchema, hidden: z.boolean() }),
  z.object({}),
);

function createCountSchema(max: number) {
  const message = `Enter a whole number from 1 to ${max.toLocaleString('en-US')}.`;
  return z.int(message).min(1, message).max(max, message);
}

export const perkInputSchema = z.object({
  title: createTextSchema(1, 60),
  description: createTextSchema(0, 300),
  cost: createCountSchema(100_000),
  limitPerMember: createCountSchema(100),
  active: z.boolean(),
});

const MAX_CODES_PER_REQUEST = 400;
const MAX_CODE_LENGTH = 64;

export const partnerCodesSchema = z
  .array(z.string().trim().min(1, 'A code can’t be empty.'))
  .max(MAX_CODES_PER_REQUEST, `Add at most ${MAX_CODES_PER_REQUEST} codes at a time.`)
  .refine(
    codes => codes.every(code => code.length <= MAX_CODE_LENGTH),
    `A code can have at most ${MAX_CODE_LENGTH} characters. Put each on its own line.`,
  );

/** Splits pasted `text` at line breaks, tabs, commas and semicolons. Spaces can be part of a code. */
export function splitPartnerCodes(text: string): string[] {
  return text
    .split(/[\r\n\t,;]/)
    .map(code => code.trim().replace(/^"(.*)"$/, '$1'))
    .filter(Boolean);
}

export const listAllPerksContract = defineContract(
  'listAllPerks',
  z.object({}),
  z.object({ perks: z.array(perkSchema) }),
);

/** Edits the perk `perkId`, or creates it as a partner perk. Codes added before are skipped. */
export const savePerkContract = defineContract(
  'savePerk',
  perkInputSchema.extend({ perkId: idSchema, codes: partnerCodesSchema }),
  z.object({ perk: perkSchema, addedCodeCount: z.int(), duplicateCodeCount: z.int() }),
);
export type SavePerkRequest = z.infer<typeof savePerkContract.request>;

export const setModeratorRoleContract = defineContract(
  'setModeratorRole',
  z.object({ email: emailSchema, isModerator: z.boolean() }),
  z.object({ displayName: z.string() }),
);
