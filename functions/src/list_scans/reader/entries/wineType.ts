import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import type { WineType } from '@corklight/core/wine';

/** Short lists put a Prosecco under "Whites", and a port under "Dessert wines". */
const OVERRIDING_TYPES: Partial<Record<WineType, WineType>> = {
  white: 'sparkling',
  rose: 'sparkling',
  dessert: 'fortified',
};

/** Combines the types of an entry's heading with what its own `text` says. */
export function readEntryType(text: string, headingTypes: WineType[]) {
  const inferredType = estimateWine({ name: text }).type;
  const isNamed = findWineTerms(text).types.some(({ type }) => type === inferredType);
  if (headingTypes.length !== 1) {
    const isStated = isNamed || headingTypes.some(type => type === inferredType);
    return { type: inferredType, statedType: isStated ? inferredType : null };
  }
  const [headingType] = headingTypes;
  const isOverridden =
    inferredType === OVERRIDING_TYPES[headingType] ||
    (isNamed && inferredType === 'rose' && headingType === 'white');
  const type = isOverridden ? inferredType : headingType;
  return { type, statedType: type };
}
