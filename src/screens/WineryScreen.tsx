import { formatCount } from '@corklight/core/text';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { HeroCard } from '../components/common/HeroCard';
import { Column } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { useCatalogSearch, useWinery } from '../hooks/useCatalog';
import type { ScreenProps } from '../navigation/routes';
import { joinDetails } from '../utils/joinDetails';

export function WineryScreen({ route }: ScreenProps<'Winery'>) {
  const { wineryId } = route.params;
  const wineryQuery = useWinery(wineryId);
  const wines = useCatalogSearch('', { wineryId });
  const winery = wineryQuery.data;
  if (!winery) {
    return (
      <Screen title="Winery">
        <QueryView query={wineryQuery}>
          {() => (
            <EmptyState
              scene="search"
              title="Winery not found"
              hint="It isn’t in the catalog. Try a search instead."
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen title="Winery" isScrollable={false}>
      <QueryList
        query={wines}
        header={
          <Column gap="lg">
            <HeroCard>
              <AppText role="heading" variant="title">
                {winery.name}
              </AppText>
              <AppText variant="label">{joinDetails(winery.region, winery.country)}</AppText>
            </HeroCard>
            <AppText>{winery.description}</AppText>
            <AppText role="heading" variant="heading">
              {wines.totalCount ? formatCount(wines.totalCount, 'wine') : 'Wines'}
            </AppText>
          </Column>
        }
        renderItem={wine => <WineLinkRow wine={wine} />}
        emptyState={
          <EmptyState
            icon="wine"
            title="No wines yet"
            hint="The catalog has none from this winery."
          />
        }
      />
    </Screen>
  );
}
