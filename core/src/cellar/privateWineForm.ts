import round from 'lodash/round';
import { z } from 'zod';
import { estimateWine, type WineEstimate } from '../knowledge/estimateWine';
import {
  MAX_GRAPE_COUNT,
  MAX_WINE_NAME_LENGTH,
  privateWineFieldsSchema,
  type PrivateWineFields,
} from '../privateWine';
import { pickTaste, tasteSchema } from '../taste';
import { formatVintage, vintageTextSchema } from '../vintage';
import { wineTypeSchema } from '../wine';
import { createVintageFieldSchema } from './forms';
import { createOptionalNumberSchema } from './numberText';

const abvTextSchema = createOptionalNumberSchema(
  privateWineFieldsSchema.shape.abv,
  'Enter a number such as 13.5.',
);

const formValuesSchema = privateWineFieldsSchema.pick({ name: true, wineryName: true }).extend({
  vintage: vintageTextSchema,
  abv: abvTextSchema,
  /** `type` and `taste` are null until the member overrides the estimate. */
  type: wineTypeSchema.nullable(),
  taste: tasteSchema.nullable(),
});
export type PrivateWineFormValues = z.input<typeof formValuesSchema>;

/** What is known about the wine besides the form's values. */
export interface StyleEvidence {
  /** The text that a scan read from the label. */
  labelText?: string;
  /** The wine that is being edited. */
  savedWine?: PrivateWineFields;
}

type StyleInput = Pick<z.output<typeof formValuesSchema>, 'name' | 'wineryName' | 'type' | 'abv'>;
export type EstimatedStyle = Pick<WineEstimate, 'type' | 'taste' | 'grapes' | 'region' | 'country'>;

function estimateStyle(
  input: StyleInput,
  { labelText = '', savedWine }: StyleEvidence,
): EstimatedStyle {
  const { name, wineryName, type, abv } = input;
  const style = estimateWine({ name: `${name} ${labelText}`.trim(), wineryName, type, abv });
  const doesNameGiveStyle = style.region !== '' || style.grapes.length > 0;
  if (!savedWine || (name !== savedWine.name && doesNameGiveStyle)) {
    return style;
  }
  // The saved values can come from a label or an import, which the form no longer has.
  const { grapes, region, country } = savedWine;
  return savedWine.isTasteEstimated && savedWine.type === type && savedWine.abv === abv
    ? { type, grapes, region, country, taste: pickTaste(savedWine) }
    : estimateWine({ name, wineryName, type, abv, grapes, region, country });
}

/** Estimates the style from unvalidated form values, for the live preview. */
export function previewStyle(
  values: Pick<PrivateWineFormValues, keyof StyleInput>,
  evidence: StyleEvidence,
): EstimatedStyle {
  return estimateStyle(
    {
      name: values.name.trim().slice(0, MAX_WINE_NAME_LENGTH),
      wineryName: values.wineryName.trim().slice(0, MAX_WINE_NAME_LENGTH),
      type: values.type,
      abv: abvTextSchema.safeParse(values.abv).data ?? null,
    },
    evidence,
  );
}

/** Converts the values of the private wine form to the wine's fields. */
export function createPrivateWineFormSchema(evidence: StyleEvidence) {
  const vintage = createVintageFieldSchema(new Date().getFullYear(), evidence.savedWine);
  return formValuesSchema.extend({ vintage }).transform((values, context): PrivateWineFields => {
    const { type, taste, grapes, region, country } = estimateStyle(values, evidence);
    if (!type) {
      context.addIssue({ code: 'custom', path: ['type'], message: 'Choose the type of wine.' });
      return z.NEVER;
    }
    return {
      name: values.name,
      wineryName: values.wineryName,
      abv: values.abv,
      type,
      country,
      region,
      grapes: grapes.slice(0, MAX_GRAPE_COUNT),
      ...values.vintage,
      ...pickTaste(values.taste ?? taste),
      isTasteEstimated: values.taste === null,
    };
  });
}

export function toPrivateWineFormValues(wine: PrivateWineFields): PrivateWineFormValues {
  return {
    name: wine.name,
    wineryName: wine.wineryName,
    vintage: formatVintage(wine),
    abv: wine.abv === null ? '' : String(round(wine.abv, 2)),
    type: wine.type,
    taste: wine.isTasteEstimated ? null : pickTaste(wine),
  };
}
