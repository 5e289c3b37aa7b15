import type { ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';

/** Makes a composite control look like a TextField. */
export const FIELD_FRAME: ViewStyle = {
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  borderRadius: radii.field,
  backgroundColor: colors.card,
};
