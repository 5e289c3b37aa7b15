import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  /** A light fill from the theme; the text is then dark. The default is neutral. */
  fillColor?: string;
}

export function Badge({ label, fillColor }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: fillColor ?? colors.track }]}>
      <AppText variant="caption" color={fillColor ? 'onBadge' : 'body'} style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.badge },
  text: { fontWeight: '700' },
});
