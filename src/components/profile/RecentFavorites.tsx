import { useNavigation } from '@react-navigation/native';
import { useFavoriteIds } from '../../hooks/useFavorites';
import { useWineSummaries } from '../../hooks/useWines';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { WineLinkRow } from '../wine/WineLinkRow';

const VISIBLE_FAVORITE_COUNT = 3;

export function RecentFavorites() {
  const navigation = useNavigation();
  const wineIds = useFavoriteIds().data?.slice(0, VISIBLE_FAVORITE_COUNT) ?? [];
  const wines = useWineSummaries(wineIds).data;
  if (!wines?.length) {
    return null;
  }
  return (
    <Section
      title="Your favorites"
      action={
        <Button
          label="See all"
          accessibleLabel="See all favorites"
          variant="plain"
          onPress={() => navigation.navigate('Favorites')}
        />
      }
    >
      <Column>
        {wines.map(wine => (
          <WineLinkRow key={wine.id} wine={wine} />
        ))}
      </Column>
    </Section>
  );
}
