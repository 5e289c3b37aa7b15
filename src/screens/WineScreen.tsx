import { EmptyState } from '../components/common/EmptyState';
import { Column, Row } from '../components/common/Layout';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { SkeletonBlock, SkeletonGroup } from '../components/common/Skeleton';
import { ComparisonPills } from '../components/scan/comparison/ComparisonPills';
import { FavoriteButton } from '../components/wine_detail/FavoriteButton';
import { WineActions } from '../components/wine_detail/WineActions';
import { WineTabs } from '../components/wine_detail/WineTabs';
import { useWineById } from '../hooks/useWines';
import type { ScreenProps } from '../navigation/routes';

const SKELETON = (
  <SkeletonGroup>
    <Row gap="lg">
      <SkeletonBlock width={120} height={160} />
      <Column isFlexible gap="md">
        <SkeletonBlock height={24} />
        <SkeletonBlock width="60%" height={18} />
      </Column>
    </Row>
    <SkeletonBlock height={80} />
    <SkeletonBlock height={160} />
  </SkeletonGroup>
);

export function WineScreen({ route }: ScreenProps<'Wine'>) {
  const { wineId, vintage, scanId } = route.params;
  const wineQuery = useWineById(wineId);
  const wine = wineQuery.data;
  if (!wine) {
    return (
      <Screen title="Wine">
        <QueryView query={wineQuery} skeleton={SKELETON}>
          {() => (
            <EmptyState
              scene="search"
              title="Wine not found"
              hint="It isn’t in the catalog. Try a search instead."
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title="Wine"
      isScrollable={false}
      action={<FavoriteButton wineId={wine.id} />}
      footer={
        <>
          {scanId && <ComparisonPills scanId={scanId} />}
          <WineActions wineId={wine.id} vintage={vintage} />
        </>
      }
    >
      <WineTabs key={wine.id} wine={wine} />
    </Screen>
  );
}
