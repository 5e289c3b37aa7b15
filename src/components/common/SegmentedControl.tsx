import { StyleSheet, View } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** An option with an icon shows only the icon, and its label is for screen readers. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `tab` switches the content below it, and `radio` sets a mode. */
  role?: 'tab' | 'radio';
  /** The accessible name of the group. */
  label?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
  label,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[surfaceStyles.raised, styles.track]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'heading' : 'secondary';
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => {
              getDevice().playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? (
                <Icon name={option.icon} size={18} color={color} />
              ) : (
                <AppText variant="label" color={color} isCentered maxFontSizeMultiplier={1.2}>
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.sheet },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.selectedChip, borderColor: colors.accentGraphic },
});
