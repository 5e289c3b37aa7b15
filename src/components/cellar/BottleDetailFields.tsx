import { STANDARD_SIZE_ML, type BottleFormValues } from '@corklight/core/cellar/forms';
import type { BottleFields } from '@corklight/core/cellar/records';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../common/FormTextField';
import { Column, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { formatSize } from './bottleText';
import { DateField } from './DateField';

const COMMON_SIZES_ML = [187, 375, 500, STANDARD_SIZE_ML, 1000, 1500, 3000];

/** The optional fields of the bottle form. */
export function BottleDetailFields({
  control,
}: {
  control: Control<BottleFormValues, unknown, BottleFields>;
}) {
  const size = useController({ control, name: 'sizeMl' });
  const purchaseDate = useController({ control, name: 'purchaseDate' }).field;
  // An imported bottle can have any size.
  const initialSizeMl = size.formState.defaultValues?.sizeMl ?? STANDARD_SIZE_ML;
  const sizes = sortBy(uniq([...COMMON_SIZES_ML, initialSizeMl]));
  return (
    <>
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Such as Rack B, or the fridge"
      />
      <FormTextField
        control={control}
        name="price"
        label="Price of one bottle"
        inputMode="decimal"
      />
      <Row gap="md" style={styles.years}>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="drinkFrom"
            label="Drink from"
            placeholder="Year"
            inputMode="numeric"
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="drinkBy"
            label="Drink by"
            placeholder="Year"
            inputMode="numeric"
          />
        </Column>
      </Row>
      <PillGroup<number | null>
        label="Size"
        options={sizes.map(sizeMl => ({ value: sizeMl, label: formatSize(sizeMl) }))}
        value={size.field.value}
        onChange={size.field.onChange}
      />
      <DateField
        label="Bought on"
        value={purchaseDate.value}
        onChange={purchaseDate.onChange}
        onClear={() => purchaseDate.onChange(null)}
      />
      <FormTextField control={control} name="note" label="Note" multiline />
    </>
  );
}

const styles = StyleSheet.create({ years: { alignItems: 'flex-start' } });
