import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';

/** A red Bergerac that no catalog holds. `text` follows the names unless it is overridden. */
export function buildReading(overrides: Partial<LabelReading> = {}): LabelReading {
  const { wineryName = 'Château Belingard', name = 'Bergerac' } = overrides;
  return {
    text: `${wineryName}\n${name}\n2021`,
    wineryName,
    name,
    vintage: 2021,
    isNonVintage: false,
    abv: 13,
    region: 'Bergerac',
    country: 'France',
    grapes: [],
    type: 'red',
    typeOptions: [],
    styleId: null,
    ...overrides,
  };
}
