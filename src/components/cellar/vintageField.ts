import { Platform } from 'react-native';

/** The props that every form gives its vintage field. The keypad must offer digits and "NV". */
export const VINTAGE_FIELD = {
  name: 'vintage',
  label: 'Vintage',
  hint: 'Optional. The year on the label, or NV if it has none.',
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
