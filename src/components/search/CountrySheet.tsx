import type { SearchFilters } from '@corklight/core/catalog';
import { useCountries } from '../../hooks/useCatalog';
import { OptionList } from '../common/OptionSheet';
import { QueryView } from '../common/QueryView';
import { Sheet } from '../common/Sheet';

interface CountrySheetProps {
  value: SearchFilters['country'];
  onSelect(country: SearchFilters['country']): void;
  onClose(): void;
}

export function CountrySheet({ value, onSelect, onClose }: CountrySheetProps) {
  return (
    <Sheet title="Country" onClose={onClose}>
      <QueryView query={useCountries()}>
        {countries => (
          <OptionList
            title="Country"
            options={[
              { value: undefined, label: 'Any country' },
              ...countries.map(country => ({ value: country, label: country })),
            ]}
            value={value}
            onSelect={country => {
              onClose();
              onSelect(country);
            }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
