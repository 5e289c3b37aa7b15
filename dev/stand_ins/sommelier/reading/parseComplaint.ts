import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import compact from 'lodash/compact';
import type { PlanTrait } from '../../../../functions/src/sommelier/plan/plan';
import { isTypeTrait } from './findKinds';
import type { Preferences } from './parsePreferences';

const REMEDY_ROWS: [complaints: string[], remedy: PlanTrait][] = [
  [['strong', 'heavy', 'bold', 'rich', 'intense'], 'light'],
  [['watery', 'thin', 'weak', 'light', 'bland'], 'bold'],
  [['bitter', 'harsh', 'tannic', 'sour', 'tart', 'acidic', 'sharp'], 'smooth'],
  [['sweet', 'sugary', 'syrupy'], 'dry'],
  [['dry'], 'off dry'],
  [['oaky', 'buttery', 'woody'], 'crisp'],
];

const TASTE_COMPLAINT = new RegExp(
  `(?<!(?:not|nothing|isnt|arent|anything|something|being) )\\btoo (${REMEDY_ROWS.flatMap(([complaints]) => complaints).join('|')})\\b`,
);

/** Reads "the Malbec was too strong" as a request for a lighter red that is no Malbec. */
export function applyComplaint(preferences: Preferences, text: string): Preferences {
  const complaint = TASTE_COMPLAINT.exec(text)?.[1] ?? '';
  const remedy = REMEDY_ROWS.find(([complaints]) => complaints.includes(complaint))?.[1];
  const namedKinds = preferences.styles.filter(({ name }) => name !== '');
  // With two names, one may be the wine that the member asks for.
  if (!remedy || namedKinds.length > 1) {
    return preferences;
  }
  const { name = '' } = namedKinds[0] ?? preferences.exclusions.find(kind => kind.name) ?? {};
  const type =
    preferences.styles.flatMap(({ traits }) => traits).findLast(isTypeTrait) ??
    resolveStyle({ name })?.type;
  return type
    ? {
        ...preferences,
        unreadWords: preferences.unreadWords.filter(word => !word.endsWith(complaint)),
        styles: [{ name: '', traits: [remedy, type] }],
        exclusions: compact([
          name && { name, traits: [] },
          ...preferences.exclusions.filter(kind => kind.name !== name),
        ]),
      }
    : preferences;
}
