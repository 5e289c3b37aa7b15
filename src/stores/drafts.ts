import { draftsFormat, type Draft } from './formats/drafts';
import { createMemberStore } from './persistence';

const MAX_DRAFT_COUNT = 50;

export type DraftKey = Pick<Draft, 'kind' | 'wineId' | 'recordId'>;

/** The member's unfinished forms, most recently changed first. */
export const getDraftStore = createMemberStore(draftsFormat, { drafts: [] });

function hasKey(draft: Draft, { kind, wineId, recordId }: DraftKey): boolean {
  return draft.kind === kind && draft.wineId === wineId && draft.recordId === recordId;
}

export function findDraft(userId: string, key: DraftKey): Draft | undefined {
  return getDraftStore(userId)
    .getState()
    .drafts.find(draft => hasKey(draft, key));
}

export function saveDraft(userId: string, draft: Draft): void {
  getDraftStore(userId).setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(other => !hasKey(other, draft))].slice(0, MAX_DRAFT_COUNT),
  }));
}

export function removeDraft(userId: string, key: DraftKey): void {
  getDraftStore(userId).setState(({ drafts }) => ({
    drafts: drafts.filter(draft => !hasKey(draft, key)),
  }));
}
