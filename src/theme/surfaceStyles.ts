import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { radii } from './scales';

const outline = { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card };

/** The layers above the page: fill, thin border and radius, with no padding. */
export const surfaceStyles = StyleSheet.create({
  raised: { ...outline, backgroundColor: colors.surface },
  card: { ...outline, backgroundColor: colors.card },
  selected: { ...outline, backgroundColor: colors.selectedCard, borderColor: colors.accentGraphic },
});
