import { useNavigation } from '@react-navigation/native';
import { RetryNote } from '../components/advice/RetryNote';
import { IconButton } from '../components/common/IconButton';
import { Column } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { SearchButton } from '../components/common/SearchField';
import { Section } from '../components/common/Section';
import { DiscoverFeed, RailSkeleton, StylesToTry } from '../components/discover/DiscoverFeed';
import { DiscoverHero } from '../components/discover/DiscoverHero';
import { ExploreLinks } from '../components/discover/ExploreLinks';
import { Reminder } from '../components/discover/Reminder';
import { ShortcutTiles } from '../components/discover/ShortcutTiles';
import { RecentTastings } from '../components/profile/RecentTastings';
import { SEARCH_LABEL } from '../components/search/searchText';
import { useDiscoverFeed } from '../hooks/useAdvice';
import { usePalate } from '../hooks/usePalate';
import { useMember } from '../stores/account';

export function DiscoverScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const palate = usePalate();
  const { data: feed, error, refetch, isOutdated } = useDiscoverFeed();
  const placeholder = error ? (
    <Section title={palate ? 'Picks for you' : 'Collections'}>
      <RetryNote error={error} onRetry={refetch} />
    </Section>
  ) : (
    <RailSkeleton />
  );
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
      <Column gap="md">
        <SearchButton label={SEARCH_LABEL} onPress={() => navigation.navigate('Search')} />
        <DiscoverHero />
        {member && <Reminder userId={member.id} />}
        {member && <ShortcutTiles />}
      </Column>
      {feed ? (
        <DiscoverFeed feed={feed} picksPlaceholder={palate && isOutdated ? placeholder : null} />
      ) : (
        <>
          {placeholder}
          <StylesToTry />
        </>
      )}
      <RecentTastings />
      <ExploreLinks />
    </Screen>
  );
}
