import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorRole } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CIRCLE_COLORS = { round: colors.card, overlay: colors.scrim, primary: colors.accent };
type IconButtonVariant = 'plain' | keyof typeof CIRCLE_COLORS;

/** The default variant of the IconButtons below it. */
export const IconButtonVariantContext = createContext<IconButtonVariant>('plain');

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Every variant but `plain` draws a circle. `overlay` is for use over a photo. */
  variant?: IconButtonVariant;
  color?: ColorRole;
  size?: number;
}

export function IconButton({
  icon,
  variant,
  color,
  size = 22,
  style,
  ...touchableProps
}: IconButtonProps) {
  const defaultVariant = useContext(IconButtonVariantContext);
  const appliedVariant = variant ?? defaultVariant;
  const glyph = (
    <Icon name={icon} size={size} color={touchableProps.disabled ? 'fieldBorder' : color} />
  );
  return (
    <Touchable {...touchableProps} style={[styles.centered, style]}>
      {appliedVariant === 'plain' ? (
        glyph
      ) : (
        <View
          style={[
            styles.centered,
            styles.circle,
            { backgroundColor: CIRCLE_COLORS[appliedVariant] },
          ]}
        >
          {glyph}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
