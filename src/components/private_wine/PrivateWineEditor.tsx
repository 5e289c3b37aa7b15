import {
  previewStyle,
  type PrivateWineFormValues,
  type StyleEvidence,
} from '@corklight/core/cellar/privateWineForm';
import type { PrivateWineFields } from '@corklight/core/privateWine';
import { WINE_TYPE_LABELS, WINE_TYPES, type WineType } from '@corklight/core/wine';
import { useMemo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { VINTAGE_FIELD } from '../cellar/vintageField';
import { FormFieldPair } from '../common/FormFieldPair';
import { FormTextField } from '../common/FormTextField';
import { IconNote } from '../common/IconNote';
import { InlineError } from '../common/InlineError';
import { Column } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { StylePreview } from './StylePreview';

const TYPE_OPTIONS = WINE_TYPES.map(type => ({ value: type, label: WINE_TYPE_LABELS[type] }));

interface PrivateWineEditorProps {
  control: Control<PrivateWineFormValues, unknown, PrivateWineFields>;
  evidence: StyleEvidence;
}

/** The fields of a private wine, above a live estimate of its style. */
export function PrivateWineEditor({ control, evidence }: PrivateWineEditorProps) {
  const [name, wineryName, abv] = useWatch({ control, name: ['name', 'wineryName', 'abv'] });
  const type = useController({ control, name: 'type' });
  const taste = useController({ control, name: 'taste' }).field;
  const chosenType = type.field.value;
  const style = useMemo(
    () => previewStyle({ name, wineryName, abv, type: chosenType }, evidence),
    [name, wineryName, abv, chosenType, evidence],
  );
  return (
    <>
      <Column gap="lg">
        <FormTextField
          control={control}
          name="name"
          label="Wine name"
          hint="Include the grape or the place, such as Malbec or Rioja."
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="wineryName"
          label="Winery"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Column>
          <PillGroup<WineType | null>
            label="Type"
            options={TYPE_OPTIONS}
            value={style.type}
            onChange={type.field.onChange}
          />
          <InlineError message={style.type ? null : type.fieldState.error?.message} />
        </Column>
        <FormFieldPair>
          <FormTextField
            control={control}
            {...VINTAGE_FIELD}
            hint={undefined}
            placeholder="Year or NV"
          />
          <FormTextField
            control={control}
            name="abv"
            label="Alcohol %"
            placeholder="Optional"
            inputMode="decimal"
          />
        </FormFieldPair>
      </Column>
      {style.type ? (
        <StylePreview
          wine={{ ...style, ...(taste.value ?? style.taste), name, wineryName, type: style.type }}
          isTasteEstimated={taste.value === null}
          onChangeTaste={taste.onChange}
        />
      ) : (
        <IconNote
          icon="bulb-outline"
          text="Give a name or a type, and we’ll show how it’s likely to taste."
        />
      )}
    </>
  );
}
