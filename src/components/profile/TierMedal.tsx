import type { Tier } from '@corklight/core/tiers';
import { StyleSheet, View } from 'react-native';
import { tierColors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { Icon, type IconName } from '../common/Icon';

const TIER_ICONS: Record<Tier, IconName> = {
  beginner: 'leaf',
  intermediate: 'ribbon',
  expert: 'trophy',
};

export function TierMedal({ tier, size }: { tier: Tier; size: number }) {
  return (
    <View style={[styles.medal, { width: size, height: size, backgroundColor: tierColors[tier] }]}>
      <Icon name={TIER_ICONS[tier]} size={size / 2} color="onBadge" />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
