import { randomUUID } from 'node:crypto';
import {
  buildImportRequest,
  buildPerkRequest,
  createCodeSelection,
  createListScan,
  REVIEW_INPUT,
} from '../../functions/accessMatrixRecords';
import { callFunction } from '../../support/callFunction';
import { ERROR_REPORT } from '../../support/errorReport';
import { createEmailAddress, type Member } from '../../support/members';
import { BOLD_RED_PALATE } from '../../support/palates';
import { renderBarcode } from '../../support/renderBarcode';
import type { Scenario } from '../scenario';

/** Returns a valid request of `sender` for each callable that has request fields. */
export async function createValidRequests(
  { wines, labelImage, listImage }: Scenario,
  sender: Member,
): Promise<Record<string, object>> {
  const [{ id: wineId, barcode }] = wines;
  const { review } = await callFunction('postReview', { ...REVIEW_INPUT, wineId }, sender);
  const { listScanId } = await createListScan({ owner: sender });
  const codeSelection = await createCodeSelection({ moderator: sender });
  const reviewId = review.id;
  const email = createEmailAddress();
  const reviewCursor = { createdAt: review.createdAt, id: reviewId };
  const reportTarget = { kind: 'review', targetId: reviewId };
  const filters = { type: 'red', country: 'France', tierRating: { tier: 'expert', minAverage: 3 } };
  return {
    requestEmailCode: { email },
    verifyEmailCode: { email, code: '123456' },
    completeSignUp: { displayName: 'Sam', isOfLegalAge: true },
    setDisplayName: { displayName: 'Sam' },
    deleteAccount: { deletesReviews: true },
    getDeletionStatus: { userId: sender.uid },
    logClientError: ERROR_REPORT,
    searchCatalog: { text: 'malbec', filters, cursor: null },
    searchWineries: { text: 'heron', cursor: null },
    getDiscoverFeed: {
      palate: BOLD_RED_PALATE,
      budgetUsd: 15,
      opinions: [{ wineId, rating: 1, hasStars: true, dislikeReason: 'sour' }],
    },
    getDinnerWines: { palate: BOLD_RED_PALATE, meal: 'steak' },
    getSimilarWines: { wineId },
    getWines: { wineIds: [wineId] },
    recognizeLabel: { image: labelImage },
    recognizeBarcode: { image: (await renderBarcode('2000000000015')).toString('base64') },
    lookUpBarcode: { barcode },
    rememberBarcode: { barcode, wineId },
    parseWineList: { images: [listImage] },
    setListMeal: { listScanId, meal: 'steak' },
    correctListEntry: { listScanId, entryIndex: 0, wineId },
    renameListScan: { listScanId, name: 'Trattoria' },
    deleteListScan: { listScanId: randomUUID() },
    sommelierChat: { text: 'Pick a red', questionId: null, wineId },
    stopReply: { attemptId: randomUUID() },
    forgetFacts: { facts: ['Loves smoky reds'] },
    listReviews: {
      wineId,
      tier: 'expert',
      order: 'highest',
      cursor: { ...reviewCursor, stars: 4 },
    },
    getOwnReview: { wineId },
    postReview: { ...REVIEW_INPUT, wineId: wines[1].id },
    editReview: { ...REVIEW_INPUT, reviewId },
    deleteReview: { reviewId: randomUUID() },
    blockAuthor: { reviewId },
    unblockAuthor: { blockId: randomUUID() },
    reportContent: { ...reportTarget, reason: 'spam' },
    dismissReports: reportTarget,
    listHiddenReviews: { cursor: reviewCursor },
    setReviewHidden: { reviewId, hidden: false },
    listReports: { cursor: reviewCursor },
    listSuspendedMembers: { cursor: reviewCursor },
    listModerationLog: { cursor: reviewCursor },
    suspendAuthor: { reviewId },
    reinstateMember: { memberId: sender.uid },
    listPartnerCodes: { perkId: codeSelection.perkId, cursor: 'A' },
    removePartnerCodes: codeSelection,
    movePartnerCodes: codeSelection,
    savePerk: buildPerkRequest(),
    setModeratorRole: { email, isModerator: false },
    awardTokens: { kind: 'scan', refId: randomUUID(), wineId },
    redeemPerk: { perkId: 'palate_report', requestId: randomUUID(), expectedCost: 30 },
    replaceTastingFlight: { axis: 'tannin' },
    getTastingFlight: { axis: 'tannin' },
    previewImport: buildImportRequest(),
    commitImport: buildImportRequest(),
    undoImport: { importId: randomUUID() },
    exportCsvPage: { kind: 'cellar', cursor: null },
    exportAccountPage: { cursor: { collectionIndex: 0, documentId: randomUUID() } },
  };
}
