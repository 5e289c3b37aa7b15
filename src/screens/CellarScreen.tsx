import { EMPTY_CELLAR_FILTER, type CellarFilter } from '@corklight/core/cellar/cellarItems';
import { useFocusEffect, useNavigation, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MemberGate } from '../components/account/MemberGate';
import { BOTTLE_TILE_HEIGHT } from '../components/cellar/BottleTile';
import { CellarGrid } from '../components/cellar/CellarGrid';
import { RecordSkeleton } from '../components/cellar/RecordSkeleton';
import { RefusalList } from '../components/cellar/RefusalList';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Column, Row } from '../components/common/Layout';
import { QueryView } from '../components/common/QueryView';
import { Screen, ScrollContent, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { useCellarItems, useCollections } from '../hooks/useCellar';
import type { CellarTabParams } from '../navigation/params/cellarParams';
import type { TabParams } from '../navigation/routes';
import { requestCellarPull } from '../stores/cellar/cellarStore';

function EmptyCellar({ onAddBottle }: { onAddBottle(): void }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="cellar"
      title="Your cellar is empty"
      hint="Keep track of the bottles you have at home, even with no signal."
      actions={[
        { label: 'Find a wine', onPress: onAddBottle },
        { label: 'Scan a label', onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }) },
        { label: 'Import from another app', onPress: () => navigation.navigate('Import') },
      ]}
    />
  );
}

function MemberCellar({ userId, params }: { userId: string; params: CellarTabParams }) {
  const navigation = useNavigation();
  const itemQuery = useCellarItems();
  const collections = useCollections(userId);
  const [filter, setFilter] = useState({ ...EMPTY_CELLAR_FILTER, ...params });
  useEffect(() => params && setFilter({ ...EMPTY_CELLAR_FILTER, ...params }), [params]);
  useFocusEffect(requestCellarPull);

  const updateFilter = (change: Partial<CellarFilter>) => setFilter({ ...filter, ...change });
  const collectionId = collections.find(({ id }) => id === filter.collectionId)?.id;
  if (filter.collectionId !== null && !collectionId) {
    // The selected collection was deleted.
    updateFilter({ collectionId: null });
  }
  const addBottle = () => navigation.navigate('WinePicker', { next: 'BottleForm', collectionId });

  return (
    <Screen
      kind="tab"
      title="Cellar"
      isScrollable={false}
      action={
        <Row gap="xs">
          <IconButton
            label="Cellar summary"
            icon="stats-chart-outline"
            size={20}
            onPress={() => navigation.navigate('CellarSummary')}
          />
          <IconButton
            label="Collections"
            icon="albums-outline"
            onPress={() => navigation.navigate('Collections')}
          />
          <IconButton label="Add a bottle" icon="add" variant="primary" onPress={addBottle} />
        </Row>
      }
    >
      {itemQuery.data?.length ? (
        <Column isFlexible gap="sm">
          <Toolbar>
            <SearchField
              label="Search your cellar"
              value={filter.text}
              onChangeText={text => updateFilter({ text })}
            />
          </Toolbar>
          <CellarGrid
            userId={userId}
            items={itemQuery.data}
            filter={filter}
            onChangeFilter={updateFilter}
            onAddBottle={addBottle}
          />
        </Column>
      ) : (
        <ScrollContent>
          <RefusalList screen="cellar" />
          <QueryView
            query={itemQuery}
            skeleton={
              <RecordSkeleton screen="cellar" gridColumnCount={2} tileHeight={BOTTLE_TILE_HEIGHT} />
            }
          >
            {() => <EmptyCellar onAddBottle={addBottle} />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}

export function CellarScreen({ route }: { route: RouteProp<TabParams, 'Cellar'> }) {
  return (
    <MemberGate kind="tab" title="Cellar" purpose="keep a cellar">
      {member => <MemberCellar userId={member.id} params={route.params} />}
    </MemberGate>
  );
}
