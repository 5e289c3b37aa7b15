import { PRICE_BAND_LIMITS_USD } from '@corklight/core/advice/price';
import type { SearchFilters } from '@corklight/core/catalog';
import { TIER_LABELS } from '@corklight/core/tiers';
import { WINE_TYPE_LABELS, WINE_TYPES } from '@corklight/core/wine';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useState } from 'react';
import { useBudget } from '../../hooks/usePalate';
import { Carousel } from '../common/Carousel';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { CountrySheet } from './CountrySheet';
import { TierRatingSheet } from './TierRatingSheet';

const TYPE_OPTIONS = [
  { value: undefined, label: 'Any type' },
  ...WINE_TYPES.map(type => ({ value: type, label: WINE_TYPE_LABELS[type] })),
];
const FILTER_NAMES = ['type', 'maxPriceUsd', 'country', 'tierRating'] as const;

function listPriceOptions(budgetUsd: number | null) {
  const limits = sortBy(union(PRICE_BAND_LIMITS_USD, budgetUsd ? [budgetUsd] : []));
  return [
    { value: undefined, label: 'Any price' },
    ...limits.map(usd => ({
      value: usd,
      label: usd === budgetUsd ? `Up to $${usd}, my budget` : `Up to $${usd}`,
    })),
  ];
}

interface FilterBarProps {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const [openFilter, setOpenFilter] = useState<(typeof FILTER_NAMES)[number] | null>(null);
  const budgetUsd = useBudget();
  const closeSheet = () => setOpenFilter(null);
  const labels = {
    type: filters.type ? WINE_TYPE_LABELS[filters.type] : 'Type',
    maxPriceUsd: filters.maxPriceUsd ? `Up to $${filters.maxPriceUsd}` : 'Price',
    country: filters.country ?? 'Country',
    tierRating: filters.tierRating
      ? `${TIER_LABELS[filters.tierRating.tier]}s ${filters.tierRating.minAverage}+`
      : 'Tier rating',
  };
  return (
    <>
      <Carousel>
        {FILTER_NAMES.map(name => (
          <Pill
            key={name}
            label={labels[name]}
            trailingIcon="chevron-down"
            isSelected={Boolean(filters[name])}
            onPress={() => setOpenFilter(name)}
          />
        ))}
      </Carousel>
      {openFilter === 'type' && (
        <OptionSheet
          title="Type"
          options={TYPE_OPTIONS}
          value={filters.type}
          onSelect={type => onChange({ ...filters, type })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'maxPriceUsd' && (
        <OptionSheet
          title="Typical shop price"
          options={listPriceOptions(budgetUsd)}
          value={filters.maxPriceUsd}
          onSelect={maxPriceUsd => onChange({ ...filters, maxPriceUsd })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'country' && (
        <CountrySheet
          value={filters.country}
          onSelect={country => onChange({ ...filters, country })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'tierRating' && (
        <TierRatingSheet
          value={filters.tierRating}
          onSelect={tierRating => onChange({ ...filters, tierRating })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
