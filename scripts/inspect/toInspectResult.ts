import type { WineSummary } from '@corklight/core/wine';

export function toInspectResult({
  id,
  wineryName,
  name,
  type,
  vintage,
  region,
  country,
}: WineSummary) {
  return { winery: wineryName, name, type, vintage, region, country, id };
}
