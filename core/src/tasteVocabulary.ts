import type { TasteAxis } from './taste';

interface AxisVocabulary {
  label: string;
  /** Descriptions of the values 1 to 5. */
  levels: readonly [string, string, string, string, string];
  lower: string;
  higher: string;
}

/** The words in which the app describes each taste. `label` is also its glossary term. */
export const TASTE_VOCABULARY: Record<TasteAxis, AxisVocabulary> = {
  sweetness: {
    label: 'Sweetness',
    levels: ['Dry', 'A touch sweet', 'Medium sweet', 'Sweet', 'Very sweet'],
    lower: 'drier',
    higher: 'sweeter',
  },
  acidity: {
    label: 'Acidity',
    levels: ['Very mellow', 'Mellow', 'Fresh', 'Crisp', 'Very zesty'],
    lower: 'less crisp',
    higher: 'crisper',
  },
  tannin: {
    label: 'Tannin',
    levels: ['Very smooth', 'Smooth', 'Gently drying', 'Firm', 'Very firm'],
    lower: 'smoother',
    higher: 'more mouth-drying',
  },
  body: {
    label: 'Body',
    levels: ['Very light', 'Light', 'Medium weight', 'Full', 'Very full'],
    lower: 'lighter',
    higher: 'fuller',
  },
};

export function describeTasteLevel(axis: TasteAxis, value: number): string {
  const { levels } = TASTE_VOCABULARY[axis];
  return levels[Math.round(value) - 1] ?? levels[0];
}
