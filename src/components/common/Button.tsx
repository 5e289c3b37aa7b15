import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, textColor: 'onAccent' },
  secondary: { backgroundColor: colors.track, textColor: 'heading' },
  danger: { backgroundColor: colors.errorFill, textColor: 'onAccent' },
  plain: { backgroundColor: 'transparent', textColor: 'accentText' },
  plainDanger: { backgroundColor: 'transparent', textColor: 'errorText' },
} satisfies Record<string, { backgroundColor: string; textColor: ColorRole }>;
export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers, where the visible text lacks context. */
  accessibleLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibleLabel = label,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  isFlexible,
  style,
}: ButtonProps) {
  const { backgroundColor } = VARIANTS[variant];
  const isFilled = backgroundColor !== 'transparent';
  const textColor = isDisabled ? 'hint' : VARIANTS[variant].textColor;
  return (
    <Touchable
      label={accessibleLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor },
        !isFilled && styles.unfilled,
        isFilled && isDisabled && styles.disabled,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {!isLoading && icon && <Icon name={icon} color={textColor} />}
      <AppText variant="strong" color={textColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  unfilled: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.track },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
