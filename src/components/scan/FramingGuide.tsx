import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { SCAN_MODES, type ScanMode } from './scanModes';

export function FramingGuide({ mode }: { mode: ScanMode }) {
  return (
    <View style={styles.overlay}>
      <View style={[styles.frame, styles[mode]]} />
      <View style={styles.guidance}>
        <AppText variant="label" isCentered>
          {SCAN_MODES[mode].guidance}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  frame: {
    flex: 1,
    borderWidth: 3,
    borderColor: colors.heading,
    borderRadius: radii.sheet,
    // The shadow's spread dims the preview outside the frame.
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
  label: { width: '76%', maxHeight: 380 },
  barcode: { width: '88%', maxHeight: 160 },
  list: { width: '100%' },
  guidance: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.pageDeep,
  },
});
