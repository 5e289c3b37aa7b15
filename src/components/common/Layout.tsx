import mapValues from 'lodash/mapValues';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type SpacingSize } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';

interface LayoutProps extends ViewProps {
  gap?: SpacingSize;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: LayoutProps) {
  return (
    <View {...viewProps} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />
  );
}

interface RowProps extends LayoutProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

export function Row({ gap = 'sm', isWrapping, isSpread, style, ...layoutProps }: RowProps) {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
    />
  );
}

interface CardProps extends LayoutProps {
  surface?: keyof typeof surfaceStyles;
}

export function Card({ gap = 'md', surface = 'card', style, ...layoutProps }: CardProps) {
  return <Column {...layoutProps} gap={gap} style={[surfaceStyles[surface], styles.card, style]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, gap => ({ gap })));
const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { padding: spacing.lg },
});
