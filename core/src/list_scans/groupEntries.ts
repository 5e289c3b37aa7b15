import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { compareByRating } from '../ratings';
import { isSuitable, suitsSomeDish, type AssessedEntry } from './assessEntries';

const HIGHLIGHTED_ENTRY_COUNT = 5;

/**
 * `someDishes` suits the member and a part of the meal. `ungraded` has a style but no verdict or meal
 * to judge it by. `unknown` has no style.
 */
const UNMATCHED_GROUP_KINDS = [
  'high',
  'medium',
  'someDishes',
  'low',
  'ungraded',
  'unknown',
] as const;
export type EntryGroupKind =
  'topScores' | 'lowerScores' | 'unscored' | (typeof UNMATCHED_GROUP_KINDS)[number];

export interface EntryGroup {
  kind: EntryGroupKind;
  entries: AssessedEntry[];
}

function compareMatchedEntries(first: AssessedEntry, second: AssessedEntry): number {
  const getSortValue = ({ score, advice }: AssessedEntry) => score ?? advice?.mealFit?.fit ?? 0;
  const [firstWine, secondWine] = [first.entry.wine, second.entry.wine];
  return (
    getSortValue(second) - getSortValue(first) ||
    (firstWine && secondWine ? compareByRating(firstWine, secondWine) : 0)
  );
}

/** The lower of the verdict's grade and the meal's. */
function getUnmatchedGroupKind({ advice }: AssessedEntry): EntryGroupKind {
  if (!advice) {
    return 'unknown';
  }
  if (!isSuitable(advice)) {
    return suitsSomeDish(advice) ? 'someDishes' : 'low';
  }
  const grades = [advice.verdict, advice.mealFit].flatMap(judgment => judgment?.grade ?? []);
  if (grades.length === 0) {
    return 'ungraded';
  }
  return grades.includes('medium') ? 'medium' : 'high';
}

/** Catalog matches by score, the top five apart, and then the unmatched entries, best first. */
export function groupEntries(assessedEntries: readonly AssessedEntry[]): EntryGroup[] {
  const [matched, unmatched] = partition(assessedEntries, ({ entry }) => entry.wine);
  matched.sort(compareMatchedEntries);
  const [scored, unscored] = partition(matched, ({ score }) => score !== null);
  const unmatchedByKind = groupBy(
    sortBy(unmatched, ({ advice }) => -(advice?.rankScore ?? 0)),
    getUnmatchedGroupKind,
  );
  const groups: EntryGroup[] = [
    { kind: 'topScores', entries: scored.slice(0, HIGHLIGHTED_ENTRY_COUNT) },
    { kind: 'lowerScores', entries: scored.slice(HIGHLIGHTED_ENTRY_COUNT) },
    { kind: 'unscored', entries: unscored },
    ...UNMATCHED_GROUP_KINDS.map(kind => ({ kind, entries: unmatchedByKind[kind] ?? [] })),
  ];
  return groups.filter(({ entries }) => entries.length > 0);
}
