import { STANDARD_SIZE_ML, type BottleFormValues } from '@corklight/core/cellar/forms';
import type { BottleFields } from '@corklight/core/cellar/records';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormFieldPair } from '../common/FormFieldPair';
import { FormTextField } from '../common/FormTextField';
import { PillGroup } from '../common/PillGroup';
import { formatSize } from './bottleText';
import { CurrencyField } from './CurrencyField';
import { DateField } from './DateField';

const COMMON_SIZE_OPTIONS = [375, 500, STANDARD_SIZE_ML, 1500].map(sizeMl => ({
  value: String(sizeMl),
  label: formatSize(sizeMl),
}));
const SIZE_OPTIONS = [...COMMON_SIZE_OPTIONS, { value: null, label: 'Other' }];

interface BottleFieldProps {
  control: Control<BottleFormValues, unknown, BottleFields>;
}

function SizeField({ control }: BottleFieldProps) {
  const size = useController({ control, name: 'sizeMl' }).field;
  const [isCustomSize, setIsCustomSize] = useState(
    size.value !== '' && COMMON_SIZE_OPTIONS.every(option => option.value !== size.value),
  );

  function selectSize(sizeMl: string | null): void {
    setIsCustomSize(sizeMl === null);
    if (sizeMl !== null) {
      size.onChange(sizeMl);
    }
  }

  return (
    <>
      <PillGroup
        label="Size"
        options={SIZE_OPTIONS}
        value={isCustomSize ? null : size.value}
        onChange={selectSize}
      />
      {isCustomSize && (
        <FormTextField control={control} name="sizeMl" label="Size in ml" inputMode="numeric" />
      )}
    </>
  );
}

/** The optional fields of the bottle form. */
export function BottleDetailFields({ control }: BottleFieldProps) {
  const purchaseDate = useController({ control, name: 'purchaseDate' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Such as Rack B"
      />
      <FormFieldPair>
        <FormTextField
          control={control}
          name="price"
          label="Price of one bottle"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="valuation"
          label="Its value today"
          inputMode="decimal"
        />
      </FormFieldPair>
      <CurrencyField value={currency.value} onChange={currency.onChange} />
      <DateField
        label="Bought on"
        value={purchaseDate.value}
        onChange={purchaseDate.onChange}
        onClear={() => purchaseDate.onChange(null)}
      />
      <FormFieldPair>
        <FormTextField
          control={control}
          name="drinkFrom"
          label="Drink from"
          placeholder="Year"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="drinkBy"
          label="Drink by"
          placeholder="Year"
          inputMode="numeric"
        />
      </FormFieldPair>
      <SizeField control={control} />
      <FormTextField control={control} name="note" label="Note" multiline />
    </>
  );
}
