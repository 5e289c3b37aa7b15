import { TASTE_THRESHOLDS } from './knowledge/tasteThresholds';
import type { TasteAxis } from './taste';

interface AxisVocabulary {
  label: string;
  /** From lowest to highest, divided by `TASTE_THRESHOLDS`. Each suits every type of wine. */
  levels: readonly [string, string, string, string, string];
  lower: string;
  higher: string;
}

/** The words in which the app describes each taste. `label` is also its glossary term. */
export const TASTE_VOCABULARY: Record<TasteAxis, AxisVocabulary> = {
  sweetness: {
    label: 'Sweetness',
    levels: ['Dry', 'Slightly sweet', 'Medium sweet', 'Sweet', 'Very sweet'],
    lower: 'drier',
    higher: 'sweeter',
  },
  acidity: {
    label: 'Acidity',
    levels: ['Very rounded', 'Rounded', 'Fresh', 'Tangy', 'Very tangy'],
    lower: 'less tangy',
    higher: 'tangier',
  },
  tannin: {
    label: 'Tannin',
    levels: ['Very smooth', 'Smooth', 'Gently drying', 'Firm', 'Very firm'],
    lower: 'smoother',
    higher: 'more mouth-drying',
  },
  body: {
    label: 'Body',
    levels: ['Very light', 'Light', 'Medium-bodied', 'Full-bodied', 'Very full-bodied'],
    lower: 'lighter',
    higher: 'fuller',
  },
};

/** Returns 0 for the lowest level of `axis` and 4 for the highest. */
export function getTasteLevel(axis: TasteAxis, value: number): number {
  return Object.values(TASTE_THRESHOLDS[axis]).filter(threshold => value >= threshold).length;
}

export function describeTasteLevel(axis: TasteAxis, value: number): string {
  const { levels } = TASTE_VOCABULARY[axis];
  return levels[getTasteLevel(axis, value)] ?? levels[0];
}
