import type { WineStyle } from './styles';

/** One sentence on when to open a bottle of `style`. */
export function describeKeeping({ type, keepingYears }: WineStyle): string {
  const { readyFrom, bestBy } = keepingYears;
  if (readyFrom > 1) {
    return `At its best ${readyFrom} to ${bestBy} years after the year on the label.`;
  }
  const duration = bestBy === 1 ? 'a year' : `${bestBy} years`;
  const isUsuallyNonVintage = type === 'sparkling' || type === 'fortified';
  const start = isUsuallyNonVintage ? 'buying it' : 'the year on the label';
  return `Ready to drink now, and best within ${duration} of ${start}.`;
}
