import { map, union } from 'lodash';
import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import type { WineDescription } from '@corklight/core/knowledge/identifyWine';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineType } from '@corklight/core/wine';
import type { WineTerm } from '../../matching/wineTokens';
import type { GlassTone } from './bottleColor';
import { estimateTypes } from './labelTypes';
import { isGrapeOrRegion } from './lineTerms';

/** Below this the member is asked. */
const MIN_SETTLED_PROBABILITY = 0.88;

function listTypeOptions(
  wine: WineDescription,
  terms: WineTerm[],
  glassTone: GlassTone,
): WineType[] {
  const statedRegion = terms.find(term => term.kind === 'region');
  const statedTypes = estimateTypes({ ...wine, region: statedRegion?.name }, terms, glassTone);
  const isDescribed = terms.some(isGrapeOrRegion);
  const [{ type, probability }] = statedTypes;
  if (probability === 1 || (isDescribed && probability >= MIN_SETTLED_PROBABILITY)) {
    return [type];
  }
  // A region that is only inferred suggests a type, but never settles it.
  return union<WineType>(
    map(estimateTypes(wine, terms, glassTone), 'type'),
    map(statedTypes, 'type'),
    isDescribed ? [] : ['sparkling'],
  );
}

export function readLabelStyle(
  wine: WineDescription,
  terms: WineTerm[],
  glassTone: GlassTone,
): Pick<LabelReading, 'type' | 'typeOptions' | 'styleId'> {
  const types = listTypeOptions(wine, terms, glassTone);
  const hasWineEvidence = glassTone !== 'hidden' || terms.length > 0 || !!wine.country;
  const style = hasWineEvidence ? resolveStyle({ ...wine, type: types[0] }) : null;
  return {
    type: types.length === 1 ? types[0] : null,
    typeOptions: types.length === 1 ? [] : types,
    styleId: style?.id ?? null,
  };
}
