import { formatCount } from '@corklight/core/text';
import { TIER_LABELS, TIER_THRESHOLDS, type Tier } from '@corklight/core/tiers';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Layout';
import { Overlay } from '../common/Overlay';
import { Confetti } from './Confetti';
import { TierMedal } from './TierMedal';

interface PromotionDialogProps {
  tier: Tier;
  triedCount: number;
  onClose(): void;
}

export function PromotionDialog({ tier, triedCount, onClose }: PromotionDialogProps) {
  const title = `You’ve reached ${TIER_LABELS[tier]}!`;
  useEffect(() => {
    getDevice().playHaptic('success');
  }, []);
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View aria-hidden style={styles.art}>
            <Confetti />
            <TierMedal tier={tier} size={88} />
          </View>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText isCentered>
            {/* A restored tier can be above the count. */}
            {triedCount >= TIER_THRESHOLDS[tier] &&
              `That’s ${formatCount(triedCount, 'different wine')} tried. `}
            Your food pairings and your sommelier now go a step deeper.
          </AppText>
          <Button label="Cheers" onPress={onClose} />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xxl,
  },
  card: { width: '100%', maxWidth: 320, padding: spacing.gutter, borderRadius: radii.sheet },
  art: { height: 176, alignItems: 'center', justifyContent: 'center' },
});
