import { getWinePrice } from '@corklight/core/advice/price';
import type { WineSummary } from '@corklight/core/wine';

export function toInspectResult(wine: WineSummary) {
  const { id, wineryName, name, type, vintage, region, country } = wine;
  const typicalPriceUsd = getWinePrice(wine).usd;
  return { winery: wineryName, name, type, vintage, region, country, typicalPriceUsd, id };
}
