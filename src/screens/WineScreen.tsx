import { EmptyState } from '../components/common/EmptyState';
import { Column, Row } from '../components/common/Layout';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { SkeletonBlock, SkeletonGroup } from '../components/common/Skeleton';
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

export function WineScreen({ navigation, route }: ScreenProps<'Wine'>) {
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
              hint="It may have been removed, or the link is mistyped."
              actions={[{ label: 'Search wines', onPress: () => navigation.replace('Search') }]}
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
      footer={<WineActions wineId={wine.id} vintage={vintage} />}
    >
      <WineTabs key={wine.id} wine={wine} scanId={scanId} />
    </Screen>
  );
}
