import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getDevice } from '../../device/deviceRegistry';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors } from '../../theme/colors';
import { durations, radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { SCAN_MODES, type ScanMode } from './scanModes';

const MAX_OPTION_WIDTH = 100;

interface ModeSwitchProps {
  modes: readonly ScanMode[];
  value: ScanMode;
  onChange(mode: ScanMode): void;
}

export function ModeSwitch({ modes, value, onChange }: ModeSwitchProps) {
  const optionPercentage = 100 / modes.length;
  const position = useAnimatedNumber(modes.indexOf(value), durations.step);
  const slideStyle = useAnimatedStyle(() => ({ left: `${position.get() * optionPercentage}%` }));
  return (
    <View
      role="radiogroup"
      aria-label="Scan mode"
      style={[styles.track, { maxWidth: modes.length * MAX_OPTION_WIDTH }]}
    >
      <Animated.View style={[styles.slider, { width: `${optionPercentage}%` }, slideStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {modes.map(mode => (
        <Touchable
          key={mode}
          label={SCAN_MODES[mode].label}
          role="radio"
          aria-checked={mode === value}
          onPress={() => {
            getDevice().playHaptic('selection');
            onChange(mode);
          }}
          style={styles.option}
        >
          <AppText
            variant="label"
            color={mode === value ? 'onAccent' : 'body'}
            maxFontSizeMultiplier={1.2}
          >
            {SCAN_MODES[mode].label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.pageDeep,
  },
  slider: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
