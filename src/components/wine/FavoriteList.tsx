import type { WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFavoriteIds } from '../../hooks/useFavorites';
import { useWineSummaries } from '../../hooks/useWines';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/Screen';

interface FavoriteListProps {
  renderWine(wine: WineSummary): ReactElement;
  header?: ReactElement | null;
}

function NoFavorites() {
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="favorites"
      title="No favorites yet"
      hint="Tap the heart on a wine you love to keep it here."
      actions={[{ label: 'Browse the catalog', onPress: () => navigation.navigate('Search') }]}
    />
  );
}

function FavoriteWines({ wineIds, renderWine, header }: FavoriteListProps & { wineIds: string[] }) {
  return (
    <QueryList
      query={useWineSummaries(wineIds)}
      header={header}
      renderItem={renderWine}
      hasDividers
      emptyState={<NoFavorites />}
    />
  );
}

/** The member's favorites. It fills a Screen that is not scrollable. */
export function FavoriteList(props: FavoriteListProps) {
  const idQuery = useFavoriteIds();
  if (idQuery.data?.length) {
    return <FavoriteWines {...props} wineIds={idQuery.data} />;
  }
  return (
    <ScrollContent>
      {props.header}
      <QueryView query={idQuery}>{() => <NoFavorites />}</QueryView>
    </ScrollContent>
  );
}
