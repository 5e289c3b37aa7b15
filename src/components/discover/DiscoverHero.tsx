import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePalate } from '../../hooks/usePalate';
import { radii, spacing } from '../../theme/scales';
import { BottleArt } from '../art/BottleArt';
import { GlassArt } from '../art/GlassArt';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { Column } from '../common/Layout';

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
  const type = palate ? PALATE_STYLES[palate.wineType].type : 'red';
  return (
    <HeroCard>
      <View style={styles.bottle}>
        <BottleArt wine={{ name: 'Corklight', wineryName: '', type, grapes: [] }} height={200} />
      </View>
      <View style={styles.glass}>
        <GlassArt height={92} type={type} />
      </View>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="title">
          {content.title}
        </AppText>
        <AppText variant="small" color="onAccent">
          {content.subtitle}
        </AppText>
      </Column>
      <Button {...content.button} variant="inverse" style={styles.button} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { width: '64%' },
  button: {
    alignSelf: 'flex-start',
    minHeight: 48,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
  },
  bottle: { position: 'absolute', right: 16, bottom: -14, transform: [{ rotate: '8deg' }] },
  glass: { position: 'absolute', right: 72, bottom: -4, transform: [{ rotate: '-10deg' }] },
});
