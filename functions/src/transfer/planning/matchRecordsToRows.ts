import { FUNCTION_WORDS, TRADE_WORDS } from '@corklight/core/names/genericWords';
import { MAX_WINE_NAME_LENGTH } from '@corklight/core/privateWine';
import { tokenizeText } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { appendToGroup } from '../../../../server_core/appendToGroup';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import type { StoredRecord } from './memberRecords';
import type { Draft } from './pairDrafts';
import type { AnyFields } from './recordChange';
import { getStockKey } from './relocateBottles';
import type { WineResolver } from './wineResolver';

export interface MatchOptions extends Pick<WineResolver, 'getWine'> {
  /** The earlier imports of the same rows. */
  sameFileImportIds: Set<string | undefined>;
}

export type RecordFields = AnyFields & { wineId: string };

/** A record that differs from a row in one of these is another purchase or tasting. */
const DISTINGUISHING_KEYS = ['vintage', 'sizeMl', 'price', 'purchaseDate', 'tastedOn'];
const COMPARED_KEYS = [...DISTINGUISHING_KEYS, 'quantity', 'location', 'rating'];
/** Keeps the search linear when thousands of rows share all words of a title. */
const MAX_COMPARED_DRAFTS = 200;

function listWords(text: string): string[] {
  return uniq(tokenizeText(text)).filter(
    word => !FUNCTION_WORDS.has(word) && !TRADE_WORDS.has(word),
  );
}

function listRowWords({ rows: [row], wine }: Draft<RecordFields>): string[] {
  const cells = row.cells?.filter(cell => cell.length <= MAX_WINE_NAME_LENGTH) ?? [];
  return listWords([formatWineTitle(wine), formatWineTitle(row.wine), ...cells].join(' '));
}

/** Equal stock keys are excluded, since `relocateBottles` asks about those. */
function canBeSameRow(first: Partial<RecordFields>, second: Partial<RecordFields>): boolean {
  return (
    DISTINGUISHING_KEYS.every(key => !first[key] || !second[key] || first[key] === second[key]) &&
    (first.wineId !== second.wineId || getStockKey(first) !== getStockKey(second))
  );
}

/** An earlier reading took its title from other cells of the row, or added words to the same title. */
export function matchRecordsToRows<Fields extends RecordFields>(
  records: StoredRecord<Fields>[],
  drafts: Draft<Fields>[],
  { sameFileImportIds, getWine }: MatchOptions,
): Map<Draft<Fields>, StoredRecord<Fields>> {
  const listWineWords = memoizeByKey((wineId: string) => {
    const wine = getWine(wineId);
    return wine ? listWords(formatWineTitle(wine)) : [];
  });
  const listTitleWords = (record: StoredRecord<Fields>) =>
    listWineWords(record.importedFields?.wineId ?? '');
  const titleWords = new Set(records.flatMap(listTitleWords));
  const getRowWords = memoizeByKey((draft: Draft<Fields>) =>
    listRowWords(draft).filter(word => titleWords.has(word)),
  );
  const getFileTitleWords = memoizeByKey((draft: Draft<Fields>) =>
    listWords(formatWineTitle(draft.rows[0].wine)),
  );
  const draftsByWord = new Map<string, Draft<Fields>[]>();
  for (const draft of titleWords.size > 0 ? drafts.toReversed() : []) {
    getRowWords(draft).forEach(word => appendToGroup(draftsByWord, word, draft));
  }
  const recordsByDraft = new Map<Draft<Fields>, StoredRecord<Fields>>();

  function listUnmatchedDrafts(words: string[]): Draft<Fields>[] {
    const groups = words.map(word => draftsByWord.get(word));
    const smallestGroup = minBy(groups, 'length') ?? [];
    smallestGroup.length = smallestGroup.findLastIndex(draft => !recordsByDraft.has(draft)) + 1;
    return smallestGroup.slice(-MAX_COMPARED_DRAFTS).filter(draft => !recordsByDraft.has(draft));
  }

  // A longer title fits fewer rows, so it chooses first.
  for (const record of sortBy(records, 'isDeleted', item => -listTitleWords(item).length)) {
    const words = listTitleWords(record);
    const fields: Partial<RecordFields> = record.importedFields ?? {};
    const countSharedWords = (draft: Draft<Fields>) =>
      sumBy(words, word => Number(getRowWords(draft).includes(word)));
    const countSharedValues = ({ statedFields }: Draft<Fields>) =>
      sumBy(COMPARED_KEYS, key => Number(statedFields[key] === fields[key]));
    const hasRelatedTitle = (draft: Draft<Fields>) =>
      countSharedWords(draft) === words.length ||
      getFileTitleWords(draft).every(word => words.includes(word));
    const candidates = listUnmatchedDrafts(words).filter(
      draft =>
        sameFileImportIds.has(record.importId) ||
        (canBeSameRow(draft.statedFields, fields) && hasRelatedTitle(draft)),
    );
    const match = maxBy(candidates, draft => countSharedWords(draft) + countSharedValues(draft));
    if (match) {
      recordsByDraft.set(match, record);
    }
  }
  return recordsByDraft;
}
