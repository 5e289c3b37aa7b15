import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { Illustration } from '../art/Illustration';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';

const QUIZ_CONTENT = {
  title: 'Find your wine type',
  subtitle: 'Eight quick questions. No wine words.',
  buttonLabel: 'Take the quiz',
  route: 'Quiz',
  scene: 'quiz',
} as const;

const DINNER_CONTENT = {
  title: 'What are you eating?',
  subtitle: 'Name a dish, and we’ll pick the wine.',
  buttonLabel: 'Pair my meal',
  route: 'Dinner',
  scene: 'dinner',
} as const;

/** Offers the quiz until a palate exists, and dinner advice afterwards. */
export function DiscoverHero() {
  const navigation = useNavigation();
  const { title, subtitle, buttonLabel, route, scene } = usePalate()
    ? DINNER_CONTENT
    : QUIZ_CONTENT;
  return (
    <HeroCard
      art={<Illustration scene={scene} />}
      action={<Button label={buttonLabel} onPress={() => navigation.navigate(route)} />}
    >
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="small">{subtitle}</AppText>
    </HeroCard>
  );
}
