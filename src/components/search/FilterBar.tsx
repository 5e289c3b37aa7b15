import type { SearchFilters } from '@corklight/core/catalog';
import { TIER_LABELS } from '@corklight/core/tiers';
import { WINE_TYPE_LABELS, WINE_TYPES } from '@corklight/core/wine';
import { useState } from 'react';
import { Carousel } from '../common/Carousel';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { CountrySheet } from './CountrySheet';
import { TierRatingSheet } from './TierRatingSheet';

const TYPE_OPTIONS = [
  { value: undefined, label: 'Any type' },
  ...WINE_TYPES.map(type => ({ value: type, label: WINE_TYPE_LABELS[type] })),
];
const FILTER_NAMES = ['type', 'country', 'tierRating'] as const;

interface FilterBarProps {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const [openFilter, setOpenFilter] = useState<(typeof FILTER_NAMES)[number] | null>(null);
  const closeSheet = () => setOpenFilter(null);
  const labels = {
    type: filters.type ? WINE_TYPE_LABELS[filters.type] : 'Type',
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
