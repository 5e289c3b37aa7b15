import { assessEntries, type AssessedEntry } from '@corklight/core/list_scans/assessEntries';
import { NO_LIST_FILTERS, passesListFilters } from '@corklight/core/list_scans/filterEntries';
import { groupEntries, type EntryGroup } from '@corklight/core/list_scans/groupEntries';
import type { ListScan } from '@corklight/core/list_scans/listScan';
import { recommendOrder } from '@corklight/core/list_scans/recommendOrder';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useReplica } from '../../hooks/useCellar';
import { useListMeal } from '../../hooks/useListScans';
import { useMemberModel } from '../../hooks/useVerdict';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { QueryList } from '../common/QueryList';
import { toLoadedQuery } from '../common/QueryView';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';
import { GroupHeading } from './GroupHeading';
import { ListFilterBar } from './ListFilterBar';
import { MealCard } from './MealCard';
import { OrderSection } from './OrderSection';
import { PageNotice } from './PageNotice';

interface EntryRow {
  id: string;
  assessedEntry: AssessedEntry;
  group: EntryGroup;
}

function listRows(assessedEntries: AssessedEntry[]): EntryRow[] {
  return groupEntries(assessedEntries).flatMap(group =>
    group.entries.map(assessedEntry => ({
      id: String(assessedEntry.entryIndex),
      assessedEntry,
      group,
    })),
  );
}

function describeCount(visibleCount: number, totalCount: number): string {
  const total = formatCount(totalCount, 'wine');
  return visibleCount === totalCount ? `${total} on this list` : `${visibleCount} of ${total}`;
}

function QuizRow() {
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="sparkles-outline"
        label="Take the quiz"
        detail="This list isn’t ranked for your taste yet"
        onPress={() => navigation.navigate('Quiz')}
      />
    </MenuGroup>
  );
}

export function RankedList({ savedList }: { savedList: ListScan }) {
  const model = useMemberModel();
  const privateWines = useReplica(state => state.contents.tables.privateWines);
  const { listScan, saveMeal } = useListMeal(savedList);
  const { id: listScanId, currency } = listScan;
  const [filters, setFilters] = useState(NO_LIST_FILTERS);
  const [openEntryIndex, setOpenEntryIndex] = useState<number | null>(null);

  const assessedEntries = useMemo(
    () => assessEntries(listScan, model, privateWines),
    [listScan, model, privateWines],
  );
  const order = useMemo(
    () => recommendOrder(assessedEntries, { model, filters, currency }),
    [assessedEntries, model, filters, currency],
  );
  const rows = useMemo(
    () => listRows(assessedEntries.filter(({ entry }) => passesListFilters(entry, filters))),
    [assessedEntries, filters],
  );
  const openEntry = assessedEntries.find(({ entryIndex }) => entryIndex === openEntryIndex);
  const isMealRated = assessedEntries.some(({ advice }) => advice?.mealFit);

  const header = (
    <Column gap="sm">
      {listScan.pageStatuses.map(
        (status, pageIndex) =>
          status !== 'read' && (
            <PageNotice key={pageIndex} page={{ listScanId, pageIndex }} status={status} />
          ),
      )}
      {!model.palate && <QuizRow />}
      <MealCard meal={listScan.meal} isRated={isMealRated} saveMeal={saveMeal} />
      <ListFilterBar listScan={listScan} filters={filters} onChange={setFilters} />
      <AppText variant="small">{describeCount(rows.length, assessedEntries.length)}</AppText>
      {order && <OrderSection order={order} currency={currency} onOpenEntry={setOpenEntryIndex} />}
    </Column>
  );
  return (
    <>
      <QueryList
        query={toLoadedQuery(rows)}
        header={header}
        renderItem={({ assessedEntry, group }) => (
          <>
            {assessedEntry === group.entries[0] && (
              <GroupHeading group={group} hasMeal={isMealRated} />
            )}
            <EntryCard
              assessedEntry={assessedEntry}
              currency={currency}
              isHighlighted={group.kind === 'topScores'}
              onPress={() => setOpenEntryIndex(assessedEntry.entryIndex)}
            />
          </>
        )}
        emptyState={
          <EmptyState
            scene="search"
            title="No wines pass these filters"
            hint="Raise the budget, or try another color."
            actions={[{ label: 'Clear filters', onPress: () => setFilters(NO_LIST_FILTERS) }]}
          />
        }
      />
      {openEntry && (
        <EntrySheet
          listScan={listScan}
          assessedEntry={openEntry}
          onClose={() => setOpenEntryIndex(null)}
        />
      )}
    </>
  );
}
