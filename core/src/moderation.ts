import { z } from 'zod';
import { emailSchema, userSchema } from './account';
import { defineContract } from './callable';
import { partnerCodesSchema } from './partnerCodes';
import { idSchema, timestampSchema } from './primitives';
import { publicReviewSchema, timeCursorSchema } from './reviews';
import { perkSchema } from './rewards';
import { createTextSchema } from './text';

export const REPORT_REASONS = ['offensive', 'spam', 'unsafe', 'misleading', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The server files a `rewritten` report when an author changes a hidden review. */
export const queueReasonSchema = z.enum([...REPORT_REASONS, 'rewritten']);
export type QueueReason = z.infer<typeof queueReasonSchema>;

export const REPORT_REASON_LABELS: Record<QueueReason, string> = {
  offensive: 'Offensive or hateful',
  spam: 'Spam or advertising',
  unsafe: 'Encourages unsafe drinking',
  misleading: 'False or misleading',
  other: 'Something else',
  rewritten: 'Rewritten after it was hidden',
};

const pageRequestSchema = z.object({ cursor: timeCursorSchema.nullish() });

function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: timeCursorSchema.nullable() });
}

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

const moderatedReviewSchema = publicReviewSchema.extend({
  wineTitle: z.string(),
  isAuthorSuspended: z.boolean().default(false),
});
export type ModeratedReview = z.infer<typeof moderatedReviewSchema>;

/** The open reports of one target. Exactly one of `review` and `replyText` is set. */
const reportedItemSchema = reportTargetSchema.extend({
  id: z.string(),
  reportCount: z.int(),
  reasons: z.array(queueReasonSchema),
  review: moderatedReviewSchema.nullable(),
  replyText: z.string().nullable(),
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

/** The reported targets, in the order of their first open report. */
export const listReportsContract = defineContract(
  'listReports',
  pageRequestSchema,
  createPageSchema(reportedItemSchema),
);

export const dismissReportsContract = defineContract(
  'dismissReports',
  reportTargetSchema,
  z.object({}),
);

export const listHiddenReviewsContract = defineContract(
  'listHiddenReviews',
  pageRequestSchema,
  createPageSchema(moderatedReviewSchema),
);

/** Also closes the review's reports. */
export const setReviewHiddenContract = defineContract(
  'setReviewHidden',
  z.object({ reviewId: idSchema, hidden: z.boolean() }),
  z.object({}),
);

/** Suspends the author of the review, and hides all of their reviews. */
export const suspendAuthorContract = defineContract(
  'suspendAuthor',
  z.object({ reviewId: idSchema }),
  z.object({}),
);

/** Ends a suspension, and restores the reviews that were hidden only because of it. */
export const reinstateMemberContract = defineContract(
  'reinstateMember',
  z.object({ memberId: idSchema }),
  z.object({}),
);

export const suspendedMemberSchema = userSchema.pick({
  id: true,
  displayName: true,
  createdAt: true,
});
export type SuspendedMember = z.infer<typeof suspendedMemberSchema>;

export const listSuspendedMembersContract = defineContract(
  'listSuspendedMembers',
  pageRequestSchema,
  createPageSchema(suspendedMemberSchema),
);

export const logEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    'hideReview',
    'unhideReview',
    'dismissReports',
    'suspendMember',
    'reinstateMember',
    'savePerk',
    'removeCodes',
    'moveCodes',
    'grantRole',
    'revokeRole',
  ]),
  /** Null for the operator's command, and once the account is deleted. */
  moderatorName: z.string().nullable(),
  /** The member that the action concerns, while they have an account. */
  memberName: z.string().nullable(),
  /** The wine or perk that the action concerns. */
  subject: z.string(),
  createdAt: timestampSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** Every moderator's actions, newest first. */
export const listModerationLogContract = defineContract(
  'listModerationLog',
  pageRequestSchema,
  createPageSchema(logEntrySchema),
);

function createCountSchema(max: number) {
  const error = () => `Enter a whole number from 1 to ${max.toLocaleString('en-US')}.`;
  return z.int({ error }).min(1, { error }).max(max, { error });
}

export const perkInputSchema = z.object({
  title: createTextSchema(1, 60),
  description: createTextSchema(0, 300),
  cost: createCountSchema(100_000),
  limitPerMember: createCountSchema(100),
  active: z.boolean(),
});
export type PerkInput = z.infer<typeof perkInputSchema>;

export const listAllPerksContract = defineContract(
  'listAllPerks',
  z.object({}),
  z.object({ perks: z.array(perkSchema) }),
);

/** Edits the perk `perkId`, or creates it as a partner perk. Codes added before are skipped. */
export const savePerkContract = defineContract(
  'savePerk',
  perkInputSchema.extend({
    perkId: idSchema,
    codes: partnerCodesSchema,
    /** The values that the editor loaded. Only the fields that differ from them are saved. */
    original: perkInputSchema.nullish(),
    /** Without it, changing a field that another moderator also changed is a `failed-precondition`. */
    overwritesConflicts: z.boolean().nullish(),
  }),
  z.object({ perk: perkSchema, addedCodeCount: z.int(), duplicateCodeCount: z.int() }),
);
export type SavePerkRequest = z.infer<typeof savePerkContract.request>;

/** The unused codes of a perk, in alphabetical order. The cursor is the last code of a page. */
export const listPartnerCodesContract = defineContract(
  'listPartnerCodes',
  z.object({ perkId: idSchema, cursor: z.string().max(200).nullish() }),
  z.object({
    items: z.array(z.object({ id: idSchema, code: z.string() })),
    nextCursor: z.string().nullable(),
  }),
);

const codeSelectionSchema = z.object({ perkId: idSchema, codes: partnerCodesSchema.min(1) });
export type CodeSelection = z.infer<typeof codeSelectionSchema>;

/** `codeCount` omits the codes that were redeemed or withdrawn in the meantime. */
const codeCountSchema = z.object({ codeCount: z.int() });

export const removePartnerCodesContract = defineContract(
  'removePartnerCodes',
  codeSelectionSchema,
  codeCountSchema,
);

export const movePartnerCodesContract = defineContract(
  'movePartnerCodes',
  codeSelectionSchema.extend({ targetPerkId: idSchema }),
  codeCountSchema,
);

export const setModeratorRoleContract = defineContract(
  'setModeratorRole',
  z.object({ email: emailSchema, isModerator: z.boolean() }),
  z.object({ displayName: z.string() }),
);
