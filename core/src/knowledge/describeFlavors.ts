import upperFirst from 'lodash/upperFirst';
import { readWineStyle, type WineStyleInput } from './readWineStyle';

/** The two main flavors as a sentence, such as "Blackcurrant and cedar." Empty if none is known. */
export function describeFlavors(wine: WineStyleInput): string {
  const flavors = readWineStyle(wine).flavors.slice(0, 2).join(' and ');
  return flavors && `${upperFirst(flavors)}.`;
}
