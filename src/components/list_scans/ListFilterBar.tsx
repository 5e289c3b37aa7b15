import { budgetTextSchema, type ListFilters } from '@corklight/core/list_scans/filterEntries';
import { WINE_TYPE_LABELS, type WineType } from '@corklight/core/wine';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../common/Button';
import { Carousel } from '../common/Carousel';
import { FormTextField } from '../common/FormTextField';
import { Pill } from '../common/Pill';
import { Sheet } from '../common/Sheet';

const budgetFormSchema = z.object({ budget: budgetTextSchema });

interface FilterProps {
  filters: ListFilters;
  onChange(filters: ListFilters): void;
}

function BudgetSheet({ filters, onChange, onClose }: FilterProps & { onClose(): void }) {
  const form = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: { budget: String(filters.budget ?? '') },
  });

  function applyBudget(budget: number | null): void {
    onClose();
    onChange({ ...filters, budget });
  }

  const submitForm = form.handleSubmit(({ budget }) => applyBudget(budget));
  return (
    <Sheet title="Budget" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="budget"
        label={`Most you’d pay for a ${filters.isByTheGlass ? 'glass' : 'bottle'}`}
        hint="In the list’s currency."
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Set budget" onPress={submitForm} />
      {filters.budget !== null && (
        <Button label="No budget" variant="secondary" onPress={() => applyBudget(null)} />
      )}
    </Sheet>
  );
}

/** `types` are the wine types that the list has. */
export function ListFilterBar({ filters, onChange, types }: FilterProps & { types: WineType[] }) {
  const [isEditingBudget, setIsEditingBudget] = useState(false);
  return (
    <>
      <Carousel>
        <Pill
          label={filters.budget === null ? 'Budget' : `Up to ${filters.budget}`}
          trailingIcon="chevron-down"
          isSelected={filters.budget !== null}
          onPress={() => setIsEditingBudget(true)}
        />
        <Pill
          label="By the glass"
          role="checkbox"
          isSelected={filters.isByTheGlass}
          onPress={() => onChange({ ...filters, isByTheGlass: !filters.isByTheGlass })}
        />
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
          filters={filters}
          onChange={onChange}
          onClose={() => setIsEditingBudget(false)}
        />
      )}
    </>
  );
}
