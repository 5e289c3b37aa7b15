import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { useRequireMember } from '../../hooks/useRequireMember';
import { MenuGroup, MenuRow } from '../common/MenuRow';

export function ExploreLinks() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const isDinnerInHero = usePalate() !== null;
  return (
    <MenuGroup>
      {!isDinnerInHero && (
        <MenuRow
          icon="restaurant-outline"
          label="Pair my meal"
          onPress={() => navigation.navigate('Dinner')}
        />
      )}
      <MenuRow
        icon="git-compare-outline"
        label="Wine Match"
        onPress={() => requireMember('use Wine Match', () => navigation.navigate('WineMatch'))}
      />
      <MenuRow
        icon="storefront-outline"
        label="Wineries"
        onPress={() => navigation.navigate('Wineries')}
      />
      <MenuRow
        icon="book-outline"
        label="Wine guide"
        onPress={() => navigation.navigate('Guide')}
      />
    </MenuGroup>
  );
}
