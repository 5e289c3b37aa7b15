import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { Illustration } from '../art/Illustration';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';

/** Offers the quiz until a palate exists, and a scan afterwards. */
export function DiscoverHero() {
  const navigation = useNavigation();
  const palate = usePalate();
  const content = palate
    ? {
        title: 'Will you like that bottle?',
        subtitle: 'Point your camera at a label or a wine list.',
        button: {
          label: 'Scan a bottle',
          onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }),
        },
      }
    : {
        title: 'Find your wine type',
        subtitle: 'Eight quick questions. No wine words.',
        button: { label: 'Take the quiz', onPress: () => navigation.navigate('Quiz') },
      };
  return (
    <HeroCard
      art={<Illustration scene={palate ? 'scans' : 'quiz'} />}
      action={<Button {...content.button} />}
    >
      <AppText role="heading" variant="title">
        {content.title}
      </AppText>
      <AppText variant="small">{content.subtitle}</AppText>
    </HeroCard>
  );
}
