import { StyleSheet, View } from 'react-native';
import { colors, type ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  /** The text color of a status. A fact keeps the neutral default. */
  color?: ColorRole;
  /** Draws a dot before the label. */
  dotColor?: string;
}

export function Badge({ label, color = 'body', dotColor }: BadgeProps) {
  return (
    <View style={styles.badge}>
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      <AppText variant="caption" color={color} style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.track,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  text: { fontWeight: '600' },
});
