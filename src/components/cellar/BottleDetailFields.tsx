import { STANDARD_SIZE_ML, type BottleFormValues } from '@corklight/core/cellar/forms';
import type { BottleFields } from '@corklight/core/cellar/records';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../common/FormTextField';
import { Column, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { formatSize } from './bottleText';
import { CurrencyField } from './CurrencyField';
import { DateField } from './DateField';

const SIZE_OPTIONS = [375, 500, STANDARD_SIZE_ML, 1500].map(sizeMl => ({
  value: String(sizeMl),
  label: formatSize(sizeMl),
}));

/** The optional fields of the bottle form. */
export function BottleDetailFields({
  control,
}: {
  control: Control<BottleFormValues, unknown, BottleFields>;
}) {
  const size = useController({ control, name: 'sizeMl' }).field;
  const purchaseDate = useController({ control, name: 'purchaseDate' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Such as Rack B, or the fridge"
      />
      <Row gap="md" style={styles.pair}>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="price"
            label="Price of one bottle"
            inputMode="decimal"
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="valuation"
            label="Its value today"
            inputMode="decimal"
          />
        </Column>
      </Row>
      <CurrencyField value={currency.value} onChange={currency.onChange} />
      <Row gap="md" style={styles.pair}>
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
      <PillGroup label="Size" options={SIZE_OPTIONS} value={size.value} onChange={size.onChange} />
      <FormTextField control={control} name="sizeMl" label="Size in ml" inputMode="numeric" />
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

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
