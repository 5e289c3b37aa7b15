import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { useRequireMember } from '../../hooks/useRequireMember';
import { Carousel } from '../common/Carousel';
import { Pill } from '../common/Pill';

export function ExploreLinks() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const isDinnerInHero = usePalate() !== null;
  return (
    <Carousel>
      {!isDinnerInHero && (
        <Pill
          icon="restaurant-outline"
          label="Pair my meal"
          onPress={() => navigation.navigate('Dinner')}
        />
      )}
      <Pill
        icon="git-compare-outline"
        label="Wine Match"
        onPress={() => requireMember('use Wine Match', () => navigation.navigate('WineMatch'))}
      />
      <Pill
        icon="storefront-outline"
        label="Wineries"
        onPress={() => navigation.navigate('Wineries')}
      />
    </Carousel>
  );
}
