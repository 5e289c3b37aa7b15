import { StyleSheet } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  /** `radio` is one of several choices, `checkbox` a toggle, `button` an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
}: PillProps) {
  const color = isSelected ? 'onAccent' : 'body';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        getDevice().playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accentGraphic },
});
