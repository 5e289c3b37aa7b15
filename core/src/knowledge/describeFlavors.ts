import upperFirst from 'lodash/upperFirst';
import { estimateWine, type WineEstimateInput } from './estimateWine';

/** The two main flavors as a sentence, such as "Blackcurrant and cedar." Empty if none is known. */
export function describeFlavors(wine: WineEstimateInput): string {
  const flavors = estimateWine(wine).flavors.slice(0, 2).join(' and ');
  return flavors && `${upperFirst(flavors)}.`;
}
