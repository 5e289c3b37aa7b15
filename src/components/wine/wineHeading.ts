import { containsPhrase } from '@corklight/core/text';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import { joinDetails } from '../../utils/joinDetails';

type NamedWine = Pick<WineSummary, 'name' | 'wineryName' | 'grapes' | 'region' | 'country'>;

function describeGrapes([mainGrape, ...otherGrapes]: string[]): string | undefined {
  return otherGrapes.length > 0 ? `${mainGrape} blend` : mainGrape;
}

/**
 * The two lines that name a wine in a row, tile or header. The title leads with the producer, as a
 * shelf tag does. The subtitle adds what the title omits: the grape or region, and the country.
 */
export function getWineHeading(wine: NamedWine): { title: string; subtitle: string } {
  const title = formatWineTitle(wine);
  const isGrapeInTitle = wine.grapes.some(grape => containsPhrase(title, grape));
  const grapes = !isGrapeInTitle && describeGrapes(wine.grapes);
  const region = !containsPhrase(title, wine.region) && wine.region;
  return { title, subtitle: joinDetails(grapes || region, wine.country) };
}
