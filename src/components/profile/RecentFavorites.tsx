import { useNavigation } from '@react-navigation/native';
import { useRecentFavorites } from '../../hooks/useMemberHistory';
import { SeeAllButton } from '../advice/SeeAllButton';
import { DividedList } from '../common/Divider';
import { Section } from '../common/Section';
import { WineLinkRow } from '../wine/WineLinkRow';

const VISIBLE_FAVORITE_COUNT = 3;

export function RecentFavorites() {
  const navigation = useNavigation();
  const wines = useRecentFavorites().slice(0, VISIBLE_FAVORITE_COUNT);
  if (wines.length === 0) {
    return null;
  }
  return (
    <Section
      title="Your favorites"
      action={<SeeAllButton subject="favorites" onPress={() => navigation.navigate('Favorites')} />}
    >
      <DividedList>
        {wines.map(wine => (
          <WineLinkRow key={wine.id} wine={wine} />
        ))}
      </DividedList>
    </Section>
  );
}
