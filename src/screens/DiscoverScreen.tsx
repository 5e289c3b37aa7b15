import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../components/common/IconButton';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { SearchButton } from '../components/common/SearchField';
import { DiscoverFeed, DiscoverFeedSkeleton } from '../components/discover/DiscoverFeed';
import { DiscoverHero } from '../components/discover/DiscoverHero';
import { ShortcutTiles } from '../components/discover/ShortcutTiles';
import { SEARCH_LABEL } from '../components/search/searchText';
import { useDiscoverFeed } from '../hooks/useAdvice';

export function DiscoverScreen() {
  const navigation = useNavigation();
  const feedQuery = useDiscoverFeed();
  return (
    <Screen
      kind="tab"
      title="Corklight"
      action={
        <IconButton
          label="Favorites"
          icon="heart-outline"
          onPress={() => navigation.navigate('Favorites')}
        />
      }
    >
      <SearchButton label={SEARCH_LABEL} onPress={() => navigation.navigate('Search')} />
      <DiscoverHero />
      <QueryView query={feedQuery} skeleton={<DiscoverFeedSkeleton />}>
        {feed => <DiscoverFeed {...feed} />}
      </QueryView>
      <ShortcutTiles />
    </Screen>
  );
}
