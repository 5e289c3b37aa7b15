import mapValues from 'lodash/mapValues';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorRole } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/scales';

const DEFAULT_COLORS: Record<TextVariant, ColorRole> = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  strong: 'heading',
  label: 'heading',
  body: 'body',
  small: 'secondary',
  caption: 'secondary',
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const variantStyles = StyleSheet.create(
  mapValues(typography, font => ({ ...font, flexShrink: 1, minWidth: 0 })),
);
const colorStyles = StyleSheet.create(mapValues(colors, color => ({ color })));
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
