import { getEntryWine } from '@corklight/core/list_scans/entryWine';
import {
  budgetTextSchema,
  listBudgetBands,
  type ListFilters,
} from '@corklight/core/list_scans/filterEntries';
import { formatListAmount } from '@corklight/core/list_scans/listPrice';
import type { ListScan } from '@corklight/core/list_scans/listScan';
import { WINE_TYPE_LABELS, WINE_TYPES } from '@corklight/core/wine';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../common/Button';
import { Carousel } from '../common/Carousel';
import { FormTextField } from '../common/FormTextField';
import { Pill } from '../common/Pill';
import { PillGroup } from '../common/PillGroup';
import { Sheet } from '../common/Sheet';

const budgetFormSchema = z.object({ budget: budgetTextSchema });

interface FilterProps {
  listScan: ListScan;
  filters: ListFilters;
  onChange(filters: ListFilters): void;
}

function formatBudget(budget: number, currency: string | null): string {
  return `Up to ${formatListAmount(budget, currency)}`;
}

function BudgetSheet({ listScan, filters, onChange, onClose }: FilterProps & { onClose(): void }) {
  const form = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: { budget: String(filters.budget ?? '') },
  });

  function applyBudget(budget: number | null): void {
    onClose();
    onChange({ ...filters, budget });
  }

  const bands = listBudgetBands(listScan.entries, filters.isByTheGlass).map(limit => ({
    value: limit,
    label: formatBudget(limit, listScan.currency),
  }));
  const submitForm = form.handleSubmit(({ budget }) => applyBudget(budget));
  return (
    <Sheet title="Budget" onClose={onClose}>
      <PillGroup
        label={`Most you’d pay for a ${filters.isByTheGlass ? 'glass' : 'bottle'}`}
        options={[...bands, { value: null, label: 'No budget' }]}
        value={filters.budget}
        onChange={applyBudget}
      />
      <FormTextField
        control={form.control}
        name="budget"
        label="Or your own amount"
        hint="In the list’s currency."
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      <Button label="Set budget" onPress={submitForm} />
    </Sheet>
  );
}

/** Offers only the filters that this list's entries can pass. */
export function ListFilterBar({ listScan, filters, onChange }: FilterProps) {
  const [isEditingBudget, setIsEditingBudget] = useState(false);
  const { entries, currency } = listScan;
  const prices = entries.flatMap(entry => entry.prices);
  const types = WINE_TYPES.filter(type =>
    entries.some(entry => getEntryWine(entry)?.type === type),
  );
  return (
    <>
      <Carousel>
        {prices.length > 0 && (
          <Pill
            label={filters.budget === null ? 'Budget' : formatBudget(filters.budget, currency)}
            trailingIcon="chevron-down"
            isSelected={filters.budget !== null}
            onPress={() => setIsEditingBudget(true)}
          />
        )}
        {prices.some(({ serving }) => serving === 'glass') && (
          <Pill
            label="By the glass"
            role="checkbox"
            isSelected={filters.isByTheGlass}
            // A budget for one serving does not carry over to the other.
            onPress={() =>
              onChange({ ...filters, budget: null, isByTheGlass: !filters.isByTheGlass })
            }
          />
        )}
        {types.map(type => (
          <Pill
            key={type}
            label={WINE_TYPE_LABELS[type]}
            role="checkbox"
            isSelected={filters.type === type}
            onPress={() => onChange({ ...filters, type: filters.type === type ? null : type })}
          />
        ))}
      </Carousel>
      {isEditingBudget && (
        <BudgetSheet
          listScan={listScan}
          filters={filters}
          onChange={onChange}
          onClose={() => setIsEditingBudget(false)}
        />
      )}
    </>
  );
}
