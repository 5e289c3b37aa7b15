import { z } from 'zod';
import { defineContract } from './callable';
import { idSchema, timestampSchema } from './primitives';
import { ratingsSchema } from './ratings';
import { createTextSchema } from './text';
import { tierSchema } from './tiers';
import { countVisibleCharacters, removeInvisibleCharacters } from './visibleText';

const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;
export const DAILY_REVIEW_LIMIT = 30;

export const REVIEW_ORDERS = ['newest', 'highest', 'lowest'] as const;
export type ReviewOrder = (typeof REVIEW_ORDERS)[number];

const STARS_MESSAGE = 'Choose from 1 to 5 stars.';

export const reviewInputSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: z
    .string()
    .overwrite(removeInvisibleCharacters)
    .pipe(createTextSchema(MIN_REVIEW_LENGTH, MAX_REVIEW_LENGTH))
    .refine(
      text => countVisibleCharacters(text) >= MIN_REVIEW_LENGTH,
      `Use at least ${MIN_REVIEW_LENGTH} characters.`,
    ),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

/** A `reviews/{id}` document. */
export const reviewSchema = z.object({
  id: idSchema,
  /** Null once the author's account is deleted. */
  userId: idSchema.nullable(),
  wineId: idSchema,
  /** The author's tier when the review was posted. */
  authorTier: tierSchema,
  stars: z.int(),
  text: z.string(),
  hidden: z.boolean(),
  /** Whether reinstating the author makes the review visible again. */
  isHiddenBySuspension: z.boolean().default(false),
  /** Whether the review was rewritten while hidden, and is in the moderators' queue. */
  isAwaitingApproval: z.boolean().default(false),
  /** Whether the author had reviewed this wine before. A repost earns no tokens. */
  isRepost: z.boolean().default(false),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable().default(null),
});
export type Review = z.infer<typeof reviewSchema>;

/** A review as clients receive it, without the author's id. */
export const publicReviewSchema = reviewSchema
  .omit({ userId: true, isRepost: true })
  .extend({ authorName: z.string().nullable(), isOwn: z.boolean() });
export type PublicReview = z.infer<typeof publicReviewSchema>;

export const timeCursorSchema = z.object({
  createdAt: z.int().min(0).max(Date.UTC(9999, 0)),
  id: idSchema,
});
export type TimeCursor = z.infer<typeof timeCursorSchema>;

/** `stars` applies only to the orders by rating. */
const reviewCursorSchema = timeCursorSchema.extend({ stars: z.int().default(0) });
export type ReviewCursor = z.infer<typeof reviewCursorSchema>;

/** Visible reviews, without those of blocked authors. The caller's own comes first, even if hidden. */
export const listReviewsContract = defineContract(
  'listReviews',
  z.object({
    wineId: idSchema,
    tier: tierSchema.nullish(),
    order: z.enum(REVIEW_ORDERS).default('newest'),
    cursor: reviewCursorSchema.nullish(),
  }),
  z.object({
    items: z.array(publicReviewSchema),
    nextCursor: reviewCursorSchema.nullable(),
    /** First page only: the wine's averages, read together with the list. */
    ratings: ratingsSchema.nullable().default(null),
    /** First page only: the reviews that are in the average but omitted because of a block. */
    blockedCount: z.int().default(0),
  }),
);
export type ReviewPageRequest = z.infer<typeof listReviewsContract.request>;
export type ReviewPage = z.infer<typeof listReviewsContract.response>;

export const getOwnReviewContract = defineContract(
  'getOwnReview',
  z.object({ wineId: idSchema }),
  z.object({ review: reviewSchema.nullable(), canEarnTokens: z.boolean() }),
);
export type OwnReviewState = z.infer<typeof getOwnReviewContract.response>;

/** Fails with `already-exists` for a second review of a wine. An identical retry succeeds. */
export const postReviewContract = defineContract(
  'postReview',
  reviewInputSchema.extend({ wineId: idSchema }),
  z.object({ review: reviewSchema }),
);

export const editReviewContract = defineContract(
  'editReview',
  reviewInputSchema.extend({ reviewId: idSchema }),
  z.object({ review: reviewSchema }),
);

export const deleteReviewContract = defineContract(
  'deleteReview',
  z.object({ reviewId: idSchema }),
  z.object({}),
);

export const blockAuthorContract = defineContract(
  'blockAuthor',
  z.object({ reviewId: idSchema }),
  z.object({}),
);

export const unblockAuthorContract = defineContract(
  'unblockAuthor',
  z.object({ blockId: idSchema }),
  z.object({}),
);

const blockedAuthorSchema = z.object({ id: idSchema, authorName: z.string() });
export type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;

/** Each `id` identifies the block, not the author. */
export const listBlockedAuthorsContract = defineContract(
  'listBlockedAuthors',
  z.object({}),
  z.object({ blocks: z.array(blockedAuthorSchema) }),
);
